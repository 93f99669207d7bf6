import { useTranslation } from 'react-i18next';

import { CustomerDirectory } from '../../components/customers/CustomerDirectory';
import { describeDebtors } from '../../components/customers/describeDebtors';
import { AddOpeningBalancesButton } from '../../components/openingBalances/AddOpeningBalancesButton';
import { Button } from '../../components/ui/Button';
import { EmptyView } from '../../components/ui/EmptyView';
import { HeaderFigure } from '../../components/ui/HeaderFigure';
import { IconButton } from '../../components/ui/IconButton';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SearchField } from '../../components/ui/SearchField';
import type { Customer } from '../../domain/records';
import { useCustomers, useDebtSummary } from '../../hooks/customerQueries';
import { useFormatters } from '../../hooks/useFormatters';
import { useListSelection } from '../../hooks/useListSelection';
import type { TabScreenProps } from '../../navigation/routes';

export function CustomersScreen({ navigation, route }: TabScreenProps<'Customers'>) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { selection, setSelection, searchText, setSearchText } = useListSelection(route.params);
  const customersQuery = useCustomers(searchText);
  const { data: debts } = useDebtSummary();
  const isSearching = searchText.trim() !== '';

  function addCustomer() {
    navigation.navigate('NewCustomer', { name: searchText.trim() });
    setSearchText('');
  }

  function renderCustomers(customers: Customer[]) {
    return customers.length > 0 ? (
      <CustomerDirectory
        customers={customers}
        filter={selection?.filter ?? 'all'}
        onChangeFilter={(filter) => setSelection({ filter })}
      />
    ) : (
      <EmptyView
        icon={isSearching ? 'search' : 'people'}
        title={t(isSearching ? 'common.noMatchTitle' : 'customers.emptyTitle')}
        message={t(isSearching ? 'customers.noMatchMessage' : 'customers.emptyMessage')}
      >
        <Button icon="person-add" label={t('customers.addFirst')} onPress={addCustomer} />
        {!isSearching && <AddOpeningBalancesButton />}
      </EmptyView>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('customers.title')}
        actions={
          <>
            <IconButton
              icon="book-outline"
              label={t('openingBalances.title')}
              onPress={() => navigation.navigate('OpeningBalances')}
            />
            <IconButton
              icon="person-add-outline"
              label={t('customers.add')}
              onPress={addCustomer}
            />
          </>
        }
      >
        <HeaderFigure
          label={describeDebtors(t, debts?.debtorCount)}
          value={formatAmount(debts?.totalOwedKobo)}
        />
        <SearchField
          label={t('customers.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </ScreenHeader>
      <QueryView query={customersQuery}>{renderCustomers}</QueryView>
    </Screen>
  );
}
