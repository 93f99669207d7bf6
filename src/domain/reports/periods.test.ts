import { getComparisonRange, getPeriodRange, splitIntoBuckets } from './periods';
import { NOW, parseLocalTime } from '../../../tests/helpers/time';
import { parseIsoDate } from '../dates';

const parseRange = (start, end) => ({ start: parseIsoDate(start), end: parseIsoDate(end) });

it.each([
  ['day', '2027-01-09 00:30', '2027-01-09', '2027-01-10'],
  ['week', '2027-01-03 23:59', '2026-12-28', '2027-01-04'],
  ['week', '2027-01-04 00:00', '2027-01-04', '2027-01-11'],
  ['month', '2028-02-29 12:00', '2028-02-01', '2028-03-01'],
  ['year', '2027-01-01 00:30', '2027-01-01', '2028-01-01'],
])('finds the %s that holds %s', (period, time, start, end) => {
  expect(getPeriodRange(period, parseLocalTime(time))).toEqual(parseRange(start, end));
});

it.each([
  ['day', '2027-01-09 16:00', '2027-01-08', '2027-01-08 16:00'],
  ['week', '2027-01-09 16:00', '2026-12-28', '2027-01-02 16:00'],
  ['month', '2027-01-09 16:00', '2026-12-01', '2026-12-09 16:00'],
  ['month', '2027-03-30 09:00', '2027-02-01', '2027-02-28 23:59:59.999'],
  ['year', '2027-01-09 16:00', '2026-01-01', '2026-01-09 16:00'],
  ['year', '2028-02-29 09:00', '2027-01-01', '2027-02-28 23:59:59.999'],
])('compares the running %s at %s with %s to %s', (period, time, firstDay, lastInstant) => {
  const now = parseLocalTime(time);

  expect(getComparisonRange(period, now, now)).toEqual({
    start: parseIsoDate(firstDay),
    end: parseLocalTime(lastInstant) + 1,
  });
});

it('compares a finished month with the whole month before it', () => {
  expect(getComparisonRange('month', parseIsoDate('2026-11-09'), NOW)).toEqual(
    parseRange('2026-10-01', '2026-11-01'),
  );
});

it('splits a month at each Monday', () => {
  const buckets = splitIntoBuckets('month', getPeriodRange('month', NOW));

  expect(buckets.map(({ start }) => new Date(start).getDate())).toEqual([1, 4, 11, 18, 25]);
});
