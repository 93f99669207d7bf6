import sql from 'sql-template-tag';

import { selectSingleRow } from '../selectSingleRow';
import { deleteAllRows } from './allRows';
import { buildLocalOnlyCondition, IS_NEWER, upsertRows } from './merge';
import { BACKED_UP_TABLES, CUSTOMERS, joinColumns, VOICE_NOTES } from './tables';
import type { SqlConnection } from '../../device/sqlConnection';
import type { RestoreSource } from '../../domain/backup/restore';

const UNDO_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

/** Matches the rows that existed when the replace began, and none saved since. */
const IS_REPLACEABLE = sql`(local.pending = 0 OR EXISTS (
  SELECT 1 FROM replaceableVersions
  WHERE id = CAST(local.id AS TEXT) AND updatedAt = local.updatedAt
))`;

const REFERENCES = [
  { table: CUSTOMERS, column: sql`customerId` },
  { table: VOICE_NOTES, column: sql`voiceNoteId` },
];

export async function recordReplaceableVersions(connection: SqlConnection): Promise<void> {
  for (const { live } of BACKED_UP_TABLES) {
    await connection.runStatement(sql`
      INSERT OR IGNORE INTO replaceableVersions SELECT id, updatedAt FROM ${live} WHERE pending = 1`);
  }
}

/** Moves the records and edits that the staged backup lacks to the `replaced_*` tables. */
export async function removeLocalOnlyRows(
  connection: SqlConnection,
  source: RestoreSource,
): Promise<void> {
  for (const table of BACKED_UP_TABLES) {
    const columns = joinColumns(table.allColumns);
    await connection.runStatement(sql`
      INSERT OR REPLACE INTO ${table.replaced} (${columns})
      SELECT ${columns} FROM ${table.live} AS local
      WHERE ${IS_REPLACEABLE} AND ${buildLocalOnlyCondition(table)} AND NOT EXISTS (
        SELECT 1 FROM ${table.replaced} WHERE id = local.id AND updatedAt > local.updatedAt
      )`);
    await connection.runStatement(sql`
      DELETE FROM ${table.live} AS local
      WHERE ${IS_REPLACEABLE} AND id NOT IN (SELECT id FROM ${table.staged})`);
    await upsertRows(connection, table, {
      from: sql`(SELECT * FROM ${table.staged} WHERE id IN (SELECT id FROM ${table.replaced}))`,
      condition: IS_REPLACEABLE,
      isPending: source === 'file',
    });
  }
  await connection.runStatement(sql`UPDATE ledgerOwner SET undoExpiresAt = NULL`);
}

/** Puts back the removed customers and voice notes that a remaining transaction refers to. */
export async function reinsertReferencedRows(connection: SqlConnection): Promise<void> {
  for (const { table, column } of REFERENCES) {
    await upsertRows(connection, table, {
      from: sql`(
        SELECT * FROM ${table.replaced} AS removed
        WHERE EXISTS (SELECT 1 FROM transactions WHERE ${column} = removed.id)
      )`,
      condition: sql`FALSE`,
      isPending: true,
    });
  }
}

export async function mergeReplacedRows(connection: SqlConnection): Promise<void> {
  for (const table of BACKED_UP_TABLES) {
    const upsert = { from: table.replaced, condition: IS_NEWER, isPending: true };
    await upsertRows(connection, table, upsert);
  }
  await deleteAllRows(connection, 'replaced');
}

/**
 * Counts the undo period on the server's clock, from the first backup after the replace, so that
 * a phone clock that jumps forward deletes nothing.
 */
export async function expireReplacedRows(
  connection: SqlConnection,
  serverTime: number,
): Promise<void> {
  const { undoExpiresAt } = await selectSingleRow<{ undoExpiresAt: number }>(
    connection,
    sql`
      UPDATE ledgerOwner SET undoExpiresAt = coalesce(undoExpiresAt, ${serverTime + UNDO_PERIOD_MS})
      RETURNING undoExpiresAt`,
  );
  if (serverTime > undoExpiresAt) await deleteAllRows(connection, 'replaced');
}
