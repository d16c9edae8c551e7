import type { Config } from 'tailwindcss';
import { colors, COLUMN_WIDTH } from './constants/tokens';

export default {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  // NativeWind throws in development unless dark mode is set by class.
  darkMode: 'class',
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's typings are not a module
  presets: [require('nativewind/preset')],
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: { maxWidth: { column: `${COLUMN_WIDTH}px` } },
  },
} satisfies Config;
