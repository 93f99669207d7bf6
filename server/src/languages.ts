import { z } from 'zod';

export const LANGUAGES = ['pcm', 'en', 'ha', 'ig', 'yo'] as const;
export type Language = (typeof LANGUAGES)[number];
export const DEFAULT_LANGUAGE: Language = 'en';

export const languageSchema = z.enum(LANGUAGES).meta({ id: 'Language' });
