/**
 * @jest-environment ./tests/setup/timeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "Africa/Cairo"}
 */
import { assertForAnyReport, expectAgreement } from './reportAgreement';
import { getDayRange } from '../../src/domain/dates';
import {
  getComparisonRange,
  getPeriodRange,
  splitIntoBuckets,
} from '../../src/domain/reports/periods';
import { exportCsvRows } from '../helpers/csv';
import { createTestLedger } from '../helpers/testLedger';
import { HOUR_MS, parseNoon } from '../helpers/time';

// Cairo changes its clocks at midnight: the short day has no 00:00, and the long day two 23:00s.
const SHORT_DAY = '2024-04-26';
const LONG_DAY = '2024-10-31';

const countHours = ({ start, end }) => (end - start) / HOUR_MS;

describe.each([
  [SHORT_DAY, '2024-04-25T22:00Z', '2024-04-26T21:00Z'],
  [LONG_DAY, '2024-10-30T21:00Z', '2024-10-31T22:00Z'],
])('%s', (day, start, end) => {
  const expectedRange = { start: Date.parse(start), end: Date.parse(end) };

  it('has the same boundaries on Home and in Reports', () => {
    expect(getDayRange(parseNoon(day))).toEqual(expectedRange);
    expect(getPeriodRange('day', parseNoon(day))).toEqual(expectedRange);
  });

  it('exports its first and last millisecond, and neither neighbour', async () => {
    const ledger = await createTestLedger();
    await ledger.addSale(1_00, { occurredAt: expectedRange.start - 1 });
    await ledger.addSale(2_00, { occurredAt: expectedRange.start });
    await ledger.addSale(3_00, { occurredAt: expectedRange.end - 1 });
    await ledger.addSale(4_00, { occurredAt: expectedRange.end });

    expect(await exportCsvRows(ledger, { range: getDayRange(parseNoon(day)) })).toMatchObject([
      { Date: day, Amount: '2.00' },
      { Date: day, Amount: '3.00' },
    ]);
  });
});

it.each([
  ['day', SHORT_DAY, [3, 4, 4, 4, 4, 4]],
  ['day', '2024-04-25', [4, 4, 4, 4, 4, 4]],
  ['day', LONG_DAY, [4, 4, 4, 4, 4, 5]],
  ['week', SHORT_DAY, [24, 24, 24, 24, 23, 24, 24]],
  ['week', LONG_DAY, [24, 24, 24, 25, 24, 24, 24]],
])('splits the %s of %s into buckets of %j hours', (period, day, expectedHours) => {
  const buckets = splitIntoBuckets(period, getPeriodRange(period, parseNoon(day)));

  expect(buckets.map(countHours)).toEqual(expectedHours);
});

it('compares with the same clock time on the day before a clock change', () => {
  const now = parseNoon(SHORT_DAY);

  expect(getComparisonRange('day', now, now).end).toBe(parseNoon('2024-04-25') + 1);
});

it('gives the same totals in Reports, History and the CSV around a clock change', () =>
  assertForAnyReport([SHORT_DAY, LONG_DAY], expectAgreement));
