import type { Customer, Transaction, TransactionFields } from './records';

/** The types that the entry form saves. */
export const ENTRY_TYPES = ['sale', 'expense', 'credit_sale'] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

/** A settlement moves a customer's balance toward zero and may not pass it. */
export type SettlementKind = 'payment' | 'write_off' | 'refund';

/** A transaction's type, with the two cases that are stored under another type told apart. */
export type TransactionKind = EntryType | SettlementKind | 'opening_balance';

export function getTransactionKind(
  transaction: Pick<TransactionFields, 'type' | 'category' | 'customerId' | 'source'>,
): TransactionKind {
  const { type, category, customerId, source } = transaction;
  if (type === 'expense' && category === 'refund' && customerId !== null) return 'refund';
  if (type === 'credit_sale' && source === 'opening_balance') return 'opening_balance';
  return type;
}

export function isSettlementKind(kind: TransactionKind): kind is SettlementKind {
  return kind === 'payment' || kind === 'write_off' || kind === 'refund';
}

/**
 * Returns the largest amount in kobo that a settlement may have. `previous` is the stored version
 * of an edited row: it is left out of the balance, and keeping or lowering its amount is allowed.
 */
export function getSettlementLimit(
  kind: SettlementKind,
  customer: Pick<Customer, 'id' | 'balance'>,
  previous: Pick<Transaction, 'customerId' | 'amount'> | null = null,
): number {
  const outstandingKobo = Math.max(0, kind === 'refund' ? -customer.balance : customer.balance);
  return outstandingKobo + (previous?.customerId === customer.id ? previous.amount : 0);
}
