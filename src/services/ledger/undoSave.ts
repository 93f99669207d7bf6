import type { LedgerContext } from './context';
import { recomputeBalances } from '../../database/customerBalances';
import {
  markCustomerDeleted,
  selectCustomer,
  setCustomerDueDate,
  upsertCustomer,
} from '../../database/customers';
import { selectTransaction, setTransactionDeleted } from '../../database/transactions';
import { copyDeletionToVoiceNote } from '../../database/voiceNotes';

/** What a save added and overwrote, which is all that `undoSave` needs. */
export interface SaveResult {
  transactionIds: string[];
  customer: {
    id: string;
    isNew: boolean;
    isPhoneNew?: boolean;
    previousDueDate: string | null;
  } | null;
}

/** Soft-deletes what a save added, a new customer included, and puts the customer's details back. */
export function undoSave(
  { database, getCurrentTime }: LedgerContext,
  { transactionIds, customer }: SaveResult,
): Promise<void> {
  return database.write(async (connection) => {
    const now = getCurrentTime();
    // Read from the rows, because a merge may have moved them since the save.
    const customerIds = [];
    for (const id of transactionIds) {
      customerIds.push((await selectTransaction(connection, id)).customerId);
      await setTransactionDeleted(connection, id, true, now);
      await copyDeletionToVoiceNote(connection, id, now);
    }
    await recomputeBalances(connection, customerIds, now);
    if (customer === null) return;

    await setCustomerDueDate(connection, customer.id, customer.previousDueDate, now);
    const stored = await selectCustomer(connection, customer.id);
    if (customer.isPhoneNew) await upsertCustomer(connection, { ...stored, phone: null }, now);
    if (customer.isNew && stored.balance === 0 && stored.lastCreditAt === null) {
      await markCustomerDeleted(connection, customer.id, now);
    }
  });
}
