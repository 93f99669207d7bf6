import { LANGUAGES, type Language } from '../languages.js';
import { parseDebt, type DebtResult } from './parseDebt.js';

/** WhatsApp's own limit for a text message. */
const MAX_MESSAGE_LENGTH = 4096;

export const LANGUAGE_NAMES: Record<Language, string> = {
  pcm: 'pidgin',
  en: 'english',
  ha: 'hausa',
  ig: 'igbo',
  yo: 'yoruba',
};

export type Command =
  { kind: 'link' | 'undo' | 'help' } | { kind: 'language'; language: Language | null } | DebtResult;

/** Removes bold markers, invisible characters, and those that PostgreSQL cannot store. */
function normalizeText(text: string): string {
  return text
    .toWellFormed()
    .normalize('NFC')
    .replace(/[*\p{Cf}]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Lower-case words without tone marks or punctuation. */
function extractKeywords(text: string): string[] {
  return (
    text
      .toLowerCase()
      .normalize('NFD')
      .replace(/\p{M}/gu, '')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

export function parseCommand(messageText: string): Command {
  if (messageText.length > MAX_MESSAGE_LENGTH) return { kind: 'help' };
  const text = normalizeText(messageText);
  const [keyword, argument] = extractKeywords(text);

  if ((keyword === 'link' || keyword === 'undo') && argument === undefined) {
    return { kind: keyword };
  }
  // `undo Ada 3000` would otherwise add a debt for the customer "undo Ada".
  if (keyword === 'undo') return { kind: 'help' };
  if (keyword === 'language') {
    const language = LANGUAGES.find(
      (code) => argument === code || argument === LANGUAGE_NAMES[code],
    );
    return { kind: 'language', language: language ?? null };
  }
  return parseDebt(text) ?? { kind: 'help' };
}
