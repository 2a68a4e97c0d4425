const sameInBothThemes = {
  'hero-from': '#0C4630',
  'hero-to': '#14774A',
  'hero-glow': 'rgba(255, 255, 255, 0.07)',
  'hero-shade': 'rgba(0, 0, 0, 0.25)',
  'on-hero': '#FFFFFF',
  scrim: 'rgba(8, 18, 13, 0.6)',
  lightbox: '#08120D',
};

const light = {
  ...sameInBothThemes,
  page: '#F5F8F4',
  card: '#FFFFFF',
  line: '#DFE7E0',
  ink: '#12211A',
  muted: '#52635A',
  'muted-tint': '#EBF0EB',
  brand: '#14774A',
  'brand-tint': '#DFF2E6',
  'on-brand': '#FFFFFF',
  clay: '#A8481F',
  'clay-tint': '#FBE9DF',
  water: '#0B6A96',
  'water-tint': '#DFF0F9',
  amber: '#8A5A00',
  'amber-tint': '#FCF0D2',
  danger: '#B3261E',
  'danger-tint': '#FCE6E4',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  ...sameInBothThemes,
  page: '#0D1712',
  card: '#17241D',
  line: '#283A30',
  ink: '#F0F6F2',
  muted: '#A7B9AE',
  'muted-tint': '#22322A',
  brand: '#5FD09A',
  'brand-tint': '#1B3A2B',
  'on-brand': '#07200F',
  clay: '#F2A581',
  'clay-tint': '#3E2519',
  water: '#7CC8EE',
  'water-tint': '#153243',
  amber: '#F0C566',
  'amber-tint': '#3A2F12',
  danger: '#FF9C94',
  'danger-tint': '#431D1A',
};

export const PALETTES = { light, dark };

/** A colour that has a tint to sit on, with a contrast of 4.5:1 or more. */
export type Tone = 'brand' | 'clay' | 'water' | 'amber' | 'danger' | 'muted';

export const FONTS = {
  medium: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
  extrabold: 'Manrope_800ExtraBold',
};

export const GUTTER = 20;
export const GAP = 12;
