import { useTranslation } from 'react-i18next';

import { CustomerAvatar } from './CustomerAvatar';
import { describeActivity } from './describeActivity';
import { isOverdue } from '../../domain/overdue';
import { formatPhone } from '../../domain/phone';
import type { Customer } from '../../domain/records';
import { useFormatters } from '../../hooks/useFormatters';
import { useSetting } from '../../providers/SettingsProvider';
import { useToday } from '../../providers/TodayProvider';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { NumericText } from '../ui/NumericText';

export interface CustomerRowProps {
  customer: Customer;
  /** A picker shows the phone number, which tells two customers with one name apart. */
  detail: 'activity' | 'phone';
  onPress: (customer: Customer) => void;
}

export function CustomerRow({ customer, detail, onPress }: CustomerRowProps) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const today = useToday();
  const isCustomerOverdue = isOverdue(customer, useSetting('debtAlertDays'), today);
  const { name, phone, balance } = customer;

  return (
    <ListRow
      leading={<CustomerAvatar name={name} />}
      title={name}
      subtitle={
        detail === 'phone' && phone
          ? formatPhone(phone)
          : describeActivity(t, customer, isCustomerOverdue, today)
      }
      onPress={() => onPress(customer)}
      value={
        balance === 0 ? (
          <Badge tone="positive" label={t('customers.settled')} />
        ) : (
          <>
            <NumericText color={balance > 0 ? 'warning' : 'brand'}>
              {formatAmount(Math.abs(balance))}
            </NumericText>
            {balance < 0 && <Badge tone="brand" label={t('customers.youOwe')} />}
            {isCustomerOverdue && <Badge tone="negative" label={t('customers.late')} />}
          </>
        )
      }
    />
  );
}
