import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Customer } from '../../domain/records';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { KIND_APPEARANCES } from '../transactions/kindAppearances';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';

/** The buttons never stack, because a toast's Undo would then overlap the upper one. */
export function CustomerBottomBar({ customer: { id, name, balance } }: { customer: Customer }) {
  const navigation = useNavigation();
  const settlementKind = balance > 0 ? 'payment' : 'refund';

  function openCreditSale() {
    const customer = { kind: 'existing', id, name } as const;
    navigation.navigate('NewEntry', { type: 'credit_sale', customer });
  }

  function openSettlement() {
    navigation.navigate('NewSettlement', { kind: settlementKind, customerId: id });
  }

  return (
    <BottomBar>
      <View className="flex-row gap-2">
        <KindButton kind="credit_sale" onPress={openCreditSale} />
        {balance !== 0 && <KindButton kind={settlementKind} onPress={openSettlement} />}
      </View>
    </BottomBar>
  );
}

interface KindButtonProps {
  kind: 'credit_sale' | 'payment' | 'refund';
  onPress: () => void;
}

function KindButton({ kind, onPress }: KindButtonProps) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const { icon, tone } = KIND_APPEARANCES[kind];
  return (
    <View className="shrink grow">
      <Button
        icon={isShortScreen ? undefined : icon}
        tone={tone}
        label={t(`ledger.actions.${kind}`)}
        onPress={onPress}
      />
    </View>
  );
}
