import { z } from 'zod';

import { canUpload } from './backupStatus';
import { createPageRequester } from './pageRequests';
import { uploadAudio } from './uploadAudio';
import { hasErrorCode } from '../../api/errors';
import { selectLedgerOwner, setLastBackupAt } from '../../database/backup/ledgerOwner';
import {
  clearPendingMarks,
  selectPendingBatch,
  type RowBatch,
} from '../../database/backup/pendingRows';
import { expireReplacedRows } from '../../database/backup/replace';
import { selectWaitingAudio } from '../../database/voiceAudio';
import {
  encodePage,
  findRejectedIds,
  instantSchema,
  type StoredRow,
} from '../../domain/backup/pages';
import { runExclusively, type AccountContext } from '../account/context';
import { assertOnline, callWithSession } from '../account/session';

const acknowledgementSchema = z.object({ ok: z.literal(true), serverTime: instantSchema });

interface BackupRun {
  hasSentPage: boolean;
  uploadedCount: number;
  rejectedIds: StoredRow['id'][];
}

/**
 * Uploads until no row is pending, rows saved meanwhile included, then the voice files. It holds the
 * mutex for one page or file at a time, so a sign-out or a restore never waits for a long backup.
 */
export async function runBackup(context: AccountContext): Promise<void> {
  const { backupStore } = context;
  assertOnline(context);
  if (backupStore.getState().uploadedCount !== null) return;

  const run: BackupRun = { hasSentPage: false, uploadedCount: 0, rejectedIds: [] };
  const requestPage = createPageRequester();
  try {
    let hasMore = true;
    while (hasMore) {
      backupStore.setState({ uploadedCount: run.uploadedCount, lastError: null });
      hasMore = await requestPage((pageSize) =>
        runExclusively(context, () => uploadNextPage(context, run, pageSize)),
      );
    }
  } catch (error) {
    backupStore.setState({ lastError: error });
    throw error;
  } finally {
    backupStore.setState({ uploadedCount: null, rejectedCount: run.rejectedIds.length });
  }
}

/** Returns whether more rows or files may be pending. */
async function uploadNextPage(context: AccountContext, run: BackupRun, pageSize: number) {
  const { backupStore, database, sessionStore } = context;
  // An upload would change the counts that the offer shows.
  if (backupStore.getState().isOfferRunning) return false;
  const owner = await database.read(selectLedgerOwner);
  if (!canUpload(sessionStore.getState().session, owner)) return false;

  const batch = await database.read((connection) =>
    selectPendingBatch(connection, pageSize, run.rejectedIds),
  );
  if (batch === null) {
    // An empty page confirms that the account and its backup still exist.
    if (!run.hasSentPage && owner.lastBackupAt !== null) await uploadBatch(context, null);
    run.hasSentPage = true;
    return uploadNextAudio(context, run);
  }

  try {
    await uploadBatch(context, batch);
    run.uploadedCount += batch.rows.length;
  } catch (error) {
    if (!hasErrorCode(error, 'invalid_records', 'record_quota_exceeded')) throw error;
    const rejectedIds = findRejectedIds(batch.table.collection, batch.rows, error.rejectedIds);
    if (rejectedIds.length === 0) throw error;
    run.rejectedIds.push(...rejectedIds);
  }
  run.hasSentPage = true;
  return true;
}

/** Returns whether more files may be waiting. */
async function uploadNextAudio(context: AccountContext, run: BackupRun) {
  const audio = await context.database.read((connection) =>
    selectWaitingAudio(connection, run.rejectedIds),
  );
  if (audio === null) return false;
  const outcome = await uploadAudio(context, audio);
  if (outcome === 'uploaded') run.uploadedCount++;
  if (outcome === 'rejected') run.rejectedIds.push(audio.id);
  return true;
}

async function uploadBatch(context: AccountContext, batch: RowBatch | null) {
  const page = batch === null ? {} : encodePage(batch.table.collection, batch.rows);
  const response = await callWithSession(context, (api, token) => api.uploadRecords(token, page));
  const { serverTime } = acknowledgementSchema.parse(response);

  await context.database.writeSilently(async (connection) => {
    if (batch !== null) await clearPendingMarks(connection, batch);
    await setLastBackupAt(connection, serverTime);
    await expireReplacedRows(connection, serverTime);
  });
}
