import { KOBO_PER_NAIRA, parseNaira } from '../money';
import { parseQuantity } from '../quantity';

const ABBREVIATED_NUMBER = /^(\d+)(?:[.,](\d+))?([km])(\d*)$/;

/** Returns the value of a `digits` token, or NaN when its separators make no number. */
export function parseDigits(key: string): number {
  const [, whole, decimals, suffix, trailingDecimals] = ABBREVIATED_NUMBER.exec(key) ?? [];
  // In 500.00k, as on a receipt, k is kobo.
  if (suffix && decimals !== '00') {
    return Number(`${whole}.${decimals ?? trailingDecimals}e${suffix === 'k' ? 3 : 6}`);
  }
  const parsed = parseNaira(key.replace(/k$/, '').replace(', ', ','));
  return parsed.ok ? parsed.amountKobo / KOBO_PER_NAIRA : (parseQuantity(key) ?? NaN);
}

/** Rounds to whole kobo. Returns null unless the result is a positive safe integer. */
export function convertToKobo(naira: number): number | null {
  const amountKobo = Math.round(naira * KOBO_PER_NAIRA);
  return Number.isSafeInteger(amountKobo) && amountKobo > 0 ? amountKobo : null;
}
