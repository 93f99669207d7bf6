import { convertToKobo } from './digits';
import type { NoteType } from './parsedNote';
import { MIN_BARE_AMOUNT_NAIRA, type NoteNumber } from './readNumber';
import { hasRole, isContentWord, takeBefore, type Term } from './terms';

type NumberTerm = Term & { number: NoteNumber };

/** From here up, a number beside an item or a unit is its price and not a count. */
const COUNT_LIMIT = 1000;
const YEAR = /^20[23]\d$/;

export function extractFigures(terms: Term[], type: NoteType) {
  const numbers = terms.filter((term): term is NumberTerm => (term.number?.value ?? 0) > 0);
  const price = findPrice(terms, numbers, type);
  const counts = numbers.filter((term) => term !== price && isQuantity(terms, term));
  const count = counts.find(({ index }) => hasRole(terms[index + 1], 'unit')) ?? counts[0];
  const quantity = count?.number.value ?? null;
  const isPerUnit = price !== undefined && quantity !== null && isUnitPrice(terms, price);
  const priceNaira = price?.number.value ?? 0;

  return {
    amountKobo: convertToKobo(isPerUnit ? priceNaira * quantity : priceNaira),
    unitPriceKobo: isPerUnit ? convertToKobo(priceNaira) : null,
    quantity: type === 'payment' ? null : quantity,
  };
}

/** The last number that can be money wins, unless it reads better as a count or a remainder. */
function findPrice(terms: Term[], numbers: NumberTerm[], type: NoteType): NumberTerm | undefined {
  const candidates = numbers.filter((term) => canBeMoney(terms, term));
  // What remains after a credit sale is the debt, so there it is the amount.
  const isSecondary = (term: NumberTerm) =>
    YEAR.test(term.text) ||
    precedesItem(terms, term) ||
    (type !== 'credit_sale' && isRemainder(terms, term));
  return candidates.findLast((term) => !isSecondary(term)) ?? candidates.at(-1);
}

function canBeMoney(terms: Term[], { number, index }: NumberTerm): boolean {
  if (number.hasCurrency || number.value >= COUNT_LIMIT) return true;
  if (hasRole(terms[index + 1], 'each') && !terms[index + 2]?.number) return true;
  const countsUnit = hasRole(terms[index + 1], 'unit') && !terms[index + 2]?.number;
  return number.value >= MIN_BARE_AMOUNT_NAIRA && !countsUnit;
}

function isRemainder(terms: Term[], { index }: NumberTerm): boolean {
  const skipped = takeBefore(
    terms,
    index,
    (term) => term.kind === 'symbol' || hasRole(term, 'stopWord', 'modifier'),
  );
  return hasRole(terms[index - skipped.length - 1], 'remainder', 'unpaid');
}

/** True for the 60 of "sold 60 eggs", and not for the 500 of "rice 500 beans 700". */
function precedesItem(terms: Term[], { number, index }: NumberTerm): boolean {
  if (number.hasCurrency || number.value >= COUNT_LIMIT) return false;
  return isContentWord(terms[index + 1]) && !isContentWord(terms[index - 1]);
}

function isQuantity(terms: Term[], term: NumberTerm): boolean {
  const { value, hasCurrency } = term.number;
  const previous = terms[term.index - 1];
  const next = terms[term.index + 1];
  if (hasCurrency || hasRole(previous, 'label') || hasRole(next, 'duration')) return false;
  return (
    value < MIN_BARE_AMOUNT_NAIRA ||
    hasRole(next, 'unit', 'times') ||
    precedesItem(terms, term) ||
    (value < COUNT_LIMIT && hasRole(previous, 'unit', 'times'))
  );
}

function isUnitPrice(terms: Term[], price: NumberTerm): boolean {
  const previous = terms[price.index - 1];
  const next = terms[price.index + 1];
  if (hasRole(previous, 'times') || hasRole(next, 'times', 'each')) return true;
  // A repeated price is distributive: "200 200" and "ɗari biyu biyu" are 200 each.
  if (previous?.number?.value === price.number.value) return true;
  if (next?.number && price.text.endsWith(` ${next.text}`)) return true;

  // In "800 each 2400" the marker belongs to the first number, and the price is the total.
  const followsPrice = ({ index }: Term) =>
    (terms[index - 1]?.number?.value ?? 0) >= MIN_BARE_AMOUNT_NAIRA;
  return terms.some((term) => hasRole(term, 'each') && !followsPrice(term));
}
