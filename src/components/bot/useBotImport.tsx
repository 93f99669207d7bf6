import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BotDebtSheet, type DebtDecision } from './BotDebtSheet';
import type { BotDebt } from '../../domain/bot/debts';
import {
  planImport,
  type DebtChoice,
  type DebtChoices,
  type PlannedDebt,
} from '../../domain/bot/importPlan';
import { formatNaira } from '../../domain/money';
import type { Customer } from '../../domain/records';
import { BOT_REFRESH_QUERY_KEY } from '../../hooks/botQueries';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useFeedback } from '../../hooks/useFeedback';
import { LEDGER_QUERY_KEY, useRuntime } from '../../providers/runtime';
import { importBotDebts } from '../../services/bot/importBotDebts';
import { skipBotDebt } from '../../services/bot/pendingDebts';
import { useOpenSheet } from '../ui/SheetProvider';

/** Holds the merchant's choices for the pending debts, and the actions on them. */
export function useBotImport(debts: BotDebt[], customers: Customer[]) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const openSheet = useOpenSheet();
  const requestConfirmation = useConfirm();
  const { showSuccess, showErrorMessage } = useFeedback();
  const [choices, setChoices] = useState<DebtChoices>(new Map());
  const plan = useMemo(() => planImport(debts, customers, choices), [debts, customers, choices]);
  const checkedDebts = plan.filter((planned) => planned.isChecked).map((planned) => planned.debt);

  function updateChoices(changedDebts: BotDebt[], change: DebtChoice) {
    setChoices((current) => {
      const updated = new Map(current);
      for (const { externalId } of changedDebts) {
        updated.set(externalId, { ...current.get(externalId), ...change });
      }
      return updated;
    });
  }

  async function confirmSkip({ externalId, customerName, amount }: BotDebt) {
    const isConfirmed = await requestConfirmation({
      title: t('bot.skipTitle', { name: customerName, amount: formatNaira(amount) }),
      message: t('bot.skipMessage'),
      confirmLabel: t('bot.skip'),
      isDestructive: true,
    });
    if (isConfirmed) await skipBotDebt(runtime, externalId);
  }

  const { run: openOptions } = useAction(async ({ debt, candidateIds }: PlannedDebt) => {
    const candidates = customers.filter((customer) => candidateIds.includes(customer.id));
    const decision = await openSheet<DebtDecision>((close) => (
      <BotDebtSheet debt={debt} candidates={candidates} onDecide={close} />
    ));
    if (decision?.kind === 'skip') await confirmSkip(debt);
    if (decision?.kind === 'assign') {
      updateChoices([debt], { customerId: decision.customerId, isUnchecked: false });
    }
  });

  function toggleDebt(planned: PlannedDebt) {
    if (planned.customer === null) openOptions(planned);
    else updateChoices([planned.debt], { isUnchecked: planned.isChecked });
  }

  function toggleAllDebts() {
    updateChoices(debts, { isUnchecked: checkedDebts.length > 0 });
  }

  const { run: importDebts, isRunning: isImporting } = useAction(async () => {
    const externalIds = checkedDebts.map((debt) => debt.externalId);
    const count = await importBotDebts(runtime, externalIds, choices);
    // The import has just downloaded the list, which also ends an earlier check's error.
    runtime.queryClient.setQueryData(BOT_REFRESH_QUERY_KEY, runtime.getCurrentTime());
    // The button stays busy until the imported debts have left the list.
    await runtime.queryClient.refetchQueries(
      { queryKey: [LEDGER_QUERY_KEY], fetchStatus: 'fetching' },
      { cancelRefetch: false },
    );
    if (count === externalIds.length) showSuccess(t('bot.imported', { count }));
    else showErrorMessage(t('bot.listChanged', { imported: count, total: externalIds.length }));
  });

  return { plan, checkedDebts, toggleDebt, toggleAllDebts, openOptions, importDebts, isImporting };
}
