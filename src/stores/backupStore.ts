import { createStore, type StoreApi } from 'zustand';

import type { LedgerState } from '../database/backup/ledgerOwner';

export interface BackupState {
  /** A copy of the database's state, read again after every write. */
  ledger: LedgerState;
  /** Rows that the running backup has uploaded. Null while none runs. */
  uploadedCount: number | null;
  /** Rows that the server refused in the last backup. They stay pending. */
  rejectedCount: number;
  /** Voice notes whose audio the server has refused. Automatic backups do not send it again. */
  rejectedAudioIds: string[];
  /** Why the last backup failed, or null. */
  lastError: unknown;
  /** True from the request for a restore offer until it is declined or its restore ends. */
  isOfferRunning: boolean;
  /** The running restore. `cancel` is null once its transaction has begun. */
  restore: { readCount: number; totalCount: number; cancel: (() => void) | null } | null;
}

export type BackupStore = StoreApi<BackupState>;

export function createBackupStore(ledger: LedgerState): BackupStore {
  return createStore<BackupState>(() => ({
    ledger,
    uploadedCount: null,
    rejectedCount: 0,
    rejectedAudioIds: [],
    lastError: null,
    isOfferRunning: false,
    restore: null,
  }));
}
