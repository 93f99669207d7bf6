import type { LedgerContext } from './context';
import { findChosenCustomerId } from './resolveCustomer';
import { selectCustomer } from '../../database/customers';
import type { EntryDraft } from '../../domain/drafts';
import type { Transaction } from '../../domain/records';

export interface Overpayment {
  customerName: string;
  /** What the merchant would owe the customer. */
  amountKobo: number;
}

/**
 * Returns what the merchant would owe if `transaction` were replaced, or deleted when
 * `replacement` is null. Returns null when the change does not push the balance below zero.
 */
export async function previewOverpayment(
  { database }: LedgerContext,
  { customerId, balanceChange }: Transaction,
  replacement: EntryDraft | null,
): Promise<Overpayment | null> {
  if (customerId === null) return null;

  return database.read(async (connection) => {
    const { name, balance } = await selectCustomer(connection, customerId);
    const keepsCustomer =
      replacement?.type === 'credit_sale' &&
      (await findChosenCustomerId(connection, replacement.customer)) === customerId;
    const nextBalance = balance - balanceChange + (keepsCustomer ? replacement.amountKobo : 0);
    return nextBalance < Math.min(balance, 0)
      ? { customerName: name, amountKobo: -nextBalance }
      : null;
  });
}
