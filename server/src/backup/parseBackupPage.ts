import { z } from 'zod';
import { ApiError } from '../errors.js';
import { MAX_PAGE_RECORDS } from '../limits.js';
import { describeIssues, parseInput } from '../validation.js';
import { backupPageSchema, COLLECTIONS, type BackupPage } from './schemas.js';

const unvalidatedListSchema = z.array(z.unknown()).default([]);
const envelopeSchema = z.strictObject({
  customers: unvalidatedListSchema,
  transactions: unvalidatedListSchema,
  voiceNotes: unvalidatedListSchema,
  businessProfile: z.unknown().optional(),
});
const identifiedRecordSchema = z.object({ id: z.string() });

function findRejectedId(
  envelope: z.infer<typeof envelopeSchema>,
  [field, index]: PropertyKey[],
): string | null {
  const collection = COLLECTIONS.find((name) => name === field);
  if (!collection) return 'businessProfile';
  return identifiedRecordSchema.safeParse(envelope[collection][Number(index)]).data?.id ?? null;
}

/** Counts the records before validating them, so that an oversized page costs no validation. */
export function parseBackupPage(body: unknown): BackupPage {
  const envelope = parseInput(envelopeSchema, body);
  const recordCount = COLLECTIONS.reduce((count, name) => count + envelope[name].length, 0);
  if (recordCount > MAX_PAGE_RECORDS) {
    throw new ApiError(
      'too_many_records',
      `A page is limited to ${MAX_PAGE_RECORDS} records, received ${recordCount}`,
    );
  }

  const result = backupPageSchema.safeParse(envelope);
  if (result.success) return result.data;

  const { issues } = result.error;
  const rejectedIds = new Set(issues.flatMap(({ path }) => findRejectedId(envelope, path) ?? []));
  throw new ApiError('invalid_records', describeIssues(issues), { rejectedIds: [...rejectedIds] });
}
