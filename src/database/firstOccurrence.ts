import sql, { empty } from 'sql-template-tag';

import { selectSingleRow } from './selectSingleRow';
import type { SqlConnection } from '../device/sqlConnection';

/** Returns the earliest `occurredAt` of the ledger or of one customer, or null without rows. */
export async function selectFirstOccurrence(connection: SqlConnection, customerId?: string) {
  const { occurredAt } = await selectSingleRow<{ occurredAt: number | null }>(
    connection,
    sql`
      SELECT min(occurredAt) AS occurredAt FROM transactions
      WHERE deletedAt IS NULL ${customerId ? sql`AND customerId = ${customerId}` : empty}`,
  );
  return occurredAt;
}
