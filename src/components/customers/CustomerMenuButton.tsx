import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Customer } from '../../domain/records';
import { useDeleteCustomer } from '../../hooks/useDeleteCustomer';
import { IconButton } from '../ui/IconButton';
import { MenuSheet, type MenuItem } from '../ui/MenuSheet';
import { useOpenSheet } from '../ui/SheetProvider';

export function CustomerMenuButton({ customer }: { customer: Customer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { run: deleteCustomer } = useDeleteCustomer(customer, navigation.goBack);
  const customerId = customer.id;

  const writeOffItem: MenuItem = {
    icon: 'cut',
    title: t('ledger.actions.write_off'),
    subtitle: t('customers.writeOffHint'),
    onPress: () => navigation.navigate('NewSettlement', { kind: 'write_off', customerId }),
  };
  const items: MenuItem[] = [
    {
      icon: 'create',
      title: t('customers.edit'),
      onPress: () => navigation.navigate('EditCustomer', { customerId }),
    },
    ...(customer.balance > 0 ? [writeOffItem] : []),
    {
      icon: 'people',
      title: t('customerMerge.title'),
      subtitle: t('customerMerge.hint'),
      onPress: () => navigation.navigate('MergeCustomer', { customerId }),
    },
    { icon: 'trash', tone: 'negative', title: t('customers.delete'), onPress: deleteCustomer },
  ];

  return (
    <IconButton
      icon="ellipsis-vertical"
      label={t('common.more')}
      onPress={() =>
        void openSheet((close) => <MenuSheet title={customer.name} items={items} onClose={close} />)
      }
    />
  );
}
