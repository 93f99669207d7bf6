import AsyncStorage from '@react-native-async-storage/async-storage';
import { getStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';

import { appState } from './appState';
import type { AppDependencies } from './dependencies';
import { openExpoSqlConnection } from './expoSqlConnection';
import { haptics } from './haptics';
import { parsePhone } from '../domain/phone';

/** The adapters whose modules work on every platform, so that no entry point replaces them. */
export function createPortableDependencies() {
  void SplashScreen.preventAutoHideAsync();
  return {
    openSqlConnection: openExpoSqlConnection,
    keyValueStorage: AsyncStorage,
    getCurrentTime: () => Date.now(),
    generateId: randomUUID,
    getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
    readClipboardText: getStringAsync,
    hideSplashScreen: SplashScreen.hide,
    appState,
    botPhone: parsePhone(String(process.env.EXPO_PUBLIC_BOT_PHONE)),
    haptics,
  } satisfies Partial<AppDependencies>;
}
