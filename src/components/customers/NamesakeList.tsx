import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CustomerRow } from './CustomerRow';
import { useCustomersNamed } from '../../hooks/customerQueries';
import { ListCard } from '../ui/ListCard';
import { Notice } from '../ui/Notice';

/** Offers the existing customers who have the typed name. */
export function NamesakeList({ name, excludedId }: { name: string; excludedId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const namesakes = useCustomersNamed(name).data?.filter(({ id }) => id !== excludedId);
  if (!namesakes?.length) return null;

  return (
    <>
      <Notice icon="information-circle" tone="brand" message={t('customers.nameInUse')} />
      <ListCard>
        {namesakes.map((customer) => (
          <CustomerRow
            key={customer.id}
            customer={customer}
            detail="phone"
            onPress={({ id }) => navigation.navigate('CustomerDetail', { customerId: id })}
          />
        ))}
      </ListCard>
    </>
  );
}
