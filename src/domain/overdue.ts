import { addDays } from 'date-fns/addDays';

import { getDayRange, getDayStart, parseIsoDate } from './dates';
import type { Customer } from './records';

export type DebtState = Pick<Customer, 'balance' | 'dueDate' | 'debtStartedAt' | 'lastPaymentAt'>;

/** Returns the later of the debt's start and the last payment, or null without a debt. */
export function getUnpaidSince({
  balance,
  debtStartedAt,
  lastPaymentAt,
}: DebtState): number | null {
  if (balance <= 0 || debtStartedAt === null) return null;
  return Math.max(debtStartedAt, lastPaymentAt ?? debtStartedAt);
}

/**
 * Returns the start of the first local day on which the customer is overdue, or null without a
 * debt: the day after the due date or, with none, `debtAlertDays` after `getUnpaidSince`.
 */
export function getFirstOverdueDay(customer: DebtState, debtAlertDays: number): number | null {
  const unpaidSince = getUnpaidSince(customer);
  if (unpaidSince === null) return null;
  return customer.dueDate === null
    ? getDayStart(addDays(unpaidSince, debtAlertDays).getTime())
    : getDayRange(parseIsoDate(customer.dueDate)).end;
}

export function isOverdue(customer: DebtState, debtAlertDays: number, now: number): boolean {
  const firstOverdueDay = getFirstOverdueDay(customer, debtAlertDays);
  return firstOverdueDay !== null && now >= firstOverdueDay;
}
