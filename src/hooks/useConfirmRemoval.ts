import { useTranslation } from 'react-i18next';

import { useConfirm } from './useConfirm';
import { useRuntime } from '../providers/runtime';

/** Asks before the ledger is removed from the phone, and counts what has no other copy. */
export function useConfirmRemoval() {
  const { t } = useTranslation();
  const { backupStore, sessionStore } = useRuntime();
  const requestConfirmation = useConfirm();

  function getWarning() {
    const { ownerId, pendingCount, replacedCount } = backupStore.getState().ledger;
    const count = pendingCount + replacedCount;
    if (count > 0) return t('account.removeWarning', { count });
    // Another phone may have deleted the owner's account, and with it the backup.
    const isOwnerSignedOut =
      ownerId !== null && ownerId !== sessionStore.getState().session?.userId;
    return isOwnerSignedOut ? t('account.removeUncheckedWarning') : undefined;
  }

  return function confirmRemoval(message: string) {
    return requestConfirmation({
      title: t('account.removeTitle'),
      message,
      warning: getWarning(),
      confirmLabel: t('account.removeConfirm'),
      isDestructive: true,
    });
  };
}
