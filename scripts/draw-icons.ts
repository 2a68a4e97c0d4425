import sharp from 'sharp';

import { LOGO_BACKGROUND, STONES } from '@/constants/logo';

import { main } from './lib/run';

interface Drawing {
  size: number;
  /** The corner radius of the green ground, out of 100; none for no ground. */
  radius?: number;
  /** Empty room around the mark, for launchers that crop it. */
  margin?: number;
  color?: string;
}

const ICONS: Record<string, Drawing> = {
  icon: { size: 1024, radius: 0 },
  'adaptive-icon': { size: 1024, margin: 18 },
  splash: { size: 512, radius: 30 },
  favicon: { size: 64, radius: 30 },
  'notification-icon': { size: 96, margin: -12, color: '#FFFFFF' },
};

function svgOf({ size, radius, margin = 0, color }: Drawing): string {
  const ground =
    radius === undefined
      ? ''
      : `<rect width="100" height="100" rx="${radius}" fill="${LOGO_BACKGROUND}"/>`;
  const stones = STONES.map(
    ({ cx, cy, rx, ry, fill, transform }) =>
      `<ellipse cx="${cx}" cy="${cy}" rx="${rx}" ry="${ry}" fill="${color ?? fill}" transform="${transform}"/>`,
  );
  const side = 100 + 2 * margin;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${-margin} ${-margin} ${side} ${side}">${ground}${stones.join('')}</svg>`;
}

main(() =>
  Promise.all(
    Object.entries(ICONS).map(([name, drawing]) =>
      sharp(Buffer.from(svgOf(drawing))).toFile(`assets/${name}.png`),
    ),
  ),
);
