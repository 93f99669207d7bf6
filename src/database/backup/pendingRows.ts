import sql from 'sql-template-tag';

import { BACKED_UP_TABLES, joinColumns, type BackedUpTable } from './tables';
import type { SqlConnection } from '../../device/sqlConnection';
import type { StoredRow } from '../../domain/backup/pages';

export interface RowBatch {
  table: BackedUpTable;
  rows: StoredRow[];
}

/**
 * Returns pending rows of the first table that has any. A transaction is therefore returned only
 * when its customer is already on the server, however recently both were saved.
 */
export async function selectPendingBatch(
  connection: SqlConnection,
  limit: number,
  skippedIds: StoredRow['id'][],
): Promise<RowBatch | null> {
  for (const table of BACKED_UP_TABLES) {
    const rows = await connection.selectRows<StoredRow>(sql`
      SELECT ${joinColumns(table.allColumns)} FROM ${table.live}
      WHERE pending = 1 AND id NOT IN (SELECT value FROM json_each(${JSON.stringify(skippedIds)}))
      LIMIT ${limit}`);
    if (rows.length > 0) return { table, rows };
  }
  return null;
}

/** A row that changed during its upload has another `updatedAt`, and stays pending. */
export async function clearPendingMarks(
  connection: SqlConnection,
  { table, rows }: RowBatch,
): Promise<void> {
  const versions = JSON.stringify(rows.map((row) => [row.id, row.updatedAt]));
  await connection.runStatement(sql`
    UPDATE ${table.live} SET pending = 0 FROM json_each(${versions}) AS uploaded
    WHERE ${table.live}.id = uploaded.value ->> 0 AND updatedAt = uploaded.value ->> 1`);
}

export async function markAllPending(connection: SqlConnection): Promise<void> {
  for (const { live } of BACKED_UP_TABLES) {
    await connection.runStatement(sql`UPDATE ${live} SET pending = 1 WHERE pending = 0`);
  }
}
