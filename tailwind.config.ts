import type { Config } from 'tailwindcss';

import { colors, fonts, radii } from './constants/theme';

export default {
  content: { relative: true, files: ['./app/**/*.{ts,tsx}', './components/**/*.{ts,tsx}'] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset has no module typings.
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // `font-bold` and its siblings select a font family instead; see `fonts`.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontFamily: fonts,
    extend: {
      borderRadius: Object.fromEntries(
        Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]),
      ),
      opacity: { 8: '0.08', 14: '0.14' },
    },
  },
} satisfies Config;
