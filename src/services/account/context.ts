import { Mutex } from 'async-mutex';

import { clearNewInstallMark, selectLedgerState } from '../../database/backup/ledgerOwner';
import type { Database } from '../../database/database';
import type { AppDependencies, KeyValueStorage } from '../../device/dependencies';
import { createBackupStore, type BackupStore } from '../../stores/backupStore';
import {
  loadSessionStore,
  SECURE_STORAGE_KEYS,
  type SessionStore,
} from '../../stores/sessionStore';
import type { LedgerContext } from '../ledger/context';

export interface AccountState {
  sessionStore: SessionStore;
  backupStore: BackupStore;
  /** Held by each page of a backup, and throughout a restore, sign-in, sign-out or removal. */
  backupMutex: Mutex;
  /** Held while the stored session changes, a token refresh included. */
  sessionMutex: Mutex;
}

export interface AccountContext
  extends
    AccountState,
    LedgerContext,
    Pick<AppDependencies, 'api' | 'network' | 'secureStorage' | 'voiceFiles'> {
  notifications: Pick<AppDependencies['notifications'], 'cancelAll'>;
  sharing: Pick<AppDependencies['sharing'], 'shareFile' | 'deleteSharedFiles'>;
}

export async function loadAccountState(
  database: Database,
  secureStorage: KeyValueStorage,
): Promise<AccountState> {
  const ledger = await database.read(selectLedgerState);
  if (ledger.isNewInstall) {
    // The iOS keychain outlives an uninstall. A keychain failure must not keep the ledger closed.
    const keys = Object.values(SECURE_STORAGE_KEYS);
    await Promise.allSettled(keys.map((key) => secureStorage.removeItem(key)));
    await database.writeSilently(clearNewInstallMark);
  }

  const backupStore = createBackupStore(ledger);
  database.subscribe(() => void reloadLedgerState({ database, backupStore }));
  return {
    backupStore,
    sessionStore: await loadSessionStore(secureStorage),
    backupMutex: new Mutex(),
    sessionMutex: new Mutex(),
  };
}

/** Runs `operation` while no other backup or account operation does, then updates the status. */
export function runExclusively<Result>(
  context: AccountContext,
  operation: () => Promise<Result>,
): Promise<Result> {
  return context.backupMutex.runExclusive(() =>
    operation().finally(() => reloadLedgerState(context)),
  );
}

/** Never rejects: a failure goes into the status. */
export function reloadLedgerState(context: Pick<AccountContext, 'database' | 'backupStore'>) {
  return context.database.read(selectLedgerState).then(
    (ledger) => context.backupStore.setState({ ledger }),
    (lastError: unknown) => context.backupStore.setState({ lastError }),
  );
}
