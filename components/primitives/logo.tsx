import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, Rect } from 'react-native-svg';

import { LOGO_BACKGROUND, STONES } from '@/constants/logo';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={30} fill={LOGO_BACKGROUND} />
        {STONES.map((stone) => (
          <Ellipse key={stone.cy} {...stone} />
        ))}
      </Svg>
    </View>
  );
}
