import { boolean, integer, pgTable, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from '../account/tables.js';
import { createInstantColumn } from '../database/columns.js';

/** A row is written before its file and deleted after it, so no stored file is ever untracked. */
export const voiceFiles = pgTable(
  'voice_files',
  {
    remoteKey: uuid('remote_key').primaryKey().defaultRandom(),
    /** Null marks a file that awaits the purge: its account or its voice note is deleted. */
    userId: uuid('user_id').references(() => users.id, { onDelete: 'set null' }),
    voiceNoteId: uuid('voice_note_id').notNull(),
    sizeBytes: integer('size_bytes').notNull(),
    isStored: boolean('is_stored').notNull().default(false),
    uploadedAt: createInstantColumn('uploaded_at').notNull(),
  },
  (table) => [unique().on(table.userId, table.voiceNoteId)],
);
