import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/tokens';

import { usePalette } from '../theme';

const VARIANTS = {
  display: 'font-extrabold text-display',
  title: 'font-extrabold text-title',
  figure: 'font-extrabold text-figure',
  reading: 'font-bold text-reading',
  heading: 'font-extrabold text-heading',
  strong: 'font-bold text-body',
  body: 'font-medium text-body',
  label: 'font-bold text-caption',
  caption: 'font-medium text-caption',
  micro: 'font-bold text-micro',
  tab: 'font-bold text-tab',
};

export const LARGEST_TEXT_SCALE = 1.6;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  color = 'ink',
  className = '',
  style,
  ...props
}: TextProps): ReactElement {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      {...props}
      className={`${VARIANTS[variant]} ${className}`}
      style={[{ color: palette[color] }, style]}
    />
  );
}
