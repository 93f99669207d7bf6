import { useTranslation } from 'react-i18next';

import { useAction } from './useAction';
import { useConfirm } from './useConfirm';
import { useFeedback } from './useFeedback';
import { useOverpaymentWarning } from './useOverpaymentWarning';
import { joinDetails } from '../components/ui/joinDetails';
import { formatNaira } from '../domain/money';
import type { Transaction } from '../domain/records';
import { getTransactionKind } from '../domain/transactionKinds';
import { useRuntime } from '../providers/runtime';
import { deleteTransaction, undeleteTransaction } from '../services/ledger/deletion';

export function useDeleteTransaction(transaction: Transaction, onDeleted: () => void) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const requestConfirmation = useConfirm();
  const getOverpaymentWarning = useOverpaymentWarning();
  const { showSuccess, showError } = useFeedback();
  const { id, amount, customerName, description } = transaction;

  return useAction(async () => {
    const kindLabel = t(`ledger.kinds.${getTransactionKind(transaction)}`);
    const isConfirmed = await requestConfirmation({
      title: t('transaction.deleteTitle', { amount: formatNaira(amount) }),
      message: joinDetails([kindLabel, customerName, description]),
      warning: await getOverpaymentWarning(transaction, null),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await deleteTransaction(runtime, id);
    onDeleted();
    showSuccess(t('transaction.deleted'), {
      label: t('common.undo'),
      onPress: () => void undeleteTransaction(runtime, id).catch(showError),
    });
  });
}
