import { recomputeBalances } from '../../database/customerBalances';
import { markCustomerDeleted, selectCustomer, upsertCustomer } from '../../database/customers';
import { moveTransactions } from '../../database/transactions';
import { mergeCustomerDetails } from '../../domain/customerMerge';
import type { LedgerContext } from '../ledger/context';

/** Moves every transaction of the source customer to the target, and deletes the source. */
export async function mergeCustomers(
  { database, getCurrentTime }: LedgerContext,
  { sourceId, targetId }: { sourceId: string; targetId: string },
): Promise<void> {
  if (sourceId === targetId) {
    throw new RangeError(`sourceId and targetId must differ, received ${sourceId} for both`);
  }
  await database.write(async (connection) => {
    const now = getCurrentTime();
    const source = await selectCustomer(connection, sourceId);
    const target = await selectCustomer(connection, targetId);

    await moveTransactions(connection, sourceId, targetId, now);
    await upsertCustomer(connection, mergeCustomerDetails(target, source), now);
    await markCustomerDeleted(connection, sourceId, now);
    await recomputeBalances(connection, [sourceId, targetId], now);
  });
}
