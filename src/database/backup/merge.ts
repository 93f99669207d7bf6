import sql, { type Sql } from 'sql-template-tag';

import { BACKED_UP_TABLES, joinColumns, type BackedUpTable } from './tables';
import type { SqlConnection } from '../../device/sqlConnection';
import type { RestoreSource } from '../../domain/backup/restore';
import { foldText } from '../../domain/text';

export const IS_NEWER = sql`excluded.updatedAt > local.updatedAt`;
const IS_NOT_OLDER = sql`excluded.updatedAt >= local.updatedAt`;

interface Upsert {
  /** A table or subquery with the columns of the live table. */
  from: Sql;
  /** When the incoming row, `excluded`, overwrites the live one, `local`. */
  condition: Sql;
  isPending: boolean;
}

export async function upsertRows(
  connection: SqlConnection,
  table: BackedUpTable,
  { from, condition, isPending }: Upsert,
): Promise<void> {
  const insertedColumns = joinColumns(table.allColumns);
  const updatedColumns = [...table.versionColumns, 'pending'];
  const incomingValues = joinColumns(updatedColumns, 'excluded.');
  // In time order, rows append to the indexes and a day's rows share pages of the table.
  // Identical rows are not rewritten.
  await connection.runStatement(sql`
    INSERT INTO ${table.live} AS local (${insertedColumns}, pending)
    SELECT ${insertedColumns}, ${Number(isPending)} FROM ${from} ORDER BY updatedAt
    ON CONFLICT (id) DO UPDATE SET (${joinColumns(updatedColumns)}) = (${incomingValues})
    WHERE (${condition}) AND (${joinColumns(updatedColumns, 'local.')}) IS NOT (${incomingValues})`);
}

/** Builds the condition for a live row, `local`, that the staged backup lacks or holds older. */
export function buildLocalOnlyCondition({ staged }: BackedUpTable): Sql {
  return sql`NOT EXISTS (
    SELECT 1 FROM ${staged} WHERE id = local.id AND updatedAt >= local.updatedAt
  )`;
}

/** Keeps the newer version of each row. A tie goes to the server's copy, and never to a file's. */
export async function mergeStagedRows(
  connection: SqlConnection,
  source: RestoreSource,
): Promise<void> {
  for (const table of BACKED_UP_TABLES) {
    // Before the upsert, so that a new phone has no rows to check.
    if (source === 'server') await markLocalOnlyRowsPending(connection, table);
    await upsertRows(connection, table, {
      from: table.staged,
      condition: source === 'server' ? IS_NOT_OLDER : IS_NEWER,
      isPending: source === 'file',
    });
  }
}

/** After a download, the staged rows show exactly which records the server holds. */
async function markLocalOnlyRowsPending(connection: SqlConnection, table: BackedUpTable) {
  await connection.runStatement(sql`
    UPDATE ${table.live} AS local SET pending = 1
    WHERE pending = 0 AND ${buildLocalOnlyCondition(table)}`);
}

/** After a download, the staged rows show exactly which audio the server holds. */
export async function copyStagedRemoteKeys(connection: SqlConnection): Promise<void> {
  await connection.runStatement(sql`
    UPDATE voiceNotes
    SET remoteKey = (SELECT remoteKey FROM staged_voiceNotes WHERE id = voiceNotes.id)`);
}

/** Keeps the debts of customers that a backup lacks. With `updatedAt` 0, the real record wins. */
export async function insertMissingCustomers(
  connection: SqlConnection,
  name: string,
): Promise<void> {
  await connection.runStatement(sql`
    INSERT INTO customers (id, name, searchKey, createdAt, updatedAt)
    SELECT customerId, ${name}, ${foldText(name)}, min(createdAt), 0 FROM transactions
    WHERE customerId IS NOT NULL AND customerId NOT IN (SELECT id FROM customers)
    GROUP BY customerId`);
}
