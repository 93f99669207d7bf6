import { isOverdue } from './overdue';
import { NOW, parseLocalTime } from '../../tests/helpers/time';

const SIX_DAYS_AGO = parseLocalTime('2027-01-03 08:00');
const SEVEN_DAYS_AGO = parseLocalTime('2027-01-02 20:00');
const DEBTOR = { balance: 100, dueDate: null, debtStartedAt: SEVEN_DAYS_AGO, lastPaymentAt: null };

it.each([
  ['a debt from seven days ago', {}, true],
  ['a debt from six days ago', { debtStartedAt: SIX_DAYS_AGO }, false],
  ['a payment six days ago', { lastPaymentAt: SIX_DAYS_AGO }, false],
  ['a new debt after an old payment', { debtStartedAt: NOW, lastPaymentAt: SEVEN_DAYS_AGO }, false],
  ['a due date of today', { dueDate: '2027-01-09' }, false],
  ['a due date of yesterday', { dueDate: '2027-01-08', lastPaymentAt: NOW }, true],
  ['a zero balance', { balance: 0 }, false],
])('isOverdue after seven days, for %s', (_name, fields, expected) => {
  expect(isOverdue({ ...DEBTOR, ...fields }, 7, NOW)).toBe(expected);
});
