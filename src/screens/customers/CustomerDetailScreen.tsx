import { useTranslation } from 'react-i18next';

import { CustomerBottomBar } from '../../components/customers/CustomerBottomBar';
import { CustomerHeader } from '../../components/customers/CustomerHeader';
import { CustomerLedger } from '../../components/customers/CustomerLedger';
import { ScreenQueryView } from '../../components/ui/ScreenQueryView';
import { useCustomer } from '../../hooks/customerQueries';
import type { StackScreenProps } from '../../navigation/routes';

export function CustomerDetailScreen({ route }: StackScreenProps<'CustomerDetail'>) {
  const { t } = useTranslation();

  return (
    <ScreenQueryView
      fallbackTitle={t('transaction.customer')}
      query={useCustomer(route.params.customerId)}
    >
      {(customer) => (
        <>
          <CustomerHeader customer={customer} />
          <CustomerLedger customer={customer} />
          <CustomerBottomBar customer={customer} />
        </>
      )}
    </ScreenQueryView>
  );
}
