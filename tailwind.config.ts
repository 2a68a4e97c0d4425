import type { Config } from 'tailwindcss';

import { FONTS, PALETTES } from './constants/tokens';

export default {
  content: ['./{app,components,features}/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships no module types
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      // Tailwind's reset gives placeholders this colour.
      gray: { 400: 'var(--muted)' },
      ...Object.fromEntries(Object.keys(PALETTES.light).map((name) => [name, `var(--${name})`])),
    },
    fontFamily: FONTS,
    fontSize: {
      display: ['32px', '40px'],
      title: ['28px', '34px'],
      figure: ['22px', '28px'],
      reading: ['24px', '34px'],
      heading: ['18px', '24px'],
      input: '16px',
      body: ['15px', '21px'],
      caption: ['13px', '18px'],
      micro: ['12px', '16px'],
      tab: ['11px', '14px'],
    },
    extend: { borderRadius: { card: '20px', sheet: '28px' }, maxWidth: { phone: '480px' } },
  },
} satisfies Config;
