import { markCustomerDeleted, selectCustomer } from '../../database/customers';
import { LedgerError } from '../../domain/errors';
import type { Customer } from '../../domain/records';
import type { LedgerContext } from '../ledger/context';

export function assertDeletable({ balance }: Customer): void {
  if (balance !== 0) {
    throw new LedgerError('customer_has_balance', `balance must be 0, received ${balance}`);
  }
}

/** Soft-deletes a customer with a zero balance. The transactions stay, with the name. */
export function deleteCustomer(
  { database, getCurrentTime }: LedgerContext,
  customerId: string,
): Promise<void> {
  return database.write(async (connection) => {
    assertDeletable(await selectCustomer(connection, customerId));
    await markCustomerDeleted(connection, customerId, getCurrentTime());
  });
}
