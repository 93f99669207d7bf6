import sql, { type Sql } from 'sql-template-tag';

import type { TransactionCursor } from '../domain/listing';

// Ledger order: occurredAt, a credit sale before a payment on a tie, then createdAt, then id.

export const OLDEST_FIRST = sql`occurredAt, tieRank, createdAt, id`;
export const NEWEST_FIRST = sql`occurredAt DESC, tieRank DESC, createdAt DESC, id DESC`;

/** Builds the keyset condition for the rows before `cursor`, or for all rows without one. */
export function buildOlderCondition(cursor: TransactionCursor | null): Sql {
  if (cursor === null) return sql`TRUE`;
  const { occurredAt, tieRank, createdAt, id } = cursor;
  return sql`(${OLDEST_FIRST}) < (${occurredAt}, ${tieRank}, ${createdAt}, ${id})`;
}
