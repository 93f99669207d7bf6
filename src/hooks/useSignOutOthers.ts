import { useTranslation } from 'react-i18next';

import { useAction } from './useAction';
import { useConfirm } from './useConfirm';
import { useFeedback } from './useFeedback';
import { useRuntime } from '../providers/runtime';
import { assertOnline } from '../services/account/session';
import { signOutOtherPhones } from '../services/account/signOut';

/** Asks first, and shows `warning` in the question. */
export function useSignOutOthers(warning?: string) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const requestConfirmation = useConfirm();
  const { showSuccess } = useFeedback();

  return useAction(async () => {
    assertOnline(runtime);
    const isConfirmed = await requestConfirmation({
      title: t('account.signOutOthersTitle'),
      message: t('account.signOutOthersMessage'),
      warning,
      confirmLabel: t('account.signOutOthers'),
      cancelLabel: t('common.notNow'),
    });
    if (!isConfirmed) return;
    await signOutOtherPhones(runtime);
    showSuccess(t('account.othersSignedOut'));
  });
}
