import { sql, type Column } from 'drizzle-orm';
import { timestamp } from 'drizzle-orm/pg-core';

export function createInstantColumn(name: string) {
  return timestamp(name, { withTimezone: true, precision: 3 });
}

/**
 * Selects an instant as ISO 8601 text. The driver's conversion goes through `new Date`, which
 * misreads PostgreSQL's output for the years before 100 that a wrong phone clock can produce.
 */
export function selectIsoInstant<T extends Column>(column: T) {
  return sql<
    T['_']['notNull'] extends true ? string : string | null
  >`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
