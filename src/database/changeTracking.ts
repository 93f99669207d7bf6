import sql, { type Sql } from 'sql-template-tag';

/**
 * The assignments that every UPDATE of a backed-up row carries. `updatedAt` rises even when the
 * clock has gone back, so the new version always wins over the previous one.
 */
export function markChanged(now: number): Sql {
  return sql`updatedAt = max(${now}, updatedAt + 1), pending = 1`;
}
