import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CustomerPicker } from '../../components/customers/CustomerPicker';
import { EmptyView } from '../../components/ui/EmptyView';
import { ScreenQueryView } from '../../components/ui/ScreenQueryView';
import { rankMergeCandidates } from '../../domain/customerMerge';
import type { Customer } from '../../domain/records';
import { useCustomer } from '../../hooks/customerQueries';
import { useMergeCustomer } from '../../hooks/useMergeCustomer';
import type { StackScreenProps } from '../../navigation/routes';

export function MergeCustomerScreen({ route }: StackScreenProps<'MergeCustomer'>) {
  const { t } = useTranslation();

  return (
    <ScreenQueryView
      fallbackTitle={t('customerMerge.title')}
      query={useCustomer(route.params.customerId)}
    >
      {(customer) => <DuplicatePicker target={customer} />}
    </ScreenQueryView>
  );
}

function DuplicatePicker({ target }: { target: Customer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { run: mergeCustomer } = useMergeCustomer(target, navigation.goBack);

  return (
    <CustomerPicker
      title={t('customerMerge.title')}
      prompt={t('customerMerge.prompt', { name: target.name })}
      selectCandidates={(customers) => rankMergeCandidates(target, customers)}
      emptyView={
        <EmptyView
          icon="people"
          title={t('customerMerge.emptyTitle')}
          message={t('customerMerge.emptyMessage')}
        />
      }
      onPick={mergeCustomer}
      onBack={navigation.goBack}
    />
  );
}
