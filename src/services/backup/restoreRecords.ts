import { insertMissingCustomers, mergeStagedRows } from '../../database/backup/merge';
import {
  mergeReplacedRows,
  recordReplaceableVersions,
  reinsertReferencedRows,
  removeLocalOnlyRows,
} from '../../database/backup/replace';
import { clearStaging, stagePage } from '../../database/backup/staging';
import { recomputeAllBalances } from '../../database/customerBalances';
import type { SqlConnection } from '../../device/sqlConnection';
import { countRecords, type DecodedPage } from '../../domain/backup/pages';
import type { BackupSummary, RestoreMode, RestoreSource } from '../../domain/backup/restore';
import { runExclusively, type AccountContext } from '../account/context';

export interface RestoreRequest {
  mode: RestoreMode;
  summary: BackupSummary;
  /** The name, in the merchant's language, for a customer whom the backup lacks. */
  unknownCustomerName: string;
}

export type RestoreOutcome = 'restored' | 'cancelled';

interface Backup {
  source: RestoreSource;
  /** Ends early, without an error, once `signal` is aborted. */
  readPages: (signal: AbortSignal) => AsyncIterable<DecodedPage>;
  /** Runs in the transaction that applies the backup. */
  onApplied?: (connection: SqlConnection) => Promise<void>;
}

/** Stages every page, then applies all of them in one transaction. The caller holds the mutex. */
export async function restoreRecords(
  { database, backupStore, getCurrentTime }: AccountContext,
  { source, readPages, onApplied }: Backup,
  { mode, summary, unknownCustomerName }: RestoreRequest,
): Promise<RestoreOutcome> {
  const controller = new AbortController();
  const progress = {
    readCount: 0,
    totalCount: summary.recordCount,
    cancel: () => controller.abort(),
  };
  backupStore.setState({ restore: { ...progress } });

  try {
    await database.writeSilently(async (connection) => {
      await clearStaging(connection);
      if (mode === 'replace') await recordReplaceableVersions(connection);
    });
    for await (const page of readPages(controller.signal)) {
      if (controller.signal.aborted) break;
      await database.writeSilently((connection) => stagePage(connection, page));
      progress.readCount = Math.min(progress.readCount + countRecords(page), progress.totalCount);
      backupStore.setState({ restore: { ...progress } });
    }
    if (controller.signal.aborted) return 'cancelled';

    backupStore.setState({ restore: { ...progress, cancel: null } });
    await database.write(async (connection) => {
      if (mode === 'replace') await removeLocalOnlyRows(connection, source);
      await mergeStagedRows(connection, source);
      await reinsertReferencedRows(connection);
      await insertMissingCustomers(connection, unknownCustomerName);
      await recomputeAllBalances(connection, getCurrentTime());
      await onApplied?.(connection);
    });
    return 'restored';
  } finally {
    // After a failure, this ends the retries of a download that is still running.
    controller.abort();
    // This only frees space, so its failure must not hide the outcome. The next restore repeats it.
    await database.writeSilently(clearStaging).catch(() => undefined);
    backupStore.setState({ restore: null });
  }
}

/** Merges the records and edits that a replace removed back in, as pending. */
export function undoReplace(context: AccountContext, unknownCustomerName: string): Promise<void> {
  return runExclusively(context, () =>
    context.database.write(async (connection) => {
      await mergeReplacedRows(connection);
      await insertMissingCustomers(connection, unknownCustomerName);
      await recomputeAllBalances(connection, context.getCurrentTime());
    }),
  );
}
