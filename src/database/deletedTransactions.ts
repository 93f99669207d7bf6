import sql from 'sql-template-tag';

import { TRANSACTION_COLUMNS } from './transactions';
import type { SqlConnection } from '../device/sqlConnection';
import { createPage, PAGE_SIZE, type Page } from '../domain/listing';
import type { Transaction } from '../domain/records';

/** Returns the keyset page after `cursor`, most recently deleted first. */
export async function selectDeletedTransactionPage(
  connection: SqlConnection,
  cursor: Transaction | null,
): Promise<Page<Transaction>> {
  const condition = cursor ? sql`(deletedAt, id) < (${cursor.deletedAt}, ${cursor.id})` : sql`TRUE`;
  const rows = await connection.selectRows<Transaction>(sql`
    SELECT ${TRANSACTION_COLUMNS} FROM transactions WHERE deletedAt IS NOT NULL AND ${condition}
    ORDER BY deletedAt DESC, id DESC LIMIT ${PAGE_SIZE}`);
  return createPage(rows, PAGE_SIZE);
}
