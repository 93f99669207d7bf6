import fc from 'fast-check';

import {
  assertForAnyLedger,
  assertForAnyReport,
  createInstantArbitrary,
  expectAgreement,
  readHistoryTotals,
  sumBy,
  sumTotals,
} from './reportAgreement';
import { selectTotals } from '../../src/database/totals';
import { getDayRange } from '../../src/domain/dates';

/** The starts of a year, a week and a month, and a leap day. */
const DAYS = ['2027-01-01', '2027-01-04', '2027-02-01', '2028-02-29'];

it('gives the same totals in Reports, History and the CSV for any period', () =>
  assertForAnyReport(DAYS, expectAgreement));

it('gives the same totals in the export preview, History and the CSV for any days', () => {
  const rangeArbitrary = fc
    .tuple(createInstantArbitrary(DAYS), createInstantArbitrary(DAYS))
    .map((instants) => getDayRange(Math.min(...instants), Math.max(...instants)));

  return assertForAnyLedger(DAYS, rangeArbitrary, async (ledger, rows, range) => {
    const totals = await selectTotals(ledger.connection, { range });
    await expectAgreement(ledger, rows, { range, totals });
  });
});

it('splits a report into buckets, methods and categories that add up to its totals', () =>
  assertForAnyReport(DAYS, (_ledger, _rows, { totals, buckets, methods, categories }) => {
    expect(totals).toMatchObject(sumTotals(buckets));
    expect(totals).toMatchObject(sumTotals(methods));
    expect(sumBy(categories, (row) => row.amountKobo)).toBe(totals.outKobo);
  }));

it('shows the totals of a bar in the History that it opens', () =>
  assertForAnyReport(DAYS, async (ledger, _rows, { buckets }) => {
    for (const bucket of buckets) {
      expect(bucket).toMatchObject(await readHistoryTotals(ledger, { range: bucket }));
    }
  }));

it('shows the amount of a category in the History that it opens', () =>
  assertForAnyReport(DAYS, async (ledger, _rows, { categories, range }) => {
    for (const { category, amountKobo } of categories) {
      const totals = await readHistoryTotals(ledger, { type: 'expense', category, range });
      expect(totals.outKobo).toBe(amountKobo);
    }
  }));
