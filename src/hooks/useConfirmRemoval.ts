import { useTranslation } from 'react-i18next';

import { useConfirm } from './useConfirm';
import { useRuntime } from '../providers/runtime';

/** Asks before the ledger is removed from the phone, and counts what has no other copy. */
export function useConfirmRemoval() {
  const { t } = useTranslation();
  const { backupStore } = useRuntime();
  const requestConfirmation = useConfirm();

  return function confirmRemoval(message: string) {
    const { pendingCount, replacedCount } = backupStore.getState().ledger;
    const count = pendingCount + replacedCount;
    return requestConfirmation({
      title: t('account.removeTitle'),
      message,
      warning: count > 0 ? t('account.removeWarning', { count }) : undefined,
      confirmLabel: t('account.removeConfirm'),
      isDestructive: true,
    });
  };
}
