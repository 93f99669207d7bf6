import { isOverdue, type DebtState } from './overdue';

export interface DebtSummary {
  debtorCount: number;
  overdueCount: number;
  totalOwedKobo: number;
}

export function sumBalances(debtors: DebtState[]): number {
  return debtors.reduce((totalKobo, debtor) => totalKobo + debtor.balance, 0);
}

/** `debtors` are the customers with a positive balance; what the merchant owes is not netted. */
export function summarizeDebts(
  debtors: DebtState[],
  debtAlertDays: number,
  now: number,
): DebtSummary {
  return {
    debtorCount: debtors.length,
    overdueCount: debtors.filter((debtor) => isOverdue(debtor, debtAlertDays, now)).length,
    totalOwedKobo: sumBalances(debtors),
  };
}
