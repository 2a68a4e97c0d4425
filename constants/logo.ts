import { PALETTES } from './tokens';

const { light, dark } = PALETTES;

export const LOGO_BACKGROUND = light.brand;

/** Three stacked stones, as ellipses on a square of 100. They look the same in both themes. */
export const STONES = [
  { cx: 49, cy: 29, rx: 10, ry: 10, fill: dark.clay, transform: 'rotate(0)' },
  { cx: 52, cy: 50, rx: 19, ry: 8.5, fill: light['brand-tint'], transform: 'rotate(-7 52 50)' },
  { cx: 50, cy: 71, rx: 27, ry: 10, fill: light.card, transform: 'rotate(0)' },
];
