import type { LedgerContext } from './context';
import { recomputeBalances } from '../../database/customerBalances';
import { markCustomerDeleted, selectCustomer, setCustomerDueDate } from '../../database/customers';
import { setTransactionDeleted } from '../../database/transactions';

/** What a save added and overwrote, which is all that `undoSave` needs. */
export interface SaveResult {
  transactionIds: string[];
  customer: { id: string; isNew: boolean; previousDueDate: string | null } | null;
}

/** Soft-deletes what a save added, a new customer included, and puts the due date back. */
export function undoSave(
  { database, getCurrentTime }: LedgerContext,
  { transactionIds, customer }: SaveResult,
): Promise<void> {
  return database.write(async (connection) => {
    const now = getCurrentTime();
    for (const id of transactionIds) await setTransactionDeleted(connection, id, true, now);
    if (customer === null) return;

    await recomputeBalances(connection, [customer.id], now);
    await setCustomerDueDate(connection, customer.id, customer.previousDueDate, now);
    const { balance, lastCreditAt } = await selectCustomer(connection, customer.id);
    if (customer.isNew && balance === 0 && lastCreditAt === null) {
      await markCustomerDeleted(connection, customer.id, now);
    }
  });
}
