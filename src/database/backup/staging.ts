import sql, { raw } from 'sql-template-tag';

import { deleteAllRows } from './allRows';
import { BACKED_UP_TABLES, joinColumns } from './tables';
import type { SqlConnection } from '../../device/sqlConnection';
import type { DecodedPage } from '../../domain/backup/pages';

/** One statement per table, because each statement is a native round trip on the phone. */
export async function stagePage(connection: SqlConnection, page: DecodedPage): Promise<void> {
  for (const { collection, staged, allColumns } of BACKED_UP_TABLES) {
    if (page[collection].length === 0) continue;
    // Rows are arrays, which spares SQLite from parsing and matching every column's name.
    const rows = page[collection].map((row) => allColumns.map((column) => row[column] ?? null));
    const values = raw(allColumns.map((_, index) => `value ->> ${index}`).join(', '));
    await connection.runStatement(sql`
      INSERT OR REPLACE INTO ${staged} (${joinColumns(allColumns)})
      SELECT ${values} FROM json_each(${JSON.stringify(rows)})`);
  }
}

export async function clearStaging(connection: SqlConnection): Promise<void> {
  await deleteAllRows(connection, 'staged');
  await connection.runStatement(sql`DELETE FROM replaceableVersions`);
}
