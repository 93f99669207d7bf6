import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';

import { RootStack } from './RootStack';
import { SheetProvider } from '../components/ui/SheetProvider';
import { NotificationsProvider } from '../providers/NotificationsProvider';
import { useTheme } from '../providers/ThemeProvider';

export function AppNavigation() {
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <NotificationsProvider>
        <SheetProvider>
          <RootStack />
        </SheetProvider>
      </NotificationsProvider>
    </NavigationContainer>
  );
}
