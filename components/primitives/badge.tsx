import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/tokens';

import { usePalette } from '../theme';
import { Text } from './text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  className?: string;
}

export function Badge({ label, tone = 'brand', className = '' }: BadgeProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      className={`rounded-full px-2.5 py-1 ${className}`}
      style={{ backgroundColor: palette[`${tone}-tint`] }}
    >
      <Text variant="micro" color={tone} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}
