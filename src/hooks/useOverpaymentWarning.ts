import { useTranslation } from 'react-i18next';

import type { EntryDraft } from '../domain/drafts';
import { formatNaira } from '../domain/money';
import type { Transaction } from '../domain/records';
import { useRuntime } from '../providers/runtime';
import { previewOverpayment } from '../services/ledger/previewOverpayment';

/** Returns a function that words `previewOverpayment` for a confirmation. */
export function useOverpaymentWarning() {
  const { t } = useTranslation();
  const runtime = useRuntime();

  return async function getOverpaymentWarning(
    transaction: Transaction,
    replacement: EntryDraft | null,
  ): Promise<string | undefined> {
    const overpayment = await previewOverpayment(runtime, transaction, replacement);
    if (overpayment === null) return undefined;
    return t('transaction.overpaymentWarning', {
      name: overpayment.customerName,
      amount: formatNaira(overpayment.amountKobo),
    });
  };
}
