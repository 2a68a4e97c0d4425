import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorName, Tone } from '@/constants/tokens';

import { usePalette } from '../theme';

/** A Material Design icon from `@mdi/js`. Only those imported reach the app, and no font does. */
export type IconPath = string;

export function Icon({
  icon,
  size = 22,
  color = 'ink',
}: {
  icon: IconPath;
  size?: number;
  color?: ColorName;
}): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={icon} fill={palette[color]} />
      </Svg>
    </View>
  );
}

/** An icon on a round patch of its own tint. */
export function IconDisc({
  icon,
  tone = 'brand',
  size = 44,
}: {
  icon: IconPath;
  tone?: Tone;
  size?: number;
}): ReactElement {
  const palette = usePalette();
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: palette[`${tone}-tint`] }}
    >
      <Icon icon={icon} color={tone} size={Math.round(size * 0.52)} />
    </View>
  );
}
