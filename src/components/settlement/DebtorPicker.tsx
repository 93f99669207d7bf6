import { useTranslation } from 'react-i18next';

import type { Customer } from '../../domain/records';
import { CustomerPicker } from '../customers/CustomerPicker';
import { EmptyView } from '../ui/EmptyView';

interface Props {
  onPick: (customer: Customer) => void;
  onBack: () => void;
}

export function DebtorPicker({ onPick, onBack }: Props) {
  const { t } = useTranslation();

  return (
    <CustomerPicker
      title={t('settlement.pickCustomer')}
      selectCandidates={(customers) => customers.filter((customer) => customer.balance > 0)}
      emptyView={
        <EmptyView
          icon="checkmark-done"
          tone="positive"
          title={t('settlement.noDebtorsTitle')}
          message={t('settlement.noDebtorsMessage')}
        />
      }
      onPick={onPick}
      onBack={onBack}
    />
  );
}
