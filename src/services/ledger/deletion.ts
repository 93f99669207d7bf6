import { assertWithinBalance } from './balanceRules';
import type { LedgerContext } from './context';
import { recomputeBalances } from '../../database/customerBalances';
import { selectTransaction, setTransactionDeleted } from '../../database/transactions';
import { copyDeletionToVoiceNote } from '../../database/voiceNotes';

export function deleteTransaction(
  { database, getCurrentTime }: LedgerContext,
  transactionId: string,
): Promise<void> {
  return database.write(async (connection) => {
    const now = getCurrentTime();
    const { customerId } = await selectTransaction(connection, transactionId);
    await setTransactionDeleted(connection, transactionId, true, now);
    await copyDeletionToVoiceNote(connection, transactionId, now);
    await recomputeBalances(connection, [customerId], now);
  });
}

/** Brings a deleted transaction back, under the balance rules of a new one. */
export function undeleteTransaction(
  { database, getCurrentTime }: LedgerContext,
  transactionId: string,
): Promise<void> {
  return database.write(async (connection) => {
    const transaction = await selectTransaction(connection, transactionId);
    if (transaction.deletedAt === null) return;

    const now = getCurrentTime();
    await assertWithinBalance(connection, transaction);
    await setTransactionDeleted(connection, transactionId, false, now);
    await copyDeletionToVoiceNote(connection, transactionId, now);
    await recomputeBalances(connection, [transaction.customerId], now);
  });
}
