import type { LedgerOwner } from '../../database/backup/ledgerOwner';
import type { BackupState } from '../../stores/backupStore';
import type { Session } from '../../stores/sessionStore';

export type BackupStatus =
  | 'restoring'
  | 'signedOut'
  | 'setupPending'
  | 'running'
  | 'offline'
  | 'failed'
  | 'rejected'
  | 'waiting'
  | 'backedUp';

/** Rows go only to the account that owns them, and only once the restore offer is answered. */
export function canUpload(session: Session | null, owner: LedgerOwner): boolean {
  return session !== null && owner.ownerId === session.userId && !owner.isOfferOpen;
}

export function getBackupStatus(
  state: BackupState,
  session: Session | null,
  isOffline: boolean,
): BackupStatus {
  if (state.restore !== null) return 'restoring';
  if (session === null) return 'signedOut';
  if (!canUpload(session, state.ledger)) return 'setupPending';
  if (state.uploadedCount !== null) return 'running';
  if (state.ledger.pendingCount === 0) return 'backedUp';
  if (isOffline) return 'offline';
  if (state.lastError !== null) return 'failed';
  return state.rejectedCount > 0 ? 'rejected' : 'waiting';
}
