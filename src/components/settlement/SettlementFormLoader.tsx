import { useTranslation } from 'react-i18next';

import { SettlementForm, type SettlementFormProps } from './SettlementForm';
import { useCustomer } from '../../hooks/customerQueries';
import { useCurrentQuery } from '../../hooks/useCurrentQuery';
import { ScreenQueryView } from '../ui/ScreenQueryView';

interface Props extends Omit<SettlementFormProps, 'title' | 'customer'> {
  customerId: string;
}

/** The form's default amount is the balance, so the form mounts once the customer is read. */
export function SettlementFormLoader({ customerId, ...formProps }: Props) {
  const { t } = useTranslation();
  const title = formProps.previous ? t('entry.titles.edit') : t(`ledger.actions.${formProps.kind}`);
  const customerQuery = useCurrentQuery(useCustomer(customerId));

  return (
    <ScreenQueryView fallbackTitle={title} query={customerQuery}>
      {(customer) => <SettlementForm title={title} customer={customer} {...formProps} />}
    </ScreenQueryView>
  );
}
