import { useTranslation } from 'react-i18next';

import { DebtorPicker } from '../../components/settlement/DebtorPicker';
import { SettlementFormLoader } from '../../components/settlement/SettlementFormLoader';
import { Screen } from '../../components/ui/Screen';
import type { SettlementDraft } from '../../domain/drafts';
import { formatNaira } from '../../domain/money';
import { useFormatters } from '../../hooks/useFormatters';
import { emitNoteSaved } from '../../hooks/useNoteSaved';
import { useSavedToast } from '../../hooks/useSavedToast';
import type { StackScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../providers/runtime';
import { saveSettlement } from '../../services/ledger/settlements';

export function NewSettlementScreen({ navigation, route }: StackScreenProps<'NewSettlement'>) {
  const { kind, customerId, amountKobo, paymentMethod, source } = route.params;
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { formatBalance } = useFormatters();
  const showSavedToast = useSavedToast();

  async function handleSave(draft: SettlementDraft, markSaved: () => void) {
    const result = await saveSettlement(runtime, { ...draft, source });
    markSaved();
    if (source === 'note') emitNoteSaved();
    const params = { customerId: draft.customerId };
    // Popping would also remove an entry form that still has unsaved input.
    const isAboveEntryForm = navigation.getState().routes.some(({ name }) => name === 'NewEntry');
    if (isAboveEntryForm) navigation.replace('CustomerDetail', params);
    else navigation.popTo('CustomerDetail', params);
    const amount = formatNaira(draft.amountKobo);
    const balance = formatBalance(result.balanceKobo);
    showSavedToast(t(`settlement.saved.${kind}`, { amount, balance }), result);
  }

  const changeCustomer = () => navigation.setParams({ customerId: undefined });
  return (
    <Screen>
      {customerId === undefined ? (
        <DebtorPicker
          onPick={({ id }) => navigation.setParams({ customerId: id })}
          onBack={navigation.goBack}
        />
      ) : (
        <SettlementFormLoader
          kind={kind}
          customerId={customerId}
          initialAmountKobo={amountKobo}
          initialPaymentMethod={paymentMethod}
          isFromNote={source === 'note'}
          onChangeCustomer={kind === 'payment' ? changeCustomer : undefined}
          onSave={handleSave}
        />
      )}
    </Screen>
  );
}
