import { SettlementForm, type SettlementFormProps } from './SettlementForm';
import { useCustomer } from '../../hooks/customerQueries';
import { ScreenQueryView } from '../ui/ScreenQueryView';

interface Props extends Omit<SettlementFormProps, 'customer'> {
  customerId: string;
}

/** The form's default amount is the balance, so the form mounts once the customer is read. */
export function SettlementFormLoader({ customerId, ...formProps }: Props) {
  return (
    <ScreenQueryView query={useCustomer(customerId)}>
      {(customer) => <SettlementForm customer={customer} {...formProps} />}
    </ScreenQueryView>
  );
}
