import type { DateRange } from './dates';
import type { ExpenseCategory, Transaction, TransactionType } from './records';

/** An omitted or null property does not restrict the rows. */
export interface TransactionFilter {
  type?: TransactionType | null;
  category?: ExpenseCategory | null;
  range?: DateRange | null;
  /** Matches the description or the customer's name. */
  search?: string;
}

/** The sort key of a row in ledger order. */
export interface TransactionCursor extends Pick<Transaction, 'occurredAt' | 'createdAt' | 'id'> {
  tieRank: number;
}

export interface PageRequest {
  /** The last row of the previous page, or null for the first page. */
  cursor: TransactionCursor | null;
  limit: number;
}

export interface Page<Row> {
  rows: Row[];
  /** Null on the last page. */
  nextCursor: Row | null;
}

export type ListedTransaction = Transaction & TransactionCursor;

export interface CustomerLedgerRow extends ListedTransaction {
  /** The customer's balance in kobo after this row. */
  runningBalance: number;
}

export interface Totals {
  rowCount: number;
  inKobo: number;
  outKobo: number;
  netKobo: number;
}

/** A row with the kobo that it adds to In and to Out. */
export type ExportedTransaction = ListedTransaction & Pick<Totals, 'inKobo' | 'outKobo'>;

export interface FrequentItem {
  description: string;
  category: ExpenseCategory | null;
  unitPriceKobo: number;
}

export const PAGE_SIZE = 50;

export function createPage<Row>(rows: Row[], limit: number): Page<Row> {
  return { rows, nextCursor: rows[limit - 1] ?? null };
}

export function addTotals(parts: Totals[]): Totals {
  const sumField = (field: keyof Totals) => parts.reduce((sum, part) => sum + part[field], 0);
  return {
    rowCount: sumField('rowCount'),
    inKobo: sumField('inKobo'),
    outKobo: sumField('outKobo'),
    netKobo: sumField('netKobo'),
  };
}
