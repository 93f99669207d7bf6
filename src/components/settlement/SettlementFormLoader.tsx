import { useState } from 'react';

import { SettlementForm, type SettlementFormProps } from './SettlementForm';
import { useCustomer } from '../../hooks/customerQueries';
import { ScreenQueryView } from '../ui/ScreenQueryView';

interface Props extends Omit<SettlementFormProps, 'customer'> {
  customerId: string;
}

/** The form's default amount is the balance, so the form mounts once the customer is read. */
export function SettlementFormLoader({ customerId, ...formProps }: Props) {
  const { data, error, refetch, isStale, isFetchedAfterMount } = useCustomer(customerId);
  // Just after a write, the cache still holds the previous balance while it is read again.
  const [wasStaleAtMount] = useState(isStale);
  const isCurrent = !wasStaleAtMount || isFetchedAfterMount;

  return (
    <ScreenQueryView query={{ data: isCurrent ? data : undefined, error, refetch }}>
      {(customer) => <SettlementForm customer={customer} {...formProps} />}
    </ScreenQueryView>
  );
}
