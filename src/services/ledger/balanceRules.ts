import { selectCustomer } from '../../database/customers';
import type { SqlConnection } from '../../device/sqlConnection';
import { LedgerError } from '../../domain/errors';
import type { Transaction, TransactionFields } from '../../domain/records';
import {
  getSettlementLimit,
  getTransactionKind,
  isSettlementKind,
} from '../../domain/transactionKinds';
import { createSettlementAmountSchema, validateInput } from '../../domain/validation';

/**
 * Refuses a payment, write-off or refund that is outside the limits or would move the balance past zero.
 * `previous` is the stored version of an edited row.
 */
export async function assertWithinBalance(
  connection: SqlConnection,
  transaction: TransactionFields,
  previous: Transaction | null = null,
): Promise<void> {
  const kind = getTransactionKind(transaction);
  if (!isSettlementKind(kind) || transaction.customerId === null) return;

  const customer = await selectCustomer(connection, transaction.customerId);
  const limitKobo = getSettlementLimit(kind, customer, previous);
  validateInput(createSettlementAmountSchema(limitKobo), transaction.amount);
  if (transaction.amount > limitKobo) {
    throw new LedgerError(
      'amount_exceeds_balance',
      `amount of a ${kind} must be at most ${limitKobo}, received ${transaction.amount}`,
    );
  }
}
