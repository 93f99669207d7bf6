import sql, { join, type Sql } from 'sql-template-tag';

import { markChanged } from './changeTracking';
import { OLDEST_FIRST } from './ledgerOrder';
import type { SqlConnection } from '../device/sqlConnection';

/** Recomputes the given customers. Null ids, from rows without a customer, are skipped. */
export async function recomputeBalances(
  connection: SqlConnection,
  customerIds: (string | null)[],
  now: number,
): Promise<void> {
  const ids = customerIds.filter((id) => id !== null);
  if (ids.length > 0) await recomputeMatchingBalances(connection, sql`id IN (${join(ids)})`, now);
}

export function recomputeAllBalances(connection: SqlConnection, now: number): Promise<void> {
  return recomputeMatchingBalances(connection, sql`TRUE`, now);
}

/**
 * Derives balances from the transactions, then applies the two rules that follow a balance:
 * settling clears the due date, and a deleted customer with a balance reappears.
 */
async function recomputeMatchingBalances(connection: SqlConnection, condition: Sql, now: number) {
  await connection.runStatement(sql`
    UPDATE customers SET (balance, debtStartedAt, lastCreditAt, lastPaymentAt) = (
      SELECT
        coalesce(sum(balanceChange), 0),
        max(occurredAt) FILTER (WHERE runningBalance > 0 AND runningBalance <= balanceChange),
        max(occurredAt) FILTER (WHERE type = 'credit_sale' AND source <> 'opening_balance'),
        max(occurredAt) FILTER (WHERE type = 'payment')
      FROM (
        SELECT occurredAt, type, source, balanceChange,
          sum(balanceChange) OVER (ORDER BY ${OLDEST_FIRST} ROWS UNBOUNDED PRECEDING) AS runningBalance
        FROM transactions WHERE customerId = customers.id AND deletedAt IS NULL
      )
    )
    WHERE ${condition}`);

  await connection.runStatement(sql`
    UPDATE customers SET
      dueDate = iif(balance > 0, dueDate, NULL),
      deletedAt = iif(balance = 0, deletedAt, NULL),
      ${markChanged(now)}
    WHERE ${condition}
      AND ((balance <= 0 AND dueDate IS NOT NULL) OR (balance <> 0 AND deletedAt IS NOT NULL))`);
}
