import { foldText } from '../text';

/** A `measure` describes an item (50kg). A `reference` is a phone number, a date or a time. */
export type TokenKind = 'word' | 'digits' | 'measure' | 'reference' | 'symbol';

export interface Token {
  kind: TokenKind;
  text: string;
  /** The text as vocabularies spell it. */
  key: string;
  /** The offset of `text` in the note. */
  offset: number;
}

const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|' +
  'sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const DAY_OF_MONTH = String.raw`(?:[0-2]?\d|3[01])(?:st|nd|rd|th)?`;

/** The first pattern that matches at an offset wins. A character that none matches is skipped. */
const TOKEN_PATTERNS: [TokenKind, RegExp][] = [
  // 0803 000 1122, +2348030001122
  ['reference', /(?:\+?234[ -]?|0)[789]\d(?:[ -]?\d){8}(?!\d)/y],
  // An account number, or digits with a leading zero
  ['reference', /\d{10,}|0\d{2,}/y],
  // 1/2, 2½
  ['digits', /(?:\d{1,2} )?(?:1\/[24]|3\/4)(?![\d/])|\d*[¼½¾]/y],
  // 12/03, 12-03-2026, 2026-03-12
  ['reference', /\d{1,4}([/-])\d{1,2}\1\d{2,4}|\d{1,2}\.\d{1,2}\.\d{2,4}|\d{1,2}\/\d{1,2}(?!\d)/y],
  // 5 March, March 5th
  [
    'reference',
    new RegExp(
      String.raw`(?:${DAY_OF_MONTH} ?${MONTH}|${MONTH} ${DAY_OF_MONTH})\b(?![.,]\d)`,
      'iy',
    ),
  ],
  // 4pm, 10:30, 5th
  ['reference', /\d{1,2}(?:(?:[:.]\d\d)? ?[ap]m|:\d\d|st|nd|rd|th)\b(?!,\d)/iy],
  // 50kg, 75 cl
  [
    'measure',
    /\d+(?:\.\d+)?(?: ?(?:kgs?|[cm]l|[gm]b|[cm]m|mg|grams?|kva|inch(?:es)?|ft)|ltrs?|[glwv])\b/iy,
  ],
  // 10%, A4, 7up
  ['measure', /\d+%|(?![nx])[a-z]\d{1,2}\b(?![.,]\d)|\d(?!pc)[a-z]{2}\b/iy],
  // 2k5, 4.5k, 1.2m
  ['digits', /\d+k\d{1,3}\b|\d+(?:\.\d+|,\d{1,2})?[km](?![\p{L}\d])/iuy],
  // ₦4 500. Without the currency, "bread 4 500" is a quantity and an amount.
  ['digits', /(?<=(?:[₦#]|\bN) ?)\d{1,2},? \d{3}(?![\d,])/y],
  // 4,500.50, 50.000, 12 000, 1,000.00k
  ['digits', /[1-9]\d{0,2}(?:[,.]\d{3}(?!\d)|,? 0[05]0(?!\d))+(?:\.\d{1,2}k?\b)?/iy],
  // 4500.50. The unreadable 45,50 stays one token, so that its 50 is not taken for the amount.
  ['digits', /\d+(?:\.\d{1,2}(?!\d)|,\d\d\b(?! \p{L}))?/uy],
  // An apostrophe is part of a word (n'ụgwọ, Sa'adu) unless it marks a possessive.
  ['word', /\p{L}(?:[\p{L}\p{M}]|['’‘`](?![sS]\b)\p{L})*/uy],
  ['symbol', /[₦#@×*&+=,.;:!?()-]/y],
];

export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  let offset = 0;
  while (offset < text.length) {
    const token = text[offset] === ' ' ? null : readToken(text, offset);
    if (token && !isInnerHyphen(text, offset)) tokens.push(token);
    offset += token?.text.length ?? 1;
  }
  return tokens;
}

function readToken(text: string, offset: number): Token | null {
  for (const [kind, pattern] of TOKEN_PATTERNS) {
    pattern.lastIndex = offset;
    const [match] = pattern.exec(text) ?? [];
    if (match) return { kind, text: match, key: foldText(match).replace(/['`]/g, ''), offset };
  }
  return null;
}

/** People type "ga-akwụ" and "márùn-ún" with a hyphen or a space, so both give the same tokens. */
function isInnerHyphen(text: string, offset: number): boolean {
  return /^[\p{L}\p{M}]-\p{L}$/u.test(text.slice(offset - 1, offset + 2));
}
