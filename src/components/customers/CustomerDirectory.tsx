import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CustomerList } from './CustomerList';
import {
  CUSTOMER_FILTERS,
  groupCustomers,
  type CustomerFilter,
} from '../../domain/customerFilters';
import type { Customer } from '../../domain/records';
import { useSetting } from '../../providers/SettingsProvider';
import { useToday } from '../../providers/TodayProvider';
import { AddOpeningBalancesButton } from '../openingBalances/AddOpeningBalancesButton';
import { ChipRow } from '../ui/ChipRow';
import { NoMatchView } from '../ui/NoMatchView';
import { OptionChips } from '../ui/OptionChips';
import { createOptions } from '../ui/options';

interface Props {
  customers: Customer[];
  filter: CustomerFilter;
  onChangeFilter: (filter: CustomerFilter) => void;
}

/** The filter chips with their counts, above the customers that the chosen one selects. */
export function CustomerDirectory({ customers, filter, onChangeFilter }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const groups = groupCustomers(customers, useSetting('debtAlertDays'), useToday());
  const options = createOptions(
    CUSTOMER_FILTERS,
    (option) => `${t(`customers.filters.${option}`)} ${groups[option].length}`,
  );

  return (
    <>
      <View className="px-4 pt-2.5">
        <ChipRow>
          <OptionChips options={options} value={filter} onChange={onChangeFilter} />
        </ChipRow>
      </View>
      {groups[filter].length === 0 ? (
        <NoMatchView onReset={() => onChangeFilter('all')} />
      ) : (
        <CustomerList
          key={filter}
          customers={groups[filter]}
          detail="activity"
          footer={<AddOpeningBalancesButton />}
          onPress={({ id }) => navigation.navigate('CustomerDetail', { customerId: id })}
        />
      )}
    </>
  );
}
