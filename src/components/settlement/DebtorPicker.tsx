import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Customer } from '../../domain/records';
import { useCustomers } from '../../hooks/customerQueries';
import { CustomerList } from '../customers/CustomerList';
import { EmptyView } from '../ui/EmptyView';
import { NoMatchView } from '../ui/NoMatchView';
import { QueryView } from '../ui/QueryView';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SearchField } from '../ui/SearchField';

interface Props {
  onPick: (customer: Customer) => void;
  onBack: () => void;
}

export function DebtorPicker({ onPick, onBack }: Props) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const customersQuery = useCustomers(search);

  function renderDebtors(customers: Customer[]) {
    const debtors = customers.filter((customer) => customer.balance > 0);
    if (debtors.length > 0) {
      return <CustomerList customers={debtors} detail="phone" onPress={onPick} />;
    }
    if (search !== '') return <NoMatchView onReset={() => setSearch('')} />;
    return (
      <EmptyView
        icon="checkmark-done"
        tone="positive"
        title={t('settlement.noDebtorsTitle')}
        message={t('settlement.noDebtorsMessage')}
      />
    );
  }

  return (
    <>
      <ScreenHeader title={t('settlement.pickCustomer')} onBack={onBack}>
        <SearchField label={t('customers.search')} value={search} onChangeText={setSearch} />
      </ScreenHeader>
      <QueryView query={customersQuery}>{renderDebtors}</QueryView>
    </>
  );
}
