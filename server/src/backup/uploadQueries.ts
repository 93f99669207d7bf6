import { and, eq, getTableColumns, getTableName, inArray } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { requireUserRow } from '../account/queries.js';
import type { Database, Executor } from '../database/connection.js';
import type { BackupPage, Collection } from './schemas.js';
import { businessProfiles, customers, recordTables, transactions, voiceNotes } from './tables.js';

/**
 * Builds the upsert of the JSON array `parameter`, whose keys are the table's property names.
 * `distinct on` keeps the newest copy of a repeated id, because one statement cannot write a row
 * twice. `xmax` is 0 for an inserted row and non-zero for an updated one.
 */
function buildUpsert(table: PgTable, primaryKey: string, parameter: string): string {
  const columns = Object.entries(getTableColumns(table)).filter(([field]) => field !== 'userId');
  const columnNames = columns.map(([, { name }]) => `"${name}"`);
  const fieldTypes = columns.map(([field, column]) => `"${field}" ${column.getSQLType()}`);
  const assignments = columnNames.map((name) => `${name} = excluded.${name}`);
  return `
    insert into ${getTableName(table)} as stored (user_id, ${columnNames.join()})
    select distinct on (${primaryKey}) user_id, uploaded.*
    from account, json_to_recordset(${parameter}) as uploaded (${fieldTypes.join()})
    order by ${primaryKey}, "updatedAt" desc
    on conflict (${primaryKey}) do update set ${assignments.join()}
    where excluded.updated_at > stored.updated_at
    returning xmax = 0 as is_inserted`;
}

/**
 * One statement, so a page is atomic and costs one round trip. Every upsert reads `account`, whose
 * row lock serializes an account's pages and so prevents deadlocks between them.
 */
const SAVE_PAGE_STATEMENT = `
  with account as (select id as user_id from users where id = $1 for no key update),
    saved_customers as (${buildUpsert(customers, 'user_id, id', '$3')}),
    saved_transactions as (${buildUpsert(transactions, 'user_id, id', '$4')}),
    saved_voice_notes as (${buildUpsert(voiceNotes, 'user_id, id', '$5')}),
    saved_profile as (${buildUpsert(businessProfiles, 'user_id', '$6')})
  update users
  set last_backup_at = $2,
    record_count = record_count
      + (select count(*) from saved_customers where is_inserted)
      + (select count(*) from saved_transactions where is_inserted)
      + (select count(*) from saved_voice_notes where is_inserted)
  where id = $1
  returning id`;

export async function upsertPage(database: Database, userId: string, page: BackupPage, now: Date) {
  const profiles = page.businessProfile ? [page.businessProfile] : [];
  const lists = [page.customers, page.transactions, page.voiceNotes, profiles];
  // Through pg, because Drizzle cannot prepare a raw statement.
  const { rows } = await database.$client.query({
    name: 'save_backup_page',
    text: SAVE_PAGE_STATEMENT,
    values: [userId, now, ...lists.map((list) => JSON.stringify(list ?? []))],
  });
  requireUserRow(rows);
}

/** Returns those of `ids` that the account does not hold yet. */
export async function findUnstoredIds(
  executor: Executor,
  userId: string,
  collection: Collection,
  ids: string[],
): Promise<string[]> {
  const table = recordTables[collection];
  const storedRows = await executor
    .select({ id: table.id })
    .from(table)
    .where(and(eq(table.userId, userId), inArray(table.id, ids)));
  const storedIds = new Set(storedRows.map(({ id }) => id));
  return ids.filter((id) => !storedIds.has(id.toLowerCase()));
}
