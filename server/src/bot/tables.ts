import { bigint, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../database/columns.js';
import type { Language } from '../languages.js';

export const botSenders = pgTable('bot_senders', {
  /** WhatsApp's user id, or the phone number where a message carries none. */
  id: text('id').primaryKey(),
  language: text('language').$type<Language>().notNull(),
  linkCodeHash: text('link_code_hash').unique(),
  linkCodeExpiresAt: createInstantColumn('link_code_expires_at'),
  tokenHash: text('token_hash').unique(),
});

/** Pending debts. An acknowledged or undone debt is deleted. */
export const botDebts = pgTable(
  'bot_debts',
  {
    senderId: text('sender_id')
      .notNull()
      .references(() => botSenders.id, { onDelete: 'cascade' }),
    externalId: text('external_id').notNull(),
    /** Orders debts sent within one second, the resolution of WhatsApp's timestamps. */
    sequenceNumber: bigint('sequence_number', { mode: 'number' }).generatedAlwaysAsIdentity(),
    customerName: text('customer_name').notNull(),
    phone: text('phone'),
    amount: bigint('amount', { mode: 'number' }).notNull(),
    note: text('note').notNull(),
    createdAt: createInstantColumn('created_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.senderId, table.externalId] })],
);

/** The ids of handled messages, which make a duplicate delivery a no-op. */
export const botMessages = pgTable('bot_messages', {
  id: text('id').primaryKey(),
  expiresAt: createInstantColumn('expires_at').notNull(),
});
