import { useTranslation } from 'react-i18next';

import type { Transaction } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../providers/runtime';
import { composeReceipt, readReceiptDetails } from '../../services/receipts/composeReceipt';
import { Button } from '../ui/Button';

export function ShareReceiptButton({ transaction }: { transaction: Transaction }) {
  const { t, i18n } = useTranslation();
  const runtime = useRuntime();

  const { run: shareReceipt } = useAction(async () => {
    const details = await readReceiptDetails(runtime, transaction);
    const translateForCustomer = i18n.getFixedT(details.customer?.language ?? i18n.language);
    await runtime.sharing.shareText(composeReceipt(translateForCustomer, details));
  });

  return (
    <Button
      variant="outline"
      tone="brand"
      icon="receipt-outline"
      label={t('receipt.share')}
      onPress={shareReceipt}
    />
  );
}
