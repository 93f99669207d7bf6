export const LANGUAGES = ['pcm', 'en', 'ha', 'ig', 'yo'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Returns the first of the phone's preferred language codes that the app supports. */
export function findSupportedLanguage(languageCodes: string[]): Language | null {
  const supported = languageCodes.flatMap((code) =>
    LANGUAGES.filter((language) => language === code),
  );
  return supported[0] ?? null;
}
