import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerList } from '../../components/customers/CustomerList';
import { EmptyView } from '../../components/ui/EmptyView';
import { NoMatchView } from '../../components/ui/NoMatchView';
import { QueryView } from '../../components/ui/QueryView';
import { HeaderCaption, ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScreenQueryView } from '../../components/ui/ScreenQueryView';
import { SearchField } from '../../components/ui/SearchField';
import { rankMergeCandidates } from '../../domain/customerMerge';
import type { Customer } from '../../domain/records';
import { useCustomer, useCustomers } from '../../hooks/customerQueries';
import { useMergeCustomer } from '../../hooks/useMergeCustomer';
import type { StackScreenProps } from '../../navigation/routes';

export function MergeCustomerScreen({ route }: StackScreenProps<'MergeCustomer'>) {
  return (
    <ScreenQueryView query={useCustomer(route.params.customerId)}>
      {(customer) => <DuplicatePicker target={customer} />}
    </ScreenQueryView>
  );
}

function DuplicatePicker({ target }: { target: Customer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const customersQuery = useCustomers(search);
  const { run: mergeCustomer } = useMergeCustomer(target, navigation.goBack);

  function renderCandidates(customers: Customer[]) {
    const candidates = rankMergeCandidates(target, customers);
    if (candidates.length > 0) {
      return <CustomerList customers={candidates} detail="phone" onPress={mergeCustomer} />;
    }
    if (search !== '') return <NoMatchView onReset={() => setSearch('')} />;
    return (
      <EmptyView
        icon="people"
        title={t('customerMerge.emptyTitle')}
        message={t('customerMerge.emptyMessage')}
      />
    );
  }

  return (
    <>
      <ScreenHeader title={t('customerMerge.title')} onBack={navigation.goBack}>
        <HeaderCaption>{t('customerMerge.prompt', { name: target.name })}</HeaderCaption>
        <SearchField label={t('customers.search')} value={search} onChangeText={setSearch} />
      </ScreenHeader>
      <QueryView query={customersQuery}>{renderCandidates}</QueryView>
    </>
  );
}
