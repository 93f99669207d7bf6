import { selectRecordCounts } from '../../database/backup/allRows';
import {
  resetLedgerOwner,
  selectLedgerOwner,
  selectLedgerState,
  setLedgerOwner,
} from '../../database/backup/ledgerOwner';
import { hasRemoteOnlyAudio } from '../../database/voiceAudio';
import { backupSummarySchema, type BackupSummary } from '../../domain/backup/restore';
import { runExclusively, type AccountContext } from '../account/context';
import { callWithSession, requireSession } from '../account/session';

/** What the phone holds, as a restore offer or a removal describes it. */
export interface LocalSummary {
  transactionCount: number;
  pendingCount: number;
  isEmpty: boolean;
  /** Whether the ledger belongs to an account other than the signed-in one. */
  hasOtherOwner: boolean;
  /** Whether some voice note's audio is only in the owner's backup. */
  hasRemoteOnlyAudio: boolean;
}

export function readLocalSummary({
  database,
  sessionStore,
}: AccountContext): Promise<LocalSummary> {
  return database.read(async (connection) => {
    const { transactionCount, recordCount } = await selectRecordCounts(connection);
    const { ownerId, pendingCount, replacedCount } = await selectLedgerState(connection);
    return {
      transactionCount,
      pendingCount,
      isEmpty: recordCount + replacedCount === 0,
      hasOtherOwner: ownerId !== null && ownerId !== sessionStore.getState().session?.userId,
      hasRemoteOnlyAudio: await hasRemoteOnlyAudio(connection),
    };
  });
}

/** Returns null when the account has no backup. */
export async function fetchBackupSummary(context: AccountContext): Promise<BackupSummary | null> {
  const summary = await callWithSession(context, (api, token) => api.getBackupSummary(token));
  return summary.lastBackupAt === null ? null : backupSummarySchema.parse(summary);
}

/** Detaches the ledger from its earlier account, so that the signed-in one receives all of it. */
export function releaseLedger(context: AccountContext): Promise<void> {
  return runExclusively(context, () => context.database.write(resetLedgerOwner));
}

/** Answers the offer without restoring, which lets backups start. */
export function skipRestore(context: AccountContext): Promise<void> {
  return runExclusively(context, async () => {
    const userId = await requireOwnLedger(context);
    await context.database.write((connection) => setLedgerOwner(connection, userId));
  });
}

/** Returns the signed-in user's id. Another account's ledger must first be released or cleared. */
export async function requireOwnLedger(context: AccountContext): Promise<string> {
  const { userId } = requireSession(context);
  const { ownerId } = await context.database.read(selectLedgerOwner);
  if (ownerId !== null && ownerId !== userId) {
    throw new Error(`ownerId must be null or ${userId}, received ${ownerId}`);
  }
  return userId;
}
