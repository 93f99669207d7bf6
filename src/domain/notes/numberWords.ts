import { parseDigits } from './digits';
import type { Lexicon } from './lexicons';
import { matchPhrase, type Match } from './phraseIndex';
import type { Token } from './tokenize';

interface Numeral extends Match<number> {
  kind: 'digits' | 'word' | 'scale';
}

/** Reads a number in one language's words, which may hold digits: "5 thousand", "dubu 5". */
export function readNumberWords(
  lexicon: Lexicon,
  tokens: Token[],
  start: number,
): Match<number> | null {
  if (lexicon.multiplierPosition === 'before') return readMultiplierFirst(lexicon, tokens, start);
  if (tokens[start]?.kind === 'digits') return null;

  const number = readScaleFirst(lexicon, tokens, start, Infinity);
  if (!number || number.value < 10 || number.value >= 1000) return number;

  // A large multiplier may precede a scale that has none of its own: "ọgbọ̀n ẹgbẹ̀rún".
  const scale = readNumeral(lexicon, tokens, number.end);
  if (scale?.kind !== 'scale' || scale.value < 1000) return number;
  const hasMultiplier = applyMultiplier(lexicon, tokens, scale).end > scale.end;
  return hasMultiplier ? number : { value: number.value * scale.value, end: scale.end };
}

function readNumeral(lexicon: Lexicon, tokens: Token[], start: number): Numeral | null {
  const token = tokens[start];
  if (token?.kind === 'digits') {
    return { kind: 'digits', value: parseDigits(token.key), end: start + 1 };
  }
  const match = matchPhrase(lexicon.numberWords, tokens, start);
  if (!match) return null;
  const { value, isScale } = match.value;
  return { kind: isScale ? 'scale' : 'word', value, end: match.end };
}

function skipConjunction(lexicon: Lexicon, tokens: Token[], start: number): number {
  return matchPhrase(lexicon.conjunctions, tokens, start)?.end ?? start;
}

/** Returns the bound on what can be added to `value`: 10 for twenty, 1 for five. */
function getAddendLimit(value: number): number {
  return [1000, 100, 10, 1].find((power) => value % power === 0) ?? 0;
}

/** Reads a number below `limit` in Hausa, Igbo or Yoruba order: "dubu biyu da ɗari biyar". */
function readScaleFirst(
  lexicon: Lexicon,
  tokens: Token[],
  start: number,
  limit: number,
): Match<number> | null {
  const numeral = readNumeral(lexicon, tokens, start);
  if (!numeral || numeral.value >= limit) return null;
  if (numeral.kind === 'digits') return numeral;

  const isScale = numeral.kind === 'scale';
  const head = isScale ? applyMultiplier(lexicon, tokens, numeral) : numeral;
  const isLastWordRepeated = tokens[head.end]?.key === tokens[head.end - 1]?.key;
  if (isLastWordRepeated) return head;

  const restStart = skipConjunction(lexicon, tokens, head.end);
  const acceptsDigits = numeral.value >= 1000 && restStart > head.end;
  if (tokens[restStart]?.kind === 'digits' && !acceptsDigits) return head;

  const restLimit = isScale ? numeral.value : getAddendLimit(numeral.value);
  const rest = readScaleFirst(lexicon, tokens, restStart, restLimit);
  if (!rest) return head;
  // "Dubu da rabi" is a thousand and half of one.
  const addend = isScale && rest.value < 1 ? rest.value * numeral.value : rest.value;
  return { value: head.value + addend, end: rest.end };
}

function applyMultiplier(lexicon: Lexicon, tokens: Token[], scale: Numeral): Match<number> {
  // Igbo puts the currency inside the number: "puku naira ise".
  const start = tokens[scale.end]?.key === 'naira' ? scale.end + 1 : scale.end;
  const multiplier = readScaleFirst(lexicon, tokens, start, scale.value < 1000 ? 10 : 1000);
  return multiplier && multiplier.value >= 1
    ? { value: scale.value * multiplier.value, end: multiplier.end }
    : scale;
}

/** Reads a number in English order: "two hundred and fifty thousand". */
function readMultiplierFirst(
  lexicon: Lexicon,
  tokens: Token[],
  start: number,
  scaleLimit = Infinity,
): Match<number> | null {
  const first = readNumeral(lexicon, tokens, start);
  if (!first || tokens[start]?.key === 'k') return null;
  let number = first.kind === 'scale' ? { value: 1, end: start } : readPair(lexicon, tokens, first);

  let scale = readNumeral(lexicon, tokens, number.end);
  while (scale?.kind === 'scale' && scale.value > number.value && scale.value < scaleLimit) {
    const restStart =
      tokens[scale.end]?.key === ',' ? scale.end + 1 : skipConjunction(lexicon, tokens, scale.end);
    const rest =
      readNumeral(lexicon, tokens, restStart)?.kind === 'word'
        ? readMultiplierFirst(lexicon, tokens, restStart, scale.value)
        : null;
    number = { value: number.value * scale.value, end: scale.end };
    if (rest && rest.value >= 10) {
      number = { value: number.value + rest.value, end: rest.end };
    } else if (rest && restStart === scale.end) {
      // In market speech "two thousand five" is 2,500.
      number = { value: number.value + (rest.value * scale.value) / 10, end: rest.end };
    }
    scale = readNumeral(lexicon, tokens, number.end);
  }
  return number;
}

/** Reads "twenty five", and the market's short prices: "two five" is 2,500, "two fifty" is 250. */
function readPair(lexicon: Lexicon, tokens: Token[], first: Numeral): Match<number> {
  const secondStart = skipConjunction(lexicon, tokens, first.end);
  const second = readNumeral(lexicon, tokens, secondStart);
  if (first.kind !== 'word' || second?.kind !== 'word') return first;
  if (second.value < getAddendLimit(first.value)) {
    return { value: first.value + second.value, end: second.end };
  }
  if (secondStart > first.end) return first;

  const scale = readNumeral(lexicon, tokens, second.end);
  if (scale?.kind === 'scale' && scale.value > 100) return first;
  if (second.value >= 10) return { value: first.value * 100 + second.value, end: second.end };
  const end = scale?.kind === 'scale' ? scale.end : second.end;
  return { value: first.value * 1000 + second.value * 100, end };
}
