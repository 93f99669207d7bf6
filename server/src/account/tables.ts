import { sql } from 'drizzle-orm';
import { check, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../database/columns.js';
import { MAX_ACCOUNT_RECORDS } from '../limits.js';

export const RECORD_QUOTA_CONSTRAINT = 'users_record_quota';

export const users = pgTable(
  'users',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    phone: text('phone').unique(),
    googleSubject: text('google_subject').unique(),
    /** Customers, transactions and voice notes, deleted ones included. */
    recordCount: integer('record_count').notNull().default(0),
    lastBackupAt: createInstantColumn('last_backup_at'),
    createdAt: createInstantColumn('created_at').notNull().defaultNow(),
  },
  (table) => [
    check(
      RECORD_QUOTA_CONSTRAINT,
      sql`${table.recordCount} <= ${MAX_ACCOUNT_RECORDS}`.inlineParams(),
    ),
  ],
);

/** The owner of a row that is deleted with the account. */
export function createUserIdColumn() {
  return uuid('user_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}
