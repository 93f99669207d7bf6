import { useEffect, useState, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';

import { createRequiredContext } from './createRequiredContext';
import { ThemeProvider } from './ThemeProvider';
import type { Language } from '../domain/languages';
import type { Settings } from '../domain/settings';
import { createI18n } from '../i18n/createI18n';
import type { SettingsStore } from '../stores/settingsStore';

const [SettingsContext, useSettingsStore] = createRequiredContext<SettingsStore>('SettingsContext');

interface Props extends PropsWithChildren {
  store: SettingsStore;
  /** Shown until the merchant has chosen a language. */
  defaultLanguage: Language;
}

/** Provides the settings, and the language and theme that follow from them. */
export function SettingsProvider({ store, defaultLanguage, children }: Props) {
  const language = useStore(store, (settings) => settings.language ?? defaultLanguage);
  const theme = useStore(store, (settings) => settings.theme);
  const [i18n] = useState(() => createI18n(language));

  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  return (
    <SettingsContext value={store}>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider preference={theme}>{children}</ThemeProvider>
      </I18nextProvider>
    </SettingsContext>
  );
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useSettingsStore(), (settings) => settings[key]);
}
