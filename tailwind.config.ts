import path from 'node:path';

import type { Config } from 'tailwindcss';

import { FONT_FAMILIES, PALETTES, RADII, TYPE_SCALE } from './src/theme/tokens';

function mapValues<Input, Output>(
  record: Record<string, Input>,
  mapValue: (value: Input, key: string) => Output,
): Record<string, Output> {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, mapValue(value, key)]),
  );
}

export default {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset') as Config],
  darkMode: 'class',
  // A weight is a font file on Android, so `font-bold` selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    fontFamily: FONT_FAMILIES,
    fontSize: mapValues(TYPE_SCALE, ({ fontSize, lineHeight }): [string, string] => [
      `${fontSize}px`,
      `${lineHeight}px`,
    ]),
    extend: {
      // ThemeProvider sets these variables from the active palette.
      colors: mapValues(PALETTES.light, (_color, name) => `var(--${name})`),
      borderRadius: mapValues(RADII, (radius) => `${radius}px`),
    },
  },
} satisfies Config;
