import type { DateRange } from './dates';
import type { BusinessProfile, Customer, Transaction } from './records';

export interface StatementRow extends Transaction {
  /** The customer's balance in kobo after this row. */
  runningBalance: number;
}

export interface Statement {
  profile: BusinessProfile;
  customer: Customer;
  range: DateRange;
  /** The balance before the first instant of `range`. */
  openingKobo: number;
  closingKobo: number;
  /** Oldest first. */
  rows: StatementRow[];
}

/** Sums the rows that raise the balance (debits) and those that lower it (credits). */
export function sumBalanceChanges(rows: StatementRow[]) {
  return {
    debitKobo: rows.reduce((total, row) => total + Math.max(row.balanceChange, 0), 0),
    creditKobo: rows.reduce((total, row) => total + Math.max(-row.balanceChange, 0), 0),
  };
}
