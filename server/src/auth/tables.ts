import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createUserIdColumn } from '../account/tables.js';
import { createInstantColumn } from '../database/columns.js';

export const sessions = pgTable(
  'sessions',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: createUserIdColumn(),
    refreshTokenHash: text('refresh_token_hash').notNull().unique(),
    previousRefreshTokenHash: text('previous_refresh_token_hash').unique(),
    expiresAt: createInstantColumn('expires_at').notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** One row per number: its current code and the counters that limit sending. */
export const phoneCodes = pgTable('phone_codes', {
  phone: text('phone').primaryKey(),
  /** Null once the code is used. */
  codeHash: text('code_hash'),
  expiresAt: createInstantColumn('expires_at').notNull(),
  attemptCount: integer('attempt_count').notNull(),
  resendAt: createInstantColumn('resend_at').notNull(),
  dailySendCount: integer('daily_send_count').notNull(),
  dailyWindowEndsAt: createInstantColumn('daily_window_ends_at').notNull(),
});
