import { MIN_BOT_AMOUNT_KOBO } from '../limits.js';
import { parsePhone } from '../phoneNumbers.js';
import { parseAmountKobo } from './parseAmount.js';
import { foldText, trimPunctuation } from './text.js';

/** `+234 (0) 803 123 4567` has five. */
const MAX_PHONE_WORDS = 5;
/** Without a prefix only the usual groupings count, so that `8000 500000` stays two numbers. */
const PHONE_PATTERN = /^(\(?(\+|0[1-9]|234)[\d ().-]{8,}|\d{3}[ -]?\d{3}[ -]?\d{4})$/;
/** No amount starts with `+` or `0`, so such a word is a mistyped phone number. */
const INVALID_PHONE_PATTERN = /^(\+\d|0[789])\d[\d-]+$/;
/** Hausa, Igbo and Yoruba put "thousand" first. A sum such as `dubu 2 da ɗari 5` is not read. */
const LEADING_THOUSAND_PATTERN =
  / (naira )?(dubu|puku|[eẹ]gb[eèẹ]\p{M}?r[uú]n) (?<count>\d{1,3})\b(?![,.]\d| da | na nar)/giu;

type TokenValue =
  | { kind: 'word' | 'quantity' | 'invalidPhone' }
  | { kind: 'amount'; amountKobo: number }
  | { kind: 'phone'; phone: string };

/** `keyword` is `text` folded and without punctuation, for matching phrases. */
export type Token = TokenValue & { text: string; keyword: string };

/** Corrects the spacing first, so that an amount is exactly one word. */
function splitWords(text: string): string[] {
  return text
    .replace(/([\p{L}\p{M}][,:=-])([₦#n]?\d)/giu, '$1 $2') // Ada:3000
    .replace(/([\p{L}\p{M}])([₦#]\d)/gu, '$1 $2') // Ada₦3000
    .replace(/,(\p{L}|\+|0\d{9})/gu, ', $1') // 3000,rice
    .replace(/(\d,?\d{3})(\p{L}{3})/gu, '$1 $2') // 3000rice
    .replace(/(\d)k(\d)\b/gi, '$1.$2k') // 2k5
    .replace(/ (₦|#|ngn|n) (\d)/gi, ' $1$2') // N 3000
    .replace(/ [₦#n]?[1-9]\d{0,2}(,? 000)+\b/gi, (amount) => ` ${amount.replace(/[, ]/g, '')}`) // 50 000
    .replace(/(\d) (k|thousand|million)(?![\p{L}\p{M}])/giu, '$1$2') // 3 k
    .replace(/(\d\w*) (naira|ngn)\b/gi, '$1$2') // 3000 naira
    .replace(LEADING_THOUSAND_PATTERN, ' $<count>k') // dubu 5
    .replace(/ naira (\d)/gi, ' ₦$1') // naira 3000
    .replace(/(\d) (kg|cl|ml|litres?)\b/gi, '$1$2') // 50 kg
    .split(' ');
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

function classifyWord(text: string): TokenValue {
  const word = trimPunctuation(text);
  if (INVALID_PHONE_PATTERN.test(word)) return { kind: 'invalidPhone' };
  const amountKobo = parseAmountKobo(word.replace(/^\((.*)\)$/, '$1'));
  if (amountKobo !== null && amountKobo >= MIN_BOT_AMOUNT_KOBO) {
    return { kind: 'amount', amountKobo };
  }
  return { kind: /^[₦#]?\d/.test(word) ? 'quantity' : 'word' };
}

/** `text` has single spaces between its words. */
export function tokenizeMessage(text: string): Token[] {
  const words = splitWords(text);
  const tokens: Token[] = [];
  while (words.length > 0) {
    const match = readPhone(words.slice(0, MAX_PHONE_WORDS));
    const tokenText = words.splice(0, match?.wordCount ?? 1).join(' ');
    const value: TokenValue = match
      ? { kind: 'phone', phone: match.phone }
      : classifyWord(tokenText);
    tokens.push({ ...value, text: tokenText, keyword: foldText(trimPunctuation(tokenText)) });
  }
  return tokens;
}
