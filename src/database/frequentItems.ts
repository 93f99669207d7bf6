import sql, { join } from 'sql-template-tag';

import { NEWEST_FIRST } from './ledgerOrder';
import type { SqlConnection } from '../device/sqlConnection';
import type { FrequentItem } from '../domain/listing';
import type { TransactionType } from '../domain/records';

/** Ends the scan on a ledger with few descriptions. */
const MAX_SCANNED_ROW_COUNT = 10_000;
const RECENT_ROW_COUNT = 300;
const ITEM_COUNT = 10;

/** Returns the most frequent descriptions among recent rows of `types`, with their last price. */
export function selectFrequentItems(
  connection: SqlConnection,
  types: TransactionType[],
): Promise<FrequentItem[]> {
  // With one min() in the query, SQLite takes the ungrouped columns from the row of that minimum.
  return connection.selectRows(sql`
    SELECT description, category, unitPriceKobo FROM (
      SELECT *, count(*) AS rowCount, min(recency) AS latestRecency
      FROM (
        SELECT description, searchKey, category,
          CAST(round(amount / coalesce(quantity, 1.0)) AS INTEGER) AS unitPriceKobo,
          row_number() OVER (ORDER BY ${NEWEST_FIRST}) AS recency
        FROM transactions INDEXED BY transactionsByTime
        WHERE deletedAt IS NULL AND searchKey <> ''
          AND type IN (${join(types)}) AND source <> 'opening_balance'
          AND occurredAt >= coalesce((
            SELECT occurredAt FROM transactions WHERE deletedAt IS NULL
            ORDER BY occurredAt DESC LIMIT 1 OFFSET ${MAX_SCANNED_ROW_COUNT}
          ), ${Number.MIN_SAFE_INTEGER})
        ORDER BY ${NEWEST_FIRST} LIMIT ${RECENT_ROW_COUNT}
      )
      GROUP BY searchKey
    )
    ORDER BY rowCount DESC, latestRecency LIMIT ${ITEM_COUNT}`);
}
