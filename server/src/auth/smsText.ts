import type { Language } from '../languages.js';

/** Each fits one UCS-2 segment (70 UTF-16 code units). The translations are model-written. */
export const SMS_TEXTS: Record<Language, (code: string) => string> = {
  pcm: (code) => `Your Jarabook code na ${code}. No give am to anybody.`,
  en: (code) => `Your Jarabook code is ${code}. Do not share it.`,
  ha: (code) => `Lambar Jarabook ɗinku: ${code}. Kada ku ba kowa.`,
  ig: (code) => `Koodu Jarabook gị bụ ${code}. Enyela ya onye ọ bụla.`,
  yo: (code) => `Kóòdù Jarabook yín ni ${code}. Ẹ má fi han ẹnikẹ́ni.`,
};
