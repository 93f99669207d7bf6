import fc from 'fast-check';

import { formatDecimalNaira, formatNaira, MAX_AMOUNT_KOBO, parseNaira } from './money';
import { getRunCount, SEED } from '../../tests/helpers/seed';

describe('parseNaira', () => {
  it.each([
    ['4,500', 450000],
    ['₦4,500.50', 450050],
    ['16.90', 1690],
    ['19.99', 1999],
    ['.5', 50],
    ['N4500', 450000],
    ['#4500', 450000],
    [' NGN 4,500.00\n', 450000],
    ['4\u00a0500 naira', 450000],
    ['₦50.000', 5000000],
  ])('reads %j as %i kobo', (text, amountKobo) => {
    expect(parseNaira(text)).toEqual({ ok: true, amountKobo });
  });

  it.each([
    ['45,50', 'amount_misplaced_comma'],
    ['4.500,50', 'amount_misplaced_comma'],
    ['4500.505', 'amount_too_many_decimals'],
    ['-500', 'amount_unreadable'],
    ['1e5', 'amount_unreadable'],
    ['', 'amount_unreadable'],
    ['9'.repeat(30), 'amount_too_large'],
  ])('refuses %j with %s', (text, code) => {
    expect(parseNaira(text)).toEqual({ ok: false, code });
  });

  it('reads back every formatted amount', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: MAX_AMOUNT_KOBO }), (amountKobo) => {
        expect(parseNaira(formatNaira(amountKobo))).toEqual({ ok: true, amountKobo });
      }),
      { seed: SEED, numRuns: getRunCount(100) },
    );
  });
});

describe('formatNaira', () => {
  it.each([
    [0, '₦0'],
    [5, '₦0.05'],
    [1690, '₦16.90'],
    [150000, '₦1,500'],
    [-380000, '−₦3,800'],
    [MAX_AMOUNT_KOBO, '₦100,000,000'],
  ])('formats %i kobo as %s', (amountKobo, expected) => {
    expect(formatNaira(amountKobo)).toBe(expected);
  });

  it('throws on a fraction of a kobo', () => {
    expect(() => formatNaira(12.5)).toThrow('amountKobo must be a safe integer, received 12.5');
  });
});

describe('formatDecimalNaira', () => {
  it('always writes two decimals and no separators', () => {
    expect(formatDecimalNaira(1_250_000_00)).toBe('1250000.00');
  });
});
