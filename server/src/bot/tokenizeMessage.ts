import { MIN_BOT_AMOUNT_KOBO } from '../limits.js';
import { parsePhone } from '../phoneNumbers.js';
import { parseAmountKobo } from './parseAmount.js';

/** `+234 (0) 803 123 4567` has five. */
const MAX_PHONE_WORDS = 5;
/** Without a prefix only the usual groupings count, so that `8000 500000` stays two numbers. */
const PHONE_PATTERN = /^(\(?(\+|0[1-9]|234)[\d ().-]{8,}|\d{3}[ -]?\d{3}[ -]?\d{4})$/;
/** No amount starts with `+` or `0`, so such a word is a mistyped phone number. */
const INVALID_PHONE_PATTERN = /^(\+\d|0[789])[\d-]{2,}$/;
/** From the first to the last character that is not a space or separating punctuation. */
const CONTENT_PATTERN = /[^ ,;:=/.!?\p{Pd}](.*[^ ,;:=/.!?\p{Pd}])?/u;

export type Token = { text: string } & (
  | { kind: 'word' | 'quantity' | 'invalidPhone' }
  | { kind: 'amount'; amountKobo: number }
  | { kind: 'phone'; phone: string }
);

/** Corrects the spacing first, so that an amount is exactly one word. */
function splitWords(text: string): string[] {
  return text
    .replace(/([\p{L}\p{M}][,:=-])([₦#n]?\d)/giu, '$1 $2') // Ada:3000
    .replace(/(\dk?,)(\p{L}|\+|0\d{9})/giu, '$1 $2') // 3000,rice
    .replace(/(\d,?\d{3})(\p{L}{3})/gu, '$1 $2') // 3000rice
    .replace(/(\d)k(\d)\b/gi, '$1.$2k') // 2k5
    .replace(/ (₦|#|ngn|n) (\d)/gi, ' $1$2') // N 3000
    .replace(/ [₦#n]?[1-9]\d{0,2}(,? 000)+\b/gi, (amount) => ` ${amount.replace(/[, ]/g, '')}`) // 50 000
    .replace(/(\d) (k|thousand|million)(?![\p{L}\p{M}])/giu, '$1$2') // 3 k
    .replace(/(\d\w*) (naira|ngn)\b/gi, '$1$2') // 3000 naira
    .split(' ');
}

export function trimPunctuation(text: string): string {
  return CONTENT_PATTERN.exec(text)?.[0] ?? '';
}

/** Reads the phone number that starts at the first of `words`. */
function readPhone(words: string[]): { phone: string; wordCount: number } | null {
  for (let wordCount = 1; wordCount <= words.length; wordCount++) {
    const candidate = trimPunctuation(words.slice(0, wordCount).join(' '));
    const phone = PHONE_PATTERN.test(candidate) ? parsePhone(candidate) : null;
    if (phone) return { phone: phone.number, wordCount };
  }
  return null;
}

function classifyWord(text: string): Token {
  const word = trimPunctuation(text);
  if (INVALID_PHONE_PATTERN.test(word)) return { kind: 'invalidPhone', text };
  const amountKobo = parseAmountKobo(word.replace(/^\((.*)\)$/, '$1'));
  if (amountKobo !== null && amountKobo >= MIN_BOT_AMOUNT_KOBO) {
    return { kind: 'amount', text, amountKobo };
  }
  return { kind: /^[₦#]?\d/.test(word) ? 'quantity' : 'word', text };
}

/** `text` has single spaces between its words. */
export function tokenizeMessage(text: string): Token[] {
  const words = splitWords(text);
  const tokens: Token[] = [];
  while (words.length > 0) {
    const match = readPhone(words.slice(0, MAX_PHONE_WORDS));
    const tokenText = words.splice(0, match?.wordCount ?? 1).join(' ');
    tokens.push(
      match ? { kind: 'phone', text: tokenText, phone: match.phone } : classifyWord(tokenText),
    );
  }
  return tokens;
}
