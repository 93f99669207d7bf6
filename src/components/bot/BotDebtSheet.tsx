import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { deriveCustomerId, type BotDebt } from '../../domain/bot/debts';
import { formatPhone } from '../../domain/phone';
import type { Customer } from '../../domain/records';
import { useFormatters } from '../../hooks/useFormatters';
import { CustomerRow } from '../customers/CustomerRow';
import { Divider } from '../ui/Divider';
import { joinDetails } from '../ui/joinDetails';
import { MenuRow } from '../ui/MenuRow';
import { Sheet } from '../ui/Sheet';

export type DebtDecision = { kind: 'assign'; customerId: string } | { kind: 'skip' };

interface Props {
  debt: BotDebt;
  candidates: Customer[];
  onDecide: (decision: DebtDecision) => void;
}

export function BotDebtSheet({ debt, candidates, onDecide }: Props) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  return (
    <Sheet
      title={t('bot.debtTitle', { amount: formatAmount(debt.amount) })}
      message={joinDetails([debt.customerName, debt.phone && formatPhone(debt.phone), debt.note])}
    >
      <View className="-mx-3.5">
        {candidates.map((customer) => (
          <CustomerRow
            key={customer.id}
            customer={customer}
            detail="phone"
            onPress={({ id }) => onDecide({ kind: 'assign', customerId: id })}
          />
        ))}
        <MenuRow
          icon="person-add"
          title={t('bot.newCustomer')}
          subtitle={debt.customerName}
          onPress={() => onDecide({ kind: 'assign', customerId: deriveCustomerId(debt) })}
        />
        <Divider />
        <MenuRow
          icon="close-circle"
          tone="negative"
          title={t('bot.skip')}
          onPress={() => onDecide({ kind: 'skip' })}
        />
      </View>
    </Sheet>
  );
}
