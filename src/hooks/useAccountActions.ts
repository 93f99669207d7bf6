import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSession } from './accountState';
import { useAction } from './useAction';
import { useConfirm } from './useConfirm';
import { useConfirmRemoval } from './useConfirmRemoval';
import { useFeedback } from './useFeedback';
import { useSignOutOthers } from './useSignOutOthers';
import { formatPhone } from '../domain/phone';
import { useRuntime } from '../providers/runtime';
import { clearLocalData } from '../services/account/clearLocalData';
import { assertOnline } from '../services/account/session';
import { deleteAccount, signOut } from '../services/account/signOut';

/** The Account screen's actions. Each asks first. */
export function useAccountActions() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const confirmRemoval = useConfirmRemoval();
  const { showSuccess } = useFeedback();
  const phone = useSession()?.phone;

  return {
    signOut: useAction(async () => {
      const count = runtime.backupStore.getState().ledger.pendingCount;
      const isConfirmed = await requestConfirmation({
        title: t('account.signOutTitle'),
        message: t('account.signOutMessage'),
        warning: count > 0 ? t('backup.waiting', { count }) : undefined,
        confirmLabel: t('account.signOut'),
      });
      if (!isConfirmed) return;
      await signOut(runtime);
      showSuccess(t('account.signedOut'));
    }),

    signOutOthers: useSignOutOthers(
      phone ? t('account.lostSimWarning', { phone: formatPhone(phone) }) : undefined,
    ),

    removeRecords: useAction(async () => {
      if (!(await confirmRemoval(t('account.removeMessage')))) return;
      await clearLocalData(runtime);
      showSuccess(t('account.removed'));
      if (navigation.isFocused()) navigation.dispatch(StackActions.popToTop());
    }),

    deleteAccount: useAction(async () => {
      assertOnline(runtime);
      const isConfirmed = await requestConfirmation({
        title: t('account.deleteTitle'),
        message: t('account.deleteMessage'),
        warning: t('account.deleteWarning'),
        confirmLabel: t('account.delete'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deleteAccount(runtime);
      showSuccess(t('account.deleted'));
    }),
  };
}
