import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerList } from './CustomerList';
import type { Customer } from '../../domain/records';
import { useCustomers } from '../../hooks/customerQueries';
import { NoMatchView } from '../ui/NoMatchView';
import { QueryView } from '../ui/QueryView';
import { HeaderCaption, ScreenHeader } from '../ui/ScreenHeader';
import { SearchField } from '../ui/SearchField';

interface Props {
  title: string;
  /** Shown above the search field. */
  prompt?: string;
  /** Filters and orders the customers that match the search. */
  selectCandidates: (customers: Customer[]) => Customer[];
  /** Shown when there is no candidate and no search. */
  emptyView: ReactNode;
  onPick: (customer: Customer) => void;
  onBack: () => void;
}

/** A screen's header with a search field, above the customers to choose from. */
export function CustomerPicker(props: Props) {
  const { title, prompt, selectCandidates, emptyView, onPick, onBack } = props;
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const customersQuery = useCustomers(searchText);

  function renderCandidates(customers: Customer[]) {
    const candidates = selectCandidates(customers);
    if (candidates.length > 0) {
      return <CustomerList customers={candidates} detail="phone" onPress={onPick} />;
    }
    return searchText === '' ? emptyView : <NoMatchView onReset={() => setSearchText('')} />;
  }

  return (
    <>
      <ScreenHeader title={title} onBack={onBack}>
        {prompt !== undefined && <HeaderCaption>{prompt}</HeaderCaption>}
        <SearchField
          label={t('customers.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </ScreenHeader>
      <QueryView query={customersQuery}>{renderCandidates}</QueryView>
    </>
  );
}
