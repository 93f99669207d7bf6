import { useTranslation } from 'react-i18next';

import { EntryForm } from '../../components/entry/EntryForm';
import { SettlementFormLoader } from '../../components/settlement/SettlementFormLoader';
import { ScreenQueryView } from '../../components/ui/ScreenQueryView';
import type { EntryDraft } from '../../domain/drafts';
import { createStoredEntryValues } from '../../domain/entryForm';
import type { Transaction } from '../../domain/records';
import { getTransactionKind, isSettlementKind } from '../../domain/transactionKinds';
import { useTransaction } from '../../hooks/transactionQueries';
import { useConfirm } from '../../hooks/useConfirm';
import { useCurrentQuery } from '../../hooks/useCurrentQuery';
import { useFeedback } from '../../hooks/useFeedback';
import { useOverpaymentWarning } from '../../hooks/useOverpaymentWarning';
import type { StackScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../providers/runtime';
import { editEntry } from '../../services/ledger/editEntry';
import { editSettlement } from '../../services/ledger/settlements';

export function EditTransactionScreen({ navigation, route }: StackScreenProps<'EditTransaction'>) {
  const { transactionId } = route.params;
  const { t } = useTranslation();
  const runtime = useRuntime();
  const requestConfirmation = useConfirm();
  const getOverpaymentWarning = useOverpaymentWarning();
  const { showSuccess } = useFeedback();

  function finishEdit(markSaved: () => void) {
    markSaved();
    navigation.goBack();
    showSuccess(t('common.changesSaved'));
  }

  async function confirmOverpayment(transaction: Transaction, draft: EntryDraft) {
    const warning = await getOverpaymentWarning(transaction, draft);
    if (warning === undefined) return true;
    const title = t('transaction.confirmEdit');
    return requestConfirmation({ title, warning, confirmLabel: t('common.save') });
  }

  function renderForm(transaction: Transaction) {
    const kind = getTransactionKind(transaction);
    if (!isSettlementKind(kind)) {
      const type = kind === 'opening_balance' ? 'credit_sale' : kind;
      return (
        <EntryForm
          mode="edit"
          defaultValues={createStoredEntryValues(type, transaction)}
          onSave={async (draft, markSaved) => {
            if (!(await confirmOverpayment(transaction, draft))) return;
            await editEntry(runtime, transactionId, draft);
            finishEdit(markSaved);
          }}
        />
      );
    }
    if (transaction.customerId === null) {
      throw new Error(`customerId of ${kind} ${transactionId} must not be null`);
    }
    return (
      <SettlementFormLoader
        kind={kind}
        customerId={transaction.customerId}
        previous={transaction}
        onSave={async (draft, markSaved) => {
          await editSettlement(runtime, transactionId, {
            ...draft,
            description: transaction.description,
          });
          finishEdit(markSaved);
        }}
      />
    );
  }

  return (
    <ScreenQueryView
      fallbackTitle={t('entry.titles.edit')}
      query={useCurrentQuery(useTransaction(transactionId))}
    >
      {renderForm}
    </ScreenQueryView>
  );
}
