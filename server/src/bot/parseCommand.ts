import { LANGUAGES, type Language } from '../languages.js';
import { parseDebt, type DebtResult } from './parseDebt.js';
import { foldText, normalizeMessage } from './text.js';

/** Well above the longest valid debt. It bounds the parsing time of one message. */
const MAX_MESSAGE_LENGTH = 1000;

export const LANGUAGE_NAMES: Record<Language, string> = {
  pcm: 'pidgin',
  en: 'english',
  ha: 'hausa',
  ig: 'igbo',
  yo: 'yoruba',
};

export type Command =
  { kind: 'link' | 'undo' | 'help' } | { kind: 'language'; language: Language | null } | DebtResult;

function extractKeywords(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Read as one debt, a list would charge its last amount to its first name. */
function isDebtList(text: string): boolean {
  return text.split(/[,;] /).filter((part) => parseDebt(part)?.kind === 'debt').length > 1;
}

export function parseCommand(messageText: string): Command {
  if (messageText.length > MAX_MESSAGE_LENGTH) return { kind: 'refusal', reason: 'noteTooLong' };
  const text = normalizeMessage(messageText);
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
  if (isDebtList(text)) return { kind: 'refusal', reason: 'multipleDebts' };
  return parseDebt(text) ?? { kind: 'help' };
}
