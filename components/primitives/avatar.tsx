import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/tokens';
import { initialsOf } from '@/domain/input/text';

import { usePalette } from '../theme';
import { Text } from './text';

const TONES: Tone[] = ['brand', 'clay', 'water', 'amber'];

/** The same name gets the same colour on every screen. */
function toneFor(name: string): Tone {
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return TONES[sum % TONES.length] ?? 'brand';
}

export function Avatar({
  name,
  size = 44,
  tone = toneFor(name),
}: {
  name: string;
  size?: number;
  tone?: Tone;
}): ReactElement {
  const palette = usePalette();
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: palette[`${tone}-tint`] }}
    >
      <Text variant={size > 56 ? 'figure' : 'strong'} color={tone} allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}
