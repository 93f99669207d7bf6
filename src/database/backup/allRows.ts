import sql, { empty, join, type Sql } from 'sql-template-tag';

import { BACKED_UP_TABLES, joinColumns, type BackedUpTable } from './tables';
import type { SqlConnection } from '../../device/sqlConnection';
import type { StoredRow } from '../../domain/backup/pages';
import type { BackupSummary } from '../../domain/backup/restore';
import { selectSingleRow } from '../selectSingleRow';

type TableCopy = 'live' | 'staged' | 'replaced';

type RecordCounts = Omit<BackupSummary, 'lastBackupAt'>;

/** Builds the expression that counts the matching rows of every backed-up table. */
export function buildRowCount(copy: TableCopy, condition?: Sql): Sql {
  // Only without any WHERE does SQLite count a page at a time, instead of a row at a time.
  const whereClause = condition ? sql`WHERE ${condition}` : empty;
  const counts = BACKED_UP_TABLES.map(
    (table) => sql`(SELECT count(*) FROM ${table[copy]} ${whereClause})`,
  );
  return join(counts, ' + ');
}

export function selectRecordCounts(connection: SqlConnection): Promise<RecordCounts> {
  return selectSingleRow(
    connection,
    sql`SELECT
      (SELECT count(*) FROM transactions WHERE deletedAt IS NULL) AS transactionCount,
      (SELECT count(*) FROM customers WHERE deletedAt IS NULL) AS customerCount,
      ${buildRowCount('live')} AS recordCount`,
  );
}

/** Reads a table in insertion order, deleted rows included. `rowId` is the keyset cursor. */
export function selectRowsAfter(
  connection: SqlConnection,
  table: BackedUpTable,
  rowId: number,
  limit: number,
): Promise<(StoredRow & { rowId: number })[]> {
  return connection.selectRows(sql`
    SELECT rowid AS rowId, ${joinColumns(table.allColumns)} FROM ${table.live}
    WHERE rowid > ${rowId} ORDER BY rowid LIMIT ${limit}`);
}

export async function deleteAllRows(connection: SqlConnection, copy: TableCopy): Promise<void> {
  for (const table of BACKED_UP_TABLES) {
    await connection.runStatement(sql`DELETE FROM ${table[copy]}`);
  }
}
