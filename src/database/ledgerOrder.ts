import sql, { type Sql } from 'sql-template-tag';

import type { TransactionCursor } from '../domain/listing';

// Ledger order: occurredAt, a credit sale before a payment on a tie, then createdAt, then id.

export const OLDEST_FIRST = sql`occurredAt, tieRank, createdAt, id`;
export const NEWEST_FIRST = sql`occurredAt DESC, tieRank DESC, createdAt DESC, id DESC`;

/** Builds the keyset condition for the rows before `cursor`, or for all rows without one. */
export function buildOlderCondition(cursor: TransactionCursor | null): Sql {
  return cursor === null ? sql`TRUE` : sql`(${OLDEST_FIRST}) < ${buildSortKey(cursor)}`;
}

/** Builds the keyset condition for the rows after `cursor`, or for all rows without one. */
export function buildNewerCondition(cursor: TransactionCursor | null): Sql {
  return cursor === null ? sql`TRUE` : sql`(${OLDEST_FIRST}) > ${buildSortKey(cursor)}`;
}

function buildSortKey({ occurredAt, tieRank, createdAt, id }: TransactionCursor): Sql {
  return sql`(${occurredAt}, ${tieRank}, ${createdAt}, ${id})`;
}
