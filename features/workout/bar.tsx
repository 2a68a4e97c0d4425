import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { usePalette } from '@/components/theme';
import type { Tone } from '@/constants/tokens';

interface BarProps {
  value: number;
  /** The value that fills it. */
  most: number;
  width: number;
  height: number;
  tone?: Tone;
}

/** One upright bar on its track. It is decoration: its figure is given as text. */
export function Bar({ value, most, width, height, tone = 'brand' }: BarProps): ReactElement {
  const palette = usePalette();
  const rx = Math.min(width / 2, 8);
  const filled = Math.max(2 * rx, (value / most) * height);
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <Rect width={width} height={height} rx={rx} fill={palette['muted-tint']} />
        {value > 0 && (
          <Rect y={height - filled} width={width} height={filled} rx={rx} fill={palette[tone]} />
        )}
      </Svg>
    </View>
  );
}
