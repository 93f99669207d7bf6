import { RECORD_QUOTA_CONSTRAINT } from '../account/tables.js';
import type { Database } from '../database/connection.js';
import { getPostgresError } from '../database/errors.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../errors.js';
import { MAX_ACCOUNT_RECORDS } from '../limits.js';
import { COLLECTIONS, type BackupPage, type BackupResult } from './schemas.js';
import { findUnstoredIds, upsertPage } from './uploadQueries.js';

async function findNewRecordIds(
  database: Database,
  userId: string,
  page: BackupPage,
): Promise<string[]> {
  const newIds: string[] = [];
  for (const collection of COLLECTIONS) {
    const ids = page[collection]?.map(({ id }) => id) ?? [];
    newIds.push(...(await findUnstoredIds(database, userId, collection, ids)));
  }
  return newIds;
}

export async function saveBackupPage(
  { database, getCurrentTime }: Dependencies,
  userId: string,
  page: BackupPage,
): Promise<BackupResult> {
  const now = getCurrentTime();
  try {
    await upsertPage(database, userId, page, now);
  } catch (error) {
    if (getPostgresError(error)?.constraint !== RECORD_QUOTA_CONSTRAINT) throw error;
    // Naming only the new records lets a full account still back up its edits and deletions.
    throw new ApiError(
      'record_quota_exceeded',
      `An account is limited to ${MAX_ACCOUNT_RECORDS} records`,
      { rejectedIds: await findNewRecordIds(database, userId, page) },
    );
  }
  return { ok: true, serverTime: now.toISOString() };
}
