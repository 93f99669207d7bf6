import sql from 'sql-template-tag';

import { buildRowCount, deleteAllRows } from './allRows';
import { markAllPending } from './pendingRows';
import { clearStaging } from './staging';
import type { SqlConnection } from '../../device/sqlConnection';
import { selectSingleRow } from '../selectSingleRow';
import { IS_AUDIO_WAITING } from '../voiceAudio';

export interface LedgerOwner {
  /** The account that holds this ledger's backup. */
  ownerId: string | null;
  lastBackupAt: number | null;
  isOfferOpen: 0 | 1;
  isNewInstall: 0 | 1;
}

export interface LedgerState extends LedgerOwner {
  /** Records, edits and recordings that exist only on this phone. */
  pendingCount: number;
  /** Rows that undoing a replace would merge back. */
  replacedCount: number;
}

const OWNER_COLUMNS = sql`userId AS ownerId, lastBackupAt, isOfferOpen, isNewInstall`;

/** Without an account every row is pending, and counting whole tables is far faster. */
const PENDING_COUNT = sql`iif(
  userId IS NULL,
  ${buildRowCount('live')},
  ${buildRowCount('live', sql`pending = 1`)}
    + (SELECT count(*) FROM voiceNotes WHERE ${IS_AUDIO_WAITING})
)`;

export function selectLedgerOwner(connection: SqlConnection): Promise<LedgerOwner> {
  return selectSingleRow(connection, sql`SELECT ${OWNER_COLUMNS} FROM ledgerOwner`);
}

export function selectLedgerState(connection: SqlConnection): Promise<LedgerState> {
  return selectSingleRow(
    connection,
    sql`
      SELECT ${OWNER_COLUMNS},
        ${PENDING_COUNT} AS pendingCount,
        ${buildRowCount('replaced')} AS replacedCount
      FROM ledgerOwner`,
  );
}

export async function clearNewInstallMark(connection: SqlConnection): Promise<void> {
  await connection.runStatement(sql`UPDATE ledgerOwner SET isNewInstall = 0`);
}

export async function markOfferOpen(connection: SqlConnection): Promise<void> {
  await connection.runStatement(sql`UPDATE ledgerOwner SET isOfferOpen = 1`);
}

/** Closes the restore offer, which lets backups to `userId` start. */
export async function setLedgerOwner(connection: SqlConnection, userId: string): Promise<void> {
  await connection.runStatement(sql`UPDATE ledgerOwner SET userId = ${userId}, isOfferOpen = 0`);
}

export async function setLastBackupAt(connection: SqlConnection, instant: number): Promise<void> {
  await connection.runStatement(sql`UPDATE ledgerOwner SET lastBackupAt = ${instant}`);
}

/** Detaches the ledger from its account: no record or voice file counts as backed up any more. */
export async function resetLedgerOwner(connection: SqlConnection): Promise<void> {
  await markAllPending(connection);
  await connection.executeScript(`
    UPDATE voiceNotes SET remoteKey = NULL;
    UPDATE replaced_voiceNotes SET remoteKey = NULL;
    UPDATE ledgerOwner SET userId = NULL, lastBackupAt = NULL;`);
}

export async function deleteLedger(connection: SqlConnection): Promise<void> {
  await deleteAllRows(connection, 'live');
  await deleteAllRows(connection, 'replaced');
  await clearStaging(connection);
  await connection.runStatement(sql`DELETE FROM botDebts`);
  await resetLedgerOwner(connection);
}
