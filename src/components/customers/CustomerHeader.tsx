import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CustomerMenuButton } from './CustomerMenuButton';
import { DueDateButton } from './DueDateButton';
import { formatPhone } from '../../domain/phone';
import type { Customer } from '../../domain/records';
import { useFormatters } from '../../hooks/useFormatters';
import { HeaderFigure } from '../ui/HeaderFigure';
import { ScreenHeader } from '../ui/ScreenHeader';

export function CustomerHeader({ customer }: { customer: Customer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount } = useFormatters();
  const { name, phone, balance } = customer;

  return (
    <ScreenHeader
      title={name}
      subtitle={phone === null ? undefined : formatPhone(phone)}
      onBack={navigation.goBack}
      actions={<CustomerMenuButton customer={customer} />}
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          {balance === 0 ? (
            <HeaderFigure label={t('customers.balance')} value={t('customers.settled')} />
          ) : (
            <HeaderFigure
              label={balance > 0 ? t('customers.owesYou') : t('customers.youOweName', { name })}
              value={formatAmount(Math.abs(balance))}
            />
          )}
        </View>
        {balance > 0 && <DueDateButton customer={customer} />}
      </View>
    </ScreenHeader>
  );
}
