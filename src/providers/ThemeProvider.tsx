import { colorScheme, vars } from 'nativewind';
import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { useColorScheme, View } from 'react-native';

import { createRequiredContext } from './createRequiredContext';
import type { Settings } from '../domain/settings';
import { GRADIENTS, PALETTES, type ColorScheme, type Palette } from '../theme/tokens';

interface Theme {
  scheme: ColorScheme;
  colors: Palette;
  gradients: (typeof GRADIENTS)[ColorScheme];
}

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');
export { useTheme };

const PALETTE_VARIABLES = { light: vars(PALETTES.light), dark: vars(PALETTES.dark) };

interface Props extends PropsWithChildren {
  preference: Settings['theme'];
}

export function ThemeProvider({ preference, children }: Props) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme: ColorScheme = preference === 'system' ? systemScheme : preference;
  const theme = useMemo(
    () => ({ scheme, colors: PALETTES[scheme], gradients: GRADIENTS[scheme] }),
    [scheme],
  );

  // Makes native pickers and the keyboard follow the preference too.
  useEffect(() => colorScheme.set(preference), [preference]);

  return (
    <ThemeContext value={theme}>
      <View className="flex-1 bg-background" style={PALETTE_VARIABLES[scheme]}>
        {children}
      </View>
    </ThemeContext>
  );
}
