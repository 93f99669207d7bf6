import { useTranslation } from 'react-i18next';

import { useAction } from './useAction';
import { useConfirmRemoval } from './useConfirmRemoval';
import { useFeedback } from './useFeedback';
import { useRestoreSheets } from './useRestoreSheets';
import { OtherOwnerSheet, type OtherOwnerChoice } from '../components/backup/OtherOwnerSheet';
import { useOpenSheet } from '../components/ui/SheetProvider';
import { useRuntime } from '../providers/runtime';
import { clearLocalData } from '../services/account/clearLocalData';
import { assertOnline } from '../services/account/session';
import { signOut } from '../services/account/signOut';
import { restoreFromServer } from '../services/backup/restoreFromServer';
import {
  fetchBackupSummary,
  readLocalSummary,
  releaseLedger,
  skipRestore,
} from '../services/backup/restoreOffer';

/** Settles whose ledger this is, then offers the account's backup. Either answer starts backups. */
export function useServerRestore() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { backupStore } = runtime;
  const openSheet = useOpenSheet();
  const confirmRemoval = useConfirmRemoval();
  const offerRestore = useRestoreSheets();
  const { showSuccess, showErrorMessage } = useFeedback();

  /** Returns whether the ledger is free for the signed-in account. */
  async function resolveOwnership(): Promise<boolean> {
    const { hasOtherOwner, hasRemoteOnlyAudio, isEmpty } = await readLocalSummary(runtime);
    if (!hasOtherOwner) return true;

    const choice = isEmpty
      ? 'copy'
      : await openSheet<OtherOwnerChoice>((close) => (
          <OtherOwnerSheet hasRemoteOnlyAudio={hasRemoteOnlyAudio} onClose={close} />
        ));
    if (choice === 'copy') {
      await releaseLedger(runtime);
      return true;
    }
    if (choice === 'remove' && (await confirmRemoval(t('restore.removeOtherMessage')))) {
      await clearLocalData(runtime, { keepsSession: true });
      return true;
    }
    if (choice === 'signOut') await signOut(runtime);
    return false;
  }

  async function offerBackup() {
    const isAfterSignIn = backupStore.getState().ledger.isOfferOpen;
    const summary = await fetchBackupSummary(runtime);
    if (summary === null) {
      await skipRestore(runtime);
      if (isAfterSignIn) showSuccess(t('backup.turnedOn'));
      else showErrorMessage(t('restore.noBackup'));
      return;
    }
    const offer = { source: 'server', summary, canReplace: true } as const;
    const isAccepted = await offerRestore(offer, (request) => restoreFromServer(runtime, request));
    if (!isAccepted) await skipRestore(runtime);
  }

  return useAction(async () => {
    assertOnline(runtime);
    if (backupStore.getState().isOfferRunning) return;
    backupStore.setState({ isOfferRunning: true });
    try {
      if (await resolveOwnership()) await offerBackup();
    } finally {
      backupStore.setState({ isOfferRunning: false });
    }
  }).run;
}
