import {
  bigint,
  date,
  doublePrecision,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createUserIdColumn } from '../account/tables.js';
import { createInstantColumn } from '../database/columns.js';
import type { Language } from '../languages.js';
import type { Transaction } from './recordSchemas.js';

// Rows are keyed by user and id, so equal ids in two accounts never collide. There are no
// foreign keys between a user's records, because pages arrive in any order.

function createRecordColumns() {
  return {
    userId: createUserIdColumn(),
    id: uuid('id').notNull(),
    createdAt: createInstantColumn('created_at').notNull(),
    updatedAt: createInstantColumn('updated_at').notNull(),
    deletedAt: createInstantColumn('deleted_at'),
  };
}

export const customers = pgTable(
  'customers',
  {
    ...createRecordColumns(),
    name: text('name').notNull(),
    phone: text('phone'),
    dueDate: date('due_date'),
    language: text('language').$type<Language>(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

export const transactions = pgTable(
  'transactions',
  {
    ...createRecordColumns(),
    occurredAt: createInstantColumn('occurred_at').notNull(),
    amount: bigint('amount', { mode: 'number' }).notNull(),
    quantity: doublePrecision('quantity'),
    customerId: uuid('customer_id'),
    voiceNoteId: uuid('voice_note_id'),
    type: text('type').$type<Transaction['type']>().notNull(),
    source: text('source').$type<Transaction['source']>().notNull(),
    paymentMethod: text('payment_method').$type<Transaction['paymentMethod']>(),
    category: text('category'),
    description: text('description').notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

/** `remoteKey` is a column of `voice_files`, so a backup page can neither erase nor forge it. */
export const voiceNotes = pgTable(
  'voice_notes',
  { ...createRecordColumns(), durationMs: integer('duration_ms').notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

export const businessProfiles = pgTable('business_profiles', {
  userId: createUserIdColumn().primaryKey(),
  name: text('name'),
  phone: text('phone'),
  paymentInstructions: text('payment_instructions'),
  updatedAt: createInstantColumn('updated_at').notNull(),
});

export const recordTables = { customers, transactions, voiceNotes };
