import type { ReportPeriod } from './periods';
import type { DateRange } from '../dates';
import type { Totals } from '../listing';
import type { ExpenseCategory, PaymentMethod } from '../records';

export type BucketTotals = Totals & DateRange;

export interface MethodTotals extends Totals {
  method: PaymentMethod;
}

export interface CreditTotals {
  givenKobo: number;
  paidBackKobo: number;
}

export interface CategoryTotal {
  category: ExpenseCategory;
  amountKobo: number;
}

export interface ItemTotal {
  description: string;
  quantity: number;
  amountKobo: number;
}

export interface Report {
  period: ReportPeriod;
  range: DateRange;
  /** Whether the period was still running when the report was read. */
  isCurrent: boolean;
  totals: Totals;
  /** The totals of the same part of the previous period. */
  previousTotals: Totals;
  buckets: BucketTotals[];
  /** The payment methods that were used, cash first. */
  methods: MethodTotals[];
  credit: CreditTotals;
  /** Largest first. */
  categories: CategoryTotal[];
  /** Largest amount first. */
  bestSellers: ItemTotal[];
}
