import { useTranslation } from 'react-i18next';

import { useFeedback } from './useFeedback';
import { useRuntime } from '../providers/runtime';
import { undoSave, type SaveResult } from '../services/ledger/undoSave';

/** Returns a function that confirms a save with a toast whose button undoes it. */
export function useSavedToast() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showSuccess, showError } = useFeedback();

  return function showSavedToast(message: string, result: SaveResult) {
    showSuccess(message, {
      label: t('common.undo'),
      onPress: () => {
        undoSave(runtime, result).then(() => showSuccess(t('transaction.undone')), showError);
      },
    });
  };
}
