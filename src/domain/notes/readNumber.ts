import type { Lexicon } from './lexicons';
import { readNumberWords } from './numberWords';
import { matchPhrase, selectLongestMatch, type Match } from './phraseIndex';
import type { Token } from './tokenize';

export interface NoteNumber {
  value: number;
  hasCurrency: boolean;
}

/** A smaller number is an amount only with a currency or as a unit price. */
export const MIN_BARE_AMOUNT_NAIRA = 50;

const CURRENCY_KEYS = new Set(['₦', '#', 'n', 'ngn', 'naira', 'nera', 'naria']);

/** Reads a number in digits or in any language's words, with the currency on either side. */
export function readNumber(
  lexicons: Lexicon[],
  tokens: Token[],
  start: number,
): Match<NoteNumber> | null {
  const isCurrency = (index: number) => CURRENCY_KEYS.has(tokens[index]?.key ?? '');
  const readValue = (index: number) =>
    selectLongestMatch(lexicons.map((lexicon) => readNumberWords(lexicon, tokens, index)));

  const hasPrefix = isCurrency(start);
  const number = readValue(hasPrefix ? start + 1 : start);
  if (!number) return null;

  // Without a unit, a word for "half" is something else: Rabi is a name, and abọ́ is a bowl.
  const precedesUnit = () =>
    lexicons.some(({ phrases }) =>
      matchPhrase(phrases, tokens, number.end)?.value.roles.includes('unit'),
    );
  if (number.value < 1 && tokens[number.end - 1]?.kind === 'word' && !precedesUnit()) return null;

  // A currency between two numbers belongs to the larger: "guda 3 naira 900", "900 naira 3 tins".
  const hasSuffix =
    isCurrency(number.end) && (readValue(number.end + 1)?.value ?? 0) < number.value;
  return {
    value: { value: number.value, hasCurrency: hasPrefix || hasSuffix },
    end: hasSuffix ? number.end + 1 : number.end,
  };
}
