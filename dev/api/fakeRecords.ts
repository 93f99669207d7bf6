import type { Schemas } from '../../src/api/api';
import { ApiError } from '../../src/api/errors';
import { RECORD_SCHEMAS } from '../../src/domain/backup/pages';

const COLLECTIONS = ['transactions', 'voiceNotes', 'customers'] as const;

export function createEmptyBackup() {
  return {
    transactions: new Map<string, Schemas['Transaction']>(),
    voiceNotes: new Map<string, Schemas['VoiceNote']>(),
    customers: new Map<string, Schemas['Customer']>(),
    businessProfile: null as Schemas['BusinessProfile'] | null,
    /** By voice note id, which also serves as the `remoteKey`. */
    voiceFiles: new Map<string, Uint8Array>(),
    lastBackupAt: null as string | null,
  };
}

export type FakeBackup = ReturnType<typeof createEmptyBackup>;

function pickNewer<Item extends { updatedAt: string }>(
  stored: Item | null | undefined,
  item: Item,
) {
  return stored && Date.parse(stored.updatedAt) >= Date.parse(item.updatedAt) ? stored : item;
}

function storeRecords<Item extends { id: string; updatedAt: string }>(
  stored: Map<string, Item>,
  records: Item[] = [],
) {
  for (const record of records) stored.set(record.id, pickNewer(stored.get(record.id), record));
}

function findInvalidIds(page: Schemas['BackupPage']): string[] {
  const ids = COLLECTIONS.flatMap((collection) =>
    (page[collection] ?? [])
      .filter((record) => !RECORD_SCHEMAS[collection].safeParse(record).success)
      .map((record) => record.id),
  );
  const profileResult = RECORD_SCHEMAS.businessProfile.nullish().safeParse(page.businessProfile);
  return profileResult.success ? ids : [...ids, 'businessProfile'];
}

export function storeRecordPage(
  backup: FakeBackup,
  page: Schemas['BackupPage'],
  now: number,
): Schemas['BackupResult'] {
  const rejectedIds = findInvalidIds(page);
  if (rejectedIds.length > 0) {
    throw new ApiError('invalid_records', 'the page has invalid records', { rejectedIds });
  }

  storeRecords(backup.transactions, page.transactions);
  storeRecords(backup.voiceNotes, page.voiceNotes);
  storeRecords(backup.customers, page.customers);
  if (page.businessProfile) {
    backup.businessProfile = pickNewer(backup.businessProfile, page.businessProfile);
  }
  backup.lastBackupAt = new Date(now).toISOString();
  return { ok: true, serverTime: backup.lastBackupAt };
}

/** Pages by collection, then id. A cursor is the sort key of the last record sent. */
export function readRecordPage(
  backup: FakeBackup,
  { cursor = '', limit }: { cursor?: string; limit: number },
): Schemas['RestorePage'] {
  const remainingKeys = COLLECTIONS.flatMap((collection, index) =>
    [...backup[collection].keys()].map((id) => `${index}:${id}`),
  )
    .filter((key) => key > cursor)
    .sort();
  const pageKeys = remainingKeys.slice(0, limit);
  const listRecords = <Item>(stored: Map<string, Item>) =>
    pageKeys.flatMap((key) => stored.get(key.slice(key.indexOf(':') + 1)) ?? []);

  return {
    transactions: listRecords(backup.transactions),
    voiceNotes: listRecords(backup.voiceNotes).map((note) => ({
      ...note,
      remoteKey: backup.voiceFiles.has(note.id) ? note.id : null,
    })),
    customers: listRecords(backup.customers),
    businessProfile: backup.businessProfile,
    nextCursor: remainingKeys.length > limit ? (pageKeys.at(-1) ?? null) : null,
  };
}

export function summarizeRecords(backup: FakeBackup): Schemas['BackupSummary'] {
  const countUndeleted = (stored: Map<string, { deletedAt?: string | null }>) =>
    [...stored.values()].filter((record) => !record.deletedAt).length;
  return {
    transactionCount: countUndeleted(backup.transactions),
    customerCount: countUndeleted(backup.customers),
    recordCount: COLLECTIONS.reduce((count, collection) => count + backup[collection].size, 0),
    lastBackupAt: backup.lastBackupAt,
  };
}
