import { useTranslation } from 'react-i18next';

import { useAction } from './useAction';
import { useConfirm } from './useConfirm';
import { useFeedback } from './useFeedback';
import { useFormatters } from './useFormatters';
import { joinDetails } from '../components/ui/joinDetails';
import { LedgerError } from '../domain/errors';
import { formatNaira } from '../domain/money';
import type { Transaction } from '../domain/records';
import { getTransactionKind } from '../domain/transactionKinds';
import { useRuntime } from '../providers/runtime';
import { undeleteTransaction } from '../services/ledger/deletion';

export function useUndeleteTransaction() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const requestConfirmation = useConfirm();
  const { formatDayAndTime } = useFormatters();
  const { showSuccess, showErrorMessage } = useFeedback();

  return useAction(async (transaction: Transaction) => {
    const { id, amount, customerName, description, occurredAt } = transaction;
    const kindLabel = t(`ledger.kinds.${getTransactionKind(transaction)}`);
    const isConfirmed = await requestConfirmation({
      title: t('deletedRecords.confirmTitle', { amount: formatNaira(amount) }),
      message: joinDetails([kindLabel, customerName, description, formatDayAndTime(occurredAt)]),
      confirmLabel: t('deletedRecords.undelete'),
    });
    if (!isConfirmed) return;

    try {
      await undeleteTransaction(runtime, id);
      showSuccess(t('deletedRecords.undeleted'));
    } catch (error) {
      if (!(error instanceof LedgerError && error.code === 'amount_exceeds_balance')) throw error;
      showErrorMessage(t('deletedRecords.exceedsBalance'));
    }
  });
}
