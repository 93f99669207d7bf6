import { CustomerBottomBar } from '../../components/customers/CustomerBottomBar';
import { CustomerHeader } from '../../components/customers/CustomerHeader';
import { CustomerLedger } from '../../components/customers/CustomerLedger';
import { ScreenQueryView } from '../../components/ui/ScreenQueryView';
import { useCustomer } from '../../hooks/customerQueries';
import type { StackScreenProps } from '../../navigation/routes';

export function CustomerDetailScreen({ route }: StackScreenProps<'CustomerDetail'>) {
  return (
    <ScreenQueryView query={useCustomer(route.params.customerId)}>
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
