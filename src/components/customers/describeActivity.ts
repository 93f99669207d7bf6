import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { TFunction } from 'i18next';

import { parseIsoDate } from '../../domain/dates';
import { getUnpaidSince } from '../../domain/overdue';
import type { Customer } from '../../domain/records';
import { formatRelativeDay } from '../../i18n/dateFormat';

/** Gives the promised day, the reason for being late, or else the latest credit sale or payment. */
export function describeActivity(
  t: TFunction,
  customer: Customer,
  isOverdue: boolean,
  today: number,
): string {
  const { dueDate, debtStartedAt, lastCreditAt, lastPaymentAt } = customer;
  if (dueDate !== null) {
    return t('credit.promisedFor', { day: formatRelativeDay(t, parseIsoDate(dueDate), today) });
  }
  const unpaidSince = getUnpaidSince(customer);
  if (isOverdue && unpaidSince !== null) {
    return t('customers.unpaidDays', { count: differenceInCalendarDays(today, unpaidSince) });
  }

  const isPaymentLatest = (lastPaymentAt ?? -Infinity) >= (lastCreditAt ?? -Infinity);
  const activity = isPaymentLatest ? 'paid' : 'bought';
  const activityAt = isPaymentLatest ? lastPaymentAt : lastCreditAt;
  if (activityAt === null) {
    // An opening balance starts a debt without being a purchase.
    return t(debtStartedAt === null ? 'customers.noRecords' : 'ledger.kinds.opening_balance');
  }

  const dayCount = differenceInCalendarDays(today, activityAt);
  if (dayCount <= 0) return t(`customers.${activity}.today`);
  if (dayCount === 1) return t(`customers.${activity}.yesterday`);
  return t(`customers.${activity}.daysAgo`, { dayCount });
}
