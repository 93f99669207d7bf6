import { normalizeText } from './text';

const DECIMAL = /^(?:\d+\.?\d{0,3}|\.\d{1,3}|\d{1,3}(?:,\d{3})+)$/;
const FRACTION = /^(?:(\d+) )?(\d{1,2})\/(\d{1,2})$/;

/**
 * Reads a quantity as people type it: `3`, `x3`, `1.5`, `1,000`, `1/2`, `2½`.
 * Returns null for blank text and NaN for text that is not a quantity.
 */
export function parseQuantity(text: string): number | null {
  const number = normalizeText(text.replace(/[¼½¾]/g, ' $&').normalize('NFKD'))
    .replace('⁄', '/')
    .replace(/^[x×] ?/i, '');
  if (number === '') return null;
  if (DECIMAL.test(number)) return Number(number.replace(/,/g, ''));

  const [, whole = 0, numerator, denominator] = FRACTION.exec(number) ?? [];
  return roundQuantity(Number(whole) + Number(numerator) / Number(denominator));
}

/** Rounds to three decimals, which removes the error of floating-point sums. */
export function roundQuantity(quantity: number): number {
  return Math.round(quantity * 1000) / 1000;
}
