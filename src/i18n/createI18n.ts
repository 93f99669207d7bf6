// Hermes has no Intl.PluralRules, and i18next silently uses English plurals without it.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { CATALOGS } from './catalogs';
import type { Language } from '../domain/languages';
import { groupDigits } from '../domain/money';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof CATALOGS.en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: Object.fromEntries(
      Object.entries(CATALOGS).map(([code, catalog]) => [code, { translation: { ...catalog } }]),
    ),
    initAsync: false,
    // React renders strings as text. Code that builds HTML escapes the translated string.
    interpolation: { escapeValue: false },
  });
  instance.services.formatter?.add('grouped', (value: number) => groupDigits(String(value)));
  return instance;
}
