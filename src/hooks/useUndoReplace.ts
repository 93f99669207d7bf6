import { useTranslation } from 'react-i18next';

import { useAction } from './useAction';
import { useFeedback } from './useFeedback';
import { useRuntime } from '../providers/runtime';
import { undoReplace } from '../services/backup/restoreRecords';

export function useUndoReplace() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showSuccess } = useFeedback();
  return useAction(async () => {
    await undoReplace(runtime, t('restore.unknownCustomer'));
    showSuccess(t('restore.undone'));
  });
}
