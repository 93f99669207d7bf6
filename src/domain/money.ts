import type { LedgerErrorCode } from './errors';
import { normalizeText } from './text';

export const KOBO_PER_NAIRA = 100;
export const MIN_AMOUNT_KOBO = 1 * KOBO_PER_NAIRA;
export const MAX_AMOUNT_KOBO = 100_000_000 * KOBO_PER_NAIRA;

export type ParsedAmount = { ok: true; amountKobo: number } | { ok: false; code: LedgerErrorCode };

const CURRENCY_PREFIX = /^(?:₦|#|ngn|n) ?/;
const CURRENCY_SUFFIX = / ?(?:naira|ngn)$/;
const PLAIN_NUMBER = /^(?:\d+\.?\d{0,2}|\.\d{1,2})$/;
const GROUPED_NUMBER = /^\d{1,3}(?:[, ]\d{3})+(?:\.\d{0,2})?$/;
/** Kobo has two digits, so a dot before exactly three separates thousands: ₦50.000. */
const DOT_GROUPED_NUMBER = /^[1-9]\d{0,2}(?:\.\d{3})+$/;

/** Converts digits with at most two decimals to kobo, without floating-point multiplication. */
export function convertDecimalToKobo(decimal: string): number {
  const [naira = '', kobo = ''] = decimal.split('.');
  return Number(naira + kobo.padEnd(2, '0'));
}

/** Reads an amount as people type or paste it. It does not apply the entry limits. */
export function parseNaira(text: string): ParsedAmount {
  const number = normalizeText(text)
    .toLowerCase()
    .replace(CURRENCY_PREFIX, '')
    .replace(CURRENCY_SUFFIX, '');

  if (PLAIN_NUMBER.test(number) || GROUPED_NUMBER.test(number)) {
    return parseDecimal(number.replace(/[, ]/g, ''));
  }
  if (DOT_GROUPED_NUMBER.test(number)) return parseDecimal(number.replace(/\./g, ''));
  return { ok: false, code: diagnoseNumber(number) };
}

function parseDecimal(decimal: string): ParsedAmount {
  const amountKobo = convertDecimalToKobo(decimal);
  return Number.isSafeInteger(amountKobo)
    ? { ok: true, amountKobo }
    : { ok: false, code: 'amount_too_large' };
}

function diagnoseNumber(number: string): LedgerErrorCode {
  if (/^\d*\.\d{3,}$/.test(number)) return 'amount_too_many_decimals';
  if (/^[\d.]*,[\d.,]*$/.test(number)) return 'amount_misplaced_comma';
  return 'amount_unreadable';
}

/** Adds thousands separators to the integer part of each number in `text`. */
export function groupDigits(text: string): string {
  return text.replace(/\.?\d+/g, (digits) =>
    digits.startsWith('.') ? digits : digits.replace(/\B(?=(?:\d{3})+$)/g, ','),
  );
}

/** Formats the magnitude as naira with two decimals and no separators: `1250000.00`. */
export function formatDecimalNaira(amountKobo: number): string {
  if (!Number.isSafeInteger(amountKobo)) {
    throw new RangeError(`amountKobo must be a safe integer, received ${amountKobo}`);
  }
  const digits = String(Math.abs(amountKobo)).padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Like `formatDecimalNaira`, with kobo only when it is not zero: `1250000`, `16.90`. */
export function formatPlainNaira(amountKobo: number): string {
  return formatDecimalNaira(amountKobo).replace(/\.00$/, '');
}

/** Formats the whole amount for display: `₦1,250,000`, `−₦16.90`. */
export function formatNaira(amountKobo: number): string {
  return `${amountKobo < 0 ? '−' : ''}₦${groupDigits(formatPlainNaira(amountKobo))}`;
}
