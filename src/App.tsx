import './theme/global.css';

import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppLockGate } from './components/lock/AppLockGate';
import { RenderFailureView } from './components/startup/RenderFailureView';
import { RuntimeLoader } from './components/startup/RuntimeLoader';
import { ToastHost } from './components/ui/ToastHost';
import type { AppDependencies } from './device/dependencies';
import { findSupportedLanguage } from './domain/languages';
import { AppNavigation } from './navigation/AppNavigation';
import { SettingsProvider } from './providers/SettingsProvider';
import { TodayProvider } from './providers/TodayProvider';
import { loadSettingsStore, type SettingsStore } from './stores/settingsStore';
import { FONT_ASSETS } from './theme/fonts';

export function App({ dependencies }: { dependencies: AppDependencies }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [settingsStore, setSettingsStore] = useState<SettingsStore | null>(null);

  useEffect(() => {
    void loadSettingsStore(dependencies.keyValueStorage).then(setSettingsStore);
  }, [dependencies]);

  // The splash screen stays up meanwhile. After a font error, text uses the system font.
  if (settingsStore === null || (!areFontsLoaded && fontError === null)) return null;

  const phoneLanguage = findSupportedLanguage(dependencies.getLanguageCodes());
  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <SettingsProvider store={settingsStore} defaultLanguage={phoneLanguage ?? 'en'}>
          <StatusBar style="light" />
          <ErrorBoundary
            FallbackComponent={RenderFailureView}
            onError={dependencies.hideSplashScreen}
          >
            <RuntimeLoader dependencies={dependencies} settingsStore={settingsStore}>
              <TodayProvider>
                <AppLockGate>
                  <AppNavigation />
                  <ToastHost />
                </AppLockGate>
              </TodayProvider>
            </RuntimeLoader>
          </ErrorBoundary>
        </SettingsProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
