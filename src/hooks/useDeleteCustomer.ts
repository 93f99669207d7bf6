import { useTranslation } from 'react-i18next';

import { useAction } from './useAction';
import { useConfirm } from './useConfirm';
import { useFeedback } from './useFeedback';
import type { Customer } from '../domain/records';
import { useRuntime } from '../providers/runtime';
import { assertDeletable, deleteCustomer } from '../services/customers/deleteCustomer';

export function useDeleteCustomer(customer: Customer, onDeleted: () => void) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const requestConfirmation = useConfirm();
  const { showSuccess } = useFeedback();
  const { id, name } = customer;

  return useAction(async () => {
    assertDeletable(customer);
    const isConfirmed = await requestConfirmation({
      title: t('customers.deleteTitle', { name }),
      message: t('customers.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await deleteCustomer(runtime, id);
    onDeleted();
    showSuccess(t('customers.deleted', { name }));
  });
}
