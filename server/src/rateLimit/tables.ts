import { bigint, integer, pgTable, varchar } from 'drizzle-orm/pg-core';

/** The columns and their order are those that `RateLimiterPostgres` expects. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar('key', { length: 255 }).primaryKey(),
  points: integer('points').notNull().default(0),
  /** Milliseconds since the Unix epoch. */
  expire: bigint('expire', { mode: 'number' }),
});
