import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SettlementForm, type SettlementFormProps } from './SettlementForm';
import { useCustomer } from '../../hooks/customerQueries';
import { ScreenQueryView } from '../ui/ScreenQueryView';

interface Props extends Omit<SettlementFormProps, 'title' | 'customer'> {
  customerId: string;
}

/** The form's default amount is the balance, so the form mounts once the customer is read. */
export function SettlementFormLoader({ customerId, ...formProps }: Props) {
  const { t } = useTranslation();
  const title = formProps.previous ? t('entry.titles.edit') : t(`ledger.actions.${formProps.kind}`);
  const { data, error, refetch, isStale, isFetchedAfterMount } = useCustomer(customerId);
  // Just after a write, the cache still holds the previous balance while it is read again.
  const [wasStaleAtMount] = useState(isStale);
  const isCurrent = !wasStaleAtMount || isFetchedAfterMount;

  return (
    <ScreenQueryView
      fallbackTitle={title}
      query={{ data: isCurrent ? data : undefined, error, refetch }}
    >
      {(customer) => <SettlementForm title={title} customer={customer} {...formProps} />}
    </ScreenQueryView>
  );
}
