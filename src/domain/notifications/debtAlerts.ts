import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { getDayRange } from '../dates';
import { getFirstOverdueDay, type DebtState } from '../overdue';
import type { Customer } from '../records';

const ALERT_COUNT = 12;

export type Debtor = DebtState & Pick<Customer, 'name'>;

interface DebtAlert {
  day: number;
  /** Everyone who is overdue on `day`, the most recently overdue first. */
  debtors: Debtor[];
}

/**
 * Lists the next alerts from `firstDay` on: one on each day on which a customer becomes overdue,
 * repeated every `debtAlertDays` until another customer does. The days follow from the ledger
 * alone, so rescheduling neither repeats nor postpones an alert.
 */
export function listDebtAlerts(
  debtors: Debtor[],
  debtAlertDays: number,
  firstDay: number,
): DebtAlert[] {
  const debts = debtors
    .flatMap((debtor) => {
      const overdueDay = getFirstOverdueDay(debtor, debtAlertDays);
      return overdueDay === null ? [] : { debtor, overdueDay };
    })
    .sort((first, second) => second.overdueDay - first.overdueDay);
  if (debts.length === 0) return [];

  const overdueDays = [...new Set(debts.map((debt) => debt.overdueDay))];
  const alerts: DebtAlert[] = [];
  let fromDay = firstDay;
  while (alerts.length < ALERT_COUNT) {
    const { start, end } = getDayRange(findNextAlertDay(overdueDays, debtAlertDays, fromDay));
    const overdueDebts = debts.filter((debt) => debt.overdueDay < end);
    alerts.push({ day: start, debtors: overdueDebts.map((debt) => debt.debtor) });
    fromDay = end;
  }
  return alerts;
}

/** `overdueDays` is not empty and is sorted latest first. */
function findNextAlertDay(overdueDays: number[], intervalDays: number, fromDay: number): number {
  const candidateDays = overdueDays.filter((day) => day >= fromDay);
  const previousDay = overdueDays.find((day) => day < fromDay);
  if (previousDay !== undefined) {
    const intervalCount = Math.ceil(differenceInCalendarDays(fromDay, previousDay) / intervalDays);
    candidateDays.push(addDays(previousDay, intervalCount * intervalDays).getTime());
  }
  return Math.min(...candidateDays);
}
