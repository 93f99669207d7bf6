import { runExclusively, type AccountContext } from './context';
import { endSession } from './signOut';
import { deleteLedger } from '../../database/backup/ledgerOwner';
import { SECURE_STORAGE_KEYS } from '../../stores/sessionStore';

/**
 * Removes everything that the phone holds of a ledger. The backup on the server stays.
 * `keepsSession` is for a merchant who has just signed in and removes another account's records.
 */
export function clearLocalData(
  context: AccountContext,
  { keepsSession = false } = {},
): Promise<void> {
  return runExclusively(context, async () => {
    if (!keepsSession) await endSession(context);
    await context.secureStorage.removeItem(SECURE_STORAGE_KEYS.botToken);
    await context.notifications.cancelAll();
    context.sharing.deleteSharedFiles();
    await context.voiceFiles.deleteAllExcept([]);
    // Last, so that after any failure the records are still there and the merchant tries again.
    await context.database.write(deleteLedger);
  });
}
