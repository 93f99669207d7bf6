import { z } from 'zod';

import { instantSchema } from './pages';

export type RestoreMode = 'merge' | 'replace';
export type RestoreSource = 'server' | 'file';

/** What a backup holds, from the server or from a file's header. */
export const backupSummarySchema = z.object({
  transactionCount: z.int().min(0),
  customerCount: z.int().min(0),
  /** Every record that a restore reads, deleted ones included. */
  recordCount: z.int().min(0),
  lastBackupAt: instantSchema,
});

export type BackupSummary = z.output<typeof backupSummarySchema>;
