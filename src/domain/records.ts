import type { Language } from './languages';

export const TRANSACTION_TYPES = [
  'sale',
  'expense',
  'credit_sale',
  'payment',
  'write_off',
] as const;
export type TransactionType = (typeof TRANSACTION_TYPES)[number];

export const TRANSACTION_SOURCES = ['manual', 'note', 'bot', 'opening_balance'] as const;
export type TransactionSource = (typeof TRANSACTION_SOURCES)[number];

export const PAYMENT_METHODS = ['cash', 'transfer', 'pos'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const EXPENSE_CATEGORIES = [
  'stock',
  'transport',
  'rent',
  'market_levy',
  'power_fuel',
  'wages',
  'airtime_data',
  'food',
  'home',
  'savings',
  'refund',
  'other',
] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

/** Instants are milliseconds since the Unix epoch. A deleted row stays, with `deletedAt` set. */
interface RecordTimestamps {
  createdAt: number;
  updatedAt: number;
  deletedAt: number | null;
}

/** The columns of a transaction that a save sets. */
export interface TransactionFields {
  id: string;
  type: TransactionType;
  /** Integer kobo, above zero. */
  amount: number;
  description: string;
  quantity: number | null;
  category: ExpenseCategory | null;
  /** Null where no money moved. */
  paymentMethod: PaymentMethod | null;
  customerId: string | null;
  occurredAt: number;
  voiceNoteId: string | null;
  source: TransactionSource;
}

export interface Transaction extends TransactionFields, RecordTimestamps {
  /** Joined from the customer, deleted or not. */
  customerName: string | null;
  /** The signed kobo that this row adds to its customer's balance. */
  balanceChange: number;
}

/** The columns of a customer that the merchant sets. */
export interface CustomerFields {
  id: string;
  name: string;
  /** E.164. */
  phone: string | null;
  /** The promised day, as YYYY-MM-DD. */
  dueDate: string | null;
  /** The language of reminders. */
  language: Language | null;
}

/** The last four properties are derived from the customer's transactions and never uploaded. */
export interface Customer extends CustomerFields, RecordTimestamps {
  /** Integer kobo. Negative when the merchant owes the customer. */
  balance: number;
  /** When the balance last rose above zero. */
  debtStartedAt: number | null;
  lastCreditAt: number | null;
  lastPaymentAt: number | null;
}

export interface BusinessProfile {
  name: string | null;
  phone: string | null;
  paymentInstructions: string | null;
}
