import { useTranslation } from 'react-i18next';

import { useAction } from './useAction';
import { useFeedback } from './useFeedback';
import { MergeSheet } from '../components/customers/MergeSheet';
import { useOpenSheet } from '../components/ui/SheetProvider';
import type { Customer } from '../domain/records';
import { useRuntime } from '../providers/runtime';
import { mergeCustomers } from '../services/customers/mergeCustomers';

/** An action that merges the customer given to it into `target`, after a confirmation. */
export function useMergeCustomer(target: Customer, onMerged: () => void) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const openSheet = useOpenSheet();
  const { showSuccess } = useFeedback();

  return useAction(async (source: Customer) => {
    const isConfirmed = await openSheet<boolean>((close) => (
      <MergeSheet source={source} target={target} onClose={close} />
    ));
    if (!isConfirmed) return;

    await mergeCustomers(runtime, { sourceId: source.id, targetId: target.id });
    onMerged();
    showSuccess(t('customerMerge.merged', { name: target.name }));
  });
}
