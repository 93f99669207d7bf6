import sql from 'sql-template-tag';

import { selectSingleRow } from './selectSingleRow';
import { TRANSACTION_COLUMNS } from './transactions';
import type { SqlConnection } from '../device/sqlConnection';
import type { Transaction } from '../domain/records';

const LATEST_ROW_COUNT = 10;

const OPENING_BALANCES = sql`
  transactions WHERE type = 'credit_sale' AND source = 'opening_balance' AND deletedAt IS NULL`;

/** Returns the count and total of all opening balances, and those that were entered last. */
export async function selectOpeningBalanceSummary(connection: SqlConnection) {
  const totals = await selectSingleRow<{ rowCount: number; totalKobo: number }>(
    connection,
    sql`SELECT count(*) AS rowCount, coalesce(sum(amount), 0) AS totalKobo FROM ${OPENING_BALANCES}`,
  );
  const latestRows = await connection.selectRows<Transaction>(sql`
    SELECT ${TRANSACTION_COLUMNS} FROM ${OPENING_BALANCES}
    ORDER BY createdAt DESC, id LIMIT ${LATEST_ROW_COUNT}`);
  return { ...totals, latestRows };
}
