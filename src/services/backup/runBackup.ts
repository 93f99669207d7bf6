import { z } from 'zod';

import { canUpload } from './backupStatus';
import { createPageRequester } from './pageRequests';
import { openPendingPageReader, type PendingPage, type PendingPageReader } from './pendingPages';
import { uploadAudio } from './uploadAudio';
import { compressPage } from '../../api/compressPage';
import { hasErrorCode } from '../../api/errors';
import { selectLedgerOwner, setLastBackupAt } from '../../database/backup/ledgerOwner';
import { clearPendingMarks } from '../../database/backup/pendingRows';
import { expireReplacedRows } from '../../database/backup/replace';
import { selectWaitingAudio } from '../../database/voiceAudio';
import { findRejectedIds, instantSchema, type StoredRow } from '../../domain/backup/pages';
import { reloadLedgerState, type AccountContext } from '../account/context';
import { assertOnline, callWithSession } from '../account/session';

const acknowledgementSchema = z.object({ ok: z.literal(true), serverTime: instantSchema });

interface BackupRun {
  reader: PendingPageReader;
  hasSentPage: boolean;
  rejectedIds: StoredRow['id'][];
}

/**
 * Uploads until no row is pending, rows saved meanwhile included, then the voice files. It holds the
 * mutex for one page or file at a time, so a sign-out or a restore never waits for a long backup.
 */
export async function runBackup(context: AccountContext): Promise<void> {
  const { backupMutex, backupStore, database } = context;
  assertOnline(context);
  if (backupStore.getState().uploadedCount !== null) return;
  backupStore.setState({ uploadedCount: 0, lastError: null });

  const reader = openPendingPageReader(database);
  const run: BackupRun = { reader, hasSentPage: false, rejectedIds: [] };
  const requestPage = createPageRequester();
  try {
    let hasMore = true;
    while (hasMore) {
      hasMore = await requestPage((pageSize) =>
        backupMutex.runExclusive(() => uploadNextPage(context, run, pageSize)),
      );
    }
  } catch (error) {
    backupStore.setState({ lastError: error });
    throw error;
  } finally {
    reader.close();
    await reloadLedgerState(context);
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

  const page = await run.reader.readNextPage(pageSize, run.rejectedIds);
  if (page === null) {
    if (run.hasSentPage || owner.lastBackupAt === null) return uploadNextAudio(context, run);
    // An empty page confirms that the account and its backup still exist.
    await uploadPage(context, null);
    run.hasSentPage = true;
    return true;
  }

  // The phone compresses the next page while this one is on the network.
  run.reader.prefetchPage(pageSize, [...run.rejectedIds, ...page.rows.map((row) => row.id)]);
  try {
    await uploadPage(context, page);
    reportProgress(context, page.rows.length);
  } catch (error) {
    // This page's rows are still pending, and the next page may refer to them.
    run.reader.discardPrefetchedPage();
    if (!hasErrorCode(error, 'invalid_records', 'record_quota_exceeded')) throw error;
    const rejectedIds = findRejectedIds(page.table.collection, page.rows, error.rejectedIds);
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
  if (outcome === 'uploaded') reportProgress(context, 1);
  if (outcome === 'rejected') run.rejectedIds.push(audio.id);
  return true;
}

async function uploadPage(context: AccountContext, page: PendingPage | null) {
  const body = page?.body ?? compressPage({});
  const response = await callWithSession(context, (api, token) => api.uploadRecords(token, body));
  const { serverTime } = acknowledgementSchema.parse(response);

  await context.database.writeSilently(async (connection) => {
    if (page !== null) await clearPendingMarks(connection, page);
    await setLastBackupAt(connection, serverTime);
    await expireReplacedRows(connection, serverTime);
  });
}

/** Subtracts from `pendingCount`, because counting again would scan every pending row per page. */
function reportProgress({ backupStore }: AccountContext, count: number) {
  backupStore.setState(({ ledger, uploadedCount }) => ({
    uploadedCount: (uploadedCount ?? 0) + count,
    ledger: { ...ledger, pendingCount: Math.max(ledger.pendingCount - count, 0) },
  }));
}
