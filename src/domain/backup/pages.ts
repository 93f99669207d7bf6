import { z } from 'zod';

import { LANGUAGES } from '../languages';
import { MAX_AMOUNT_KOBO } from '../money';
import {
  EXPENSE_CATEGORIES,
  PAYMENT_METHODS,
  TRANSACTION_SOURCES,
  TRANSACTION_TYPES,
} from '../records';
import { foldText } from '../text';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PAYMENT_INSTRUCTIONS_LENGTH,
} from '../validation';
import { MAX_VOICE_DURATION_MS } from '../voiceNotes';

// A page is the unit of an upload, of a download and of a backup file.

const MAX_PHONE_LENGTH = 32;
const PROFILE_ROW_ID = 1;
const INSTANT_FIELDS = new Set(['createdAt', 'updatedAt', 'deletedAt', 'occurredAt']);

export const instantSchema = z.iso.datetime().transform((text) => Date.parse(text));

const storedPhoneSchema = z.string().max(MAX_PHONE_LENGTH).nullish();

const recordSchema = z.object({
  id: z.guid(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  deletedAt: instantSchema.nullish(),
});

/** The backed-up fields of each table. Fields with few values are adjacent, which helps gzip. */
export const RECORD_SCHEMAS = {
  customers: recordSchema.extend({
    name: z.string().min(1).max(MAX_NAME_LENGTH),
    phone: storedPhoneSchema,
    dueDate: z.iso.date().nullish(),
    language: z.enum(LANGUAGES).nullish().catch(null),
  }),
  transactions: recordSchema.extend({
    occurredAt: instantSchema,
    type: z.enum(TRANSACTION_TYPES),
    source: z.enum(TRANSACTION_SOURCES),
    paymentMethod: z.enum(PAYMENT_METHODS).nullish(),
    // A newer version of the app may have added categories.
    category: z.enum(EXPENSE_CATEGORIES).nullish().catch('other'),
    voiceNoteId: z.guid().nullish(),
    customerId: z.guid().nullish(),
    quantity: z.number().positive().nullish(),
    description: z.string().max(MAX_DESCRIPTION_LENGTH),
    amount: z.int().min(1).max(MAX_AMOUNT_KOBO),
  }),
  voiceNotes: recordSchema.extend({ durationMs: z.int().min(0).max(MAX_VOICE_DURATION_MS) }),
  businessProfile: z.object({
    name: z.string().max(MAX_NAME_LENGTH).nullish(),
    phone: storedPhoneSchema,
    paymentInstructions: z.string().max(MAX_PAYMENT_INSTRUCTIONS_LENGTH).nullish(),
    updatedAt: instantSchema,
  }),
};

export type Collection = keyof typeof RECORD_SCHEMAS;

/** A record as SQLite stores it, by column. */
export interface StoredRow {
  id: string | number;
  updatedAt: number;
  [column: string]: string | number | null | undefined;
}

export type DecodedPage = Record<Collection, StoredRow[]>;

/** Validates a received page and converts its records to rows. */
export const pageSchema: z.ZodType<DecodedPage> = z.object({
  customers: RECORD_SCHEMAS.customers
    .transform((row) => ({ ...row, searchKey: foldText(row.name) }))
    .array()
    .default([]),
  transactions: RECORD_SCHEMAS.transactions
    .transform((row) => ({ ...row, searchKey: foldText(row.description) }))
    .array()
    .default([]),
  voiceNotes: RECORD_SCHEMAS.voiceNotes
    .extend({ remoteKey: z.string().nullish() })
    .array()
    .default([]),
  businessProfile: RECORD_SCHEMAS.businessProfile
    .nullable()
    .transform((row) => (row ? [{ ...row, id: PROFILE_ROW_ID }] : []))
    .default([]),
});

export function listFields(collection: Collection): string[] {
  return Object.keys(RECORD_SCHEMAS[collection].shape);
}

/** Converts rows of one table to a page: instants become ISO 8601, and nulls are omitted. */
export function encodePage(collection: Collection, rows: StoredRow[]): object {
  const fields = listFields(collection);
  const records = rows.map((row) => {
    const record: Record<string, string | number> = {};
    for (const field of fields) {
      const value = row[field];
      if (value === null || value === undefined) continue;
      record[field] = INSTANT_FIELDS.has(field) ? new Date(value).toISOString() : value;
    }
    return record;
  });
  return { [collection]: collection === 'businessProfile' ? records[0] : records };
}

/** Returns the ids of the rows that the server's `rejectedIds` names. */
export function findRejectedIds(collection: Collection, rows: StoredRow[], rejectedIds: string[]) {
  return rows
    .map((row) => row.id)
    .filter((id) => rejectedIds.includes(id === PROFILE_ROW_ID ? collection : String(id)));
}

export function countRecords(page: DecodedPage): number {
  return Object.values(page).reduce((count, rows) => count + rows.length, 0);
}
