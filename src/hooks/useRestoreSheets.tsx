import { useTranslation } from 'react-i18next';

import { useFeedback } from './useFeedback';
import { useUndoReplace } from './useUndoReplace';
import { RestoreOfferSheet, type RestoreOffer } from '../components/backup/RestoreOfferSheet';
import { RestoreProgressSheet } from '../components/backup/RestoreProgressSheet';
import { useOpenSheet } from '../components/ui/SheetProvider';
import type { RestoreMode } from '../domain/backup/restore';
import { useRuntime } from '../providers/runtime';
import { readLocalSummary } from '../services/backup/restoreOffer';
import type { RestoreOutcome, RestoreRequest } from '../services/backup/restoreRecords';

/** Returns a function that offers a backup and restores it. It resolves with false if declined. */
export function useRestoreSheets() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const openSheet = useOpenSheet();
  const { showSuccess } = useFeedback();
  const undo = useUndoReplace();

  return async function offerRestore(
    offer: RestoreOffer,
    restoreBackup: (request: RestoreRequest) => Promise<RestoreOutcome>,
  ): Promise<boolean> {
    const local = await readLocalSummary(runtime);
    const mode = await openSheet<RestoreMode>((close) => (
      <RestoreOfferSheet {...offer} local={local} onClose={close} />
    ));
    if (mode === undefined) return false;

    const unknownCustomerName = t('restore.unknownCustomer');
    const outcome = restoreBackup({ mode, summary: offer.summary, unknownCustomerName });
    void openSheet((close) => <RestoreProgressSheet outcome={outcome} onClose={close} />);

    if ((await outcome) === 'cancelled') {
      showSuccess(t('restore.cancelled'));
    } else {
      const canUndo = mode === 'replace' && runtime.backupStore.getState().ledger.replacedCount > 0;
      const undoAction = { label: t('common.undo'), onPress: undo.run };
      showSuccess(t('restore.done'), canUndo ? undoAction : undefined);
    }
    return true;
  };
}
