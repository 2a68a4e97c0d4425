import clamp from 'lodash/clamp';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { Tone } from '@/constants/tokens';

import { usePalette } from '../theme';

/** Both are decoration: the figure itself stands beside or inside them, as text. */
interface ProgressProps {
  value: number;
  total: number;
  tone?: Tone;
}

const share = (value: number, total: number): number =>
  total > 0 ? clamp(value / total, 0, 1) : 0;

export function ProgressBar({ value, total, tone = 'brand' }: ProgressProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      className="h-1.5 overflow-hidden rounded-full"
      style={{ backgroundColor: palette[`${tone}-tint`] }}
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${share(value, total) * 100}%`, backgroundColor: palette[tone] }}
      />
    </View>
  );
}

export function ProgressRing(
  props: PropsWithChildren<ProgressProps & { size: number; thickness: number }>,
): ReactElement {
  const { size, thickness, tone = 'brand' } = props;
  const palette = usePalette();
  const middle = size / 2;
  const circle = {
    cx: middle,
    cy: middle,
    r: middle - thickness / 2,
    strokeWidth: thickness,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;
  const filled = circumference * share(props.value, props.total);
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View aria-hidden className="absolute" style={{ transform: [{ rotate: '-90deg' }] }}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={palette[`${tone}-tint`]} />
          {filled > 0 && (
            <Circle
              {...circle}
              stroke={palette[tone]}
              strokeLinecap="round"
              strokeDasharray={`${filled} ${circumference}`}
            />
          )}
        </Svg>
      </View>
      {props.children}
    </View>
  );
}
