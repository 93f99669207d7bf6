/**
 * @jest-environment ./tests/setup/timeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "Africa/Cairo"}
 */
import { testScheduleProperties } from './scheduleProperties';
import { formatFireTime, startScheduler } from './startScheduler';
import { getDayRange } from '../../src/domain/dates';
import { HOUR_MS, parseLocalTime } from '../helpers/time';

// Cairo changes its clocks at midnight, so the short day has no 00:00.
const SHORT_DAY = parseLocalTime('2027-04-30 12:00');
const LONG_DAY = parseLocalTime('2027-10-28 12:00');

it('runs in a time zone with a 23-hour and a 25-hour day', () => {
  const ranges = [getDayRange(SHORT_DAY), getDayRange(LONG_DAY)];

  expect(ranges.map(({ start, end }) => (end - start) / HOUR_MS)).toEqual([23, 25]);
});

it.each([
  ['closingBell', ['2027-04-29 19:00', '2027-04-30 19:00', '2027-05-01 19:00']],
  ['debtAlerts', ['2027-04-29 09:00', '2027-04-30 09:00', '2027-05-01 09:00']],
])('keeps the local time of %s across a clock change', async (kind, expectedTimes) => {
  const { ledger, listPending, resumeAt } = await startScheduler({ debtAlertDays: 1 });
  await resumeAt('2027-04-28 20:00');

  await ledger.addCreditSale('Ada', 3_000_00);

  expect((await listPending(kind)).slice(0, 3).map(formatFireTime)).toEqual(expectedTimes);
});

it('alerts about a customer who promised the day that has no midnight', async () => {
  const { ledger, listPending, resumeAt } = await startScheduler({ debtAlertDays: 1 });
  await resumeAt('2027-04-30 12:00');

  await ledger.addCreditSale('Ada', 3_000_00);
  await ledger.addCreditSale('Bola', 500_00, { dueDate: '2027-04-30' });

  expect((await listPending('debtAlerts'))[0].title).toBe('2 customers are late');
});

testScheduleProperties([SHORT_DAY, LONG_DAY]);
