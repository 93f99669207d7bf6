import { useTranslation } from 'react-i18next';

import { formatNaira } from '../../domain/money';
import type { Customer } from '../../domain/records';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { CustomerAvatar } from '../customers/CustomerAvatar';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { NumericText } from '../ui/NumericText';

interface Props {
  customer: Customer;
  onPress?: () => void;
}

export function SettlementCustomerCard({ customer, onPress }: Props) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const isOverpaid = customer.balance < 0;
  return (
    <Card className="mx-4 mt-3">
      <ListRow
        isCompact
        leading={!isShortScreen && <CustomerAvatar name={customer.name} />}
        title={customer.name}
        subtitle={onPress && t('settlement.tapToChange')}
        onPress={onPress}
        value={
          <>
            <NumericText color={isOverpaid ? 'brand' : 'warning'}>
              {formatNaira(Math.abs(customer.balance))}
            </NumericText>
            <AppText variant="caption" color="hint" maxFontSizeMultiplier={1.2}>
              {t(isOverpaid ? 'customers.youOwe' : 'customers.owesYou')}
            </AppText>
          </>
        }
      />
    </Card>
  );
}
