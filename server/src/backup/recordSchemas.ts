import { z } from 'zod';
import { LANGUAGES } from '../languages.js';
import {
  MAX_AMOUNT_KOBO,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PAYMENT_INSTRUCTIONS_LENGTH,
  MAX_VOICE_DURATION_MS,
} from '../limits.js';

/**
 * PostgreSQL stores neither U+0000 nor a lone surrogate. A text field that truncates an emoji
 * produces the latter, so it becomes U+FFFD and the record is kept.
 */
function createTextSchema(maxLength: number) {
  return z
    .string()
    .max(maxLength)
    .refine((text) => !text.includes('\0'), 'must not contain U+0000')
    .overwrite((text) => text.toWellFormed());
}

/** ISO 8601 has a year 0000 and PostgreSQL does not. */
const storableYearCheck = z.refine<string>(
  (date) => !date.startsWith('0000'),
  'year must be 0001 or later',
);

/** Truncated to milliseconds, since PostgreSQL would round. */
const instantSchema = z.iso
  .datetime()
  .check(storableYearCheck)
  .overwrite((instant) => instant.replace(/(\.\d{3})\d+/, '$1'));

const phoneSchema = createTextSchema(32).nullish();

const commonFields = {
  id: z.guid(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  deletedAt: instantSchema.nullish(),
};

export const customerSchema = z
  .strictObject({
    ...commonFields,
    name: createTextSchema(MAX_NAME_LENGTH).min(1),
    phone: phoneSchema,
    dueDate: z.iso.date().check(storableYearCheck).nullish(),
    language: z.enum(LANGUAGES).nullish(),
  })
  .meta({ id: 'Customer' });

export const transactionSchema = z
  .strictObject({
    ...commonFields,
    type: z.enum(['sale', 'expense', 'credit_sale', 'payment', 'write_off']),
    amount: z.int().min(1).max(MAX_AMOUNT_KOBO).describe('Kobo.'),
    description: createTextSchema(MAX_DESCRIPTION_LENGTH),
    category: createTextSchema(40).nullish(),
    customerId: z.guid().nullish(),
    occurredAt: instantSchema,
    voiceNoteId: z.guid().nullish(),
    source: z.enum(['manual', 'note', 'bot', 'opening_balance']),
    quantity: z.number().positive().nullish(),
    paymentMethod: z.enum(['cash', 'transfer', 'pos']).nullish(),
  })
  .meta({ id: 'Transaction' });

export const voiceNoteSchema = z
  .strictObject({
    ...commonFields,
    durationMs: z.int().min(0).max(MAX_VOICE_DURATION_MS),
    remoteKey: createTextSchema(200)
      .nullish()
      .describe('Set by `PUT /media/{voiceNoteId}` alone; ignored in an upload.'),
  })
  .meta({ id: 'VoiceNote' });

export const businessProfileSchema = z
  .strictObject({
    name: createTextSchema(MAX_NAME_LENGTH).nullish(),
    phone: phoneSchema,
    paymentInstructions: createTextSchema(MAX_PAYMENT_INSTRUCTIONS_LENGTH).nullish(),
    updatedAt: instantSchema,
  })
  .meta({ id: 'BusinessProfile' });

export type Customer = z.infer<typeof customerSchema>;
export type Transaction = z.infer<typeof transactionSchema>;
export type VoiceNote = z.infer<typeof voiceNoteSchema>;
export type BusinessProfile = z.infer<typeof businessProfileSchema>;
