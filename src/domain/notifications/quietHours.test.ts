import { delayPastQuietHours } from './quietHours';
import { parseLocalTime } from '../../../tests/helpers/time';

it.each([
  ['21:00', '07:00', '2027-01-09 20:59', '2027-01-09 20:59'],
  ['21:00', '07:00', '2027-01-09 21:00', '2027-01-10 07:00'],
  ['21:00', '07:00', '2027-01-09 00:00', '2027-01-09 07:00'],
  ['21:00', '07:00', '2027-01-09 06:59', '2027-01-09 07:00'],
  ['21:00', '07:00', '2027-01-09 07:00', '2027-01-09 07:00'],
  ['21:00', '00:00', '2027-01-09 23:59', '2027-01-10 00:00'],
  ['13:00', '15:00', '2027-01-09 14:00', '2027-01-09 15:00'],
  ['13:00', '15:00', '2027-01-09 22:00', '2027-01-09 22:00'],
  ['21:00', '21:00', '2027-01-09 21:00', '2027-01-09 21:00'],
])('with quiet hours from %s to %s, %s becomes %s', (quietStart, quietEnd, time, expected) => {
  const delayed = delayPastQuietHours(parseLocalTime(time), { quietStart, quietEnd });

  expect(delayed).toBe(parseLocalTime(expected));
});
