import { useTranslation } from 'react-i18next';

import { CustomerHeader } from '../../components/customers/CustomerHeader';
import { CustomerLedger } from '../../components/customers/CustomerLedger';
import { KIND_APPEARANCES } from '../../components/transactions/kindAppearances';
import { BottomBar } from '../../components/ui/BottomBar';
import { Button } from '../../components/ui/Button';
import { ScreenQueryView } from '../../components/ui/ScreenQueryView';
import type { Customer } from '../../domain/records';
import type { SettlementKind } from '../../domain/transactionKinds';
import { useCustomer } from '../../hooks/customerQueries';
import type { StackScreenProps } from '../../navigation/routes';

export function CustomerDetailScreen({ navigation, route }: StackScreenProps<'CustomerDetail'>) {
  const { customerId } = route.params;
  const { t } = useTranslation();

  function openCreditSale({ id, name }: Customer) {
    const customer = { kind: 'existing', id, name } as const;
    navigation.navigate('NewEntry', { type: 'credit_sale', customer });
  }

  function renderSettlementButton(kind: SettlementKind) {
    return (
      <Button
        icon={KIND_APPEARANCES[kind].icon}
        tone={KIND_APPEARANCES[kind].tone}
        label={t(`ledger.actions.${kind}`)}
        onPress={() => navigation.navigate('NewSettlement', { kind, customerId })}
      />
    );
  }

  return (
    <ScreenQueryView query={useCustomer(customerId)}>
      {(customer) => (
        <>
          <CustomerHeader customer={customer} />
          <CustomerLedger customer={customer} />
          <BottomBar>
            <Button
              icon="time"
              tone="warning"
              label={t('ledger.actions.credit_sale')}
              onPress={() => openCreditSale(customer)}
            />
            {customer.balance > 0 && renderSettlementButton('payment')}
            {customer.balance < 0 && renderSettlementButton('refund')}
          </BottomBar>
        </>
      )}
    </ScreenQueryView>
  );
}
