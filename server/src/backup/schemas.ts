import { z } from 'zod';
import { MAX_PAGE_RECORDS } from '../limits.js';
import {
  businessProfileSchema,
  customerSchema,
  transactionSchema,
  voiceNoteSchema,
} from './recordSchemas.js';

/** In restore order. Customers upload first and restore last, so every reference resolves. */
export const COLLECTIONS = ['transactions', 'voiceNotes', 'customers'] as const;
export type Collection = (typeof COLLECTIONS)[number];

const pageFields = {
  customers: z.array(customerSchema),
  transactions: z.array(transactionSchema),
  voiceNotes: z.array(voiceNoteSchema),
  businessProfile: z.union([businessProfileSchema, z.null()]),
};

export const backupPageSchema = z.strictObject(pageFields).partial().meta({ id: 'BackupPage' });

export const backupResultSchema = z
  .object({ ok: z.literal(true), serverTime: z.iso.datetime() })
  .meta({ id: 'BackupResult' });

export const restoreQuerySchema = z.strictObject({
  cursor: z.string().optional().describe('The `nextCursor` of the previous page.'),
  limit: z.preprocess(
    (limit) => (limit ? Number(limit) : undefined),
    z.int().min(1).max(MAX_PAGE_RECORDS).default(MAX_PAGE_RECORDS),
  ),
});

export const restorePageSchema = z
  .object({ ...pageFields, nextCursor: z.string().nullable().describe('Null on the last page.') })
  .meta({ id: 'RestorePage' });

export const backupSummarySchema = z
  .object({
    transactionCount: z.int().describe('Transactions that are not deleted.'),
    customerCount: z.int().describe('Customers that are not deleted.'),
    recordCount: z
      .int()
      .describe(
        'Customers, transactions and voice notes that a restore downloads, deleted ones included.',
      ),
    lastBackupAt: z.iso.datetime().nullable(),
  })
  .meta({ id: 'BackupSummary' });

export type BackupPage = z.infer<typeof backupPageSchema>;
export type BackupResult = z.infer<typeof backupResultSchema>;
export type RestoreQuery = z.infer<typeof restoreQuerySchema>;
export type RestorePage = z.infer<typeof restorePageSchema>;
export type BackupSummary = z.infer<typeof backupSummarySchema>;
