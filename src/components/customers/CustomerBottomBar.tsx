import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Customer } from '../../domain/records';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { KIND_APPEARANCES } from '../transactions/kindAppearances';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';

/** Beside two icons, longer labels wrap at 360 dp. */
const MAX_LABELS_LENGTH_WITH_ICONS = 25;

/** The buttons never stack, because a toast's Undo would then overlap the upper one. */
export function CustomerBottomBar({ customer: { id, name, balance } }: { customer: Customer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const settlementKind = balance > 0 ? 'payment' : 'refund';
  const labels = t('ledger.actions.credit_sale') + t(`ledger.actions.${settlementKind}`);
  const hasIcon =
    balance === 0 || (!isNarrowScreen && labels.length <= MAX_LABELS_LENGTH_WITH_ICONS);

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
        <KindButton kind="credit_sale" hasIcon={hasIcon} onPress={openCreditSale} />
        {balance !== 0 && (
          <KindButton kind={settlementKind} hasIcon={hasIcon} onPress={openSettlement} />
        )}
      </View>
    </BottomBar>
  );
}

interface KindButtonProps {
  kind: 'credit_sale' | 'payment' | 'refund';
  hasIcon: boolean;
  onPress: () => void;
}

function KindButton({ kind, hasIcon, onPress }: KindButtonProps) {
  const { t } = useTranslation();
  const { icon, tone } = KIND_APPEARANCES[kind];
  return (
    <View className="shrink grow">
      <Button
        icon={hasIcon ? icon : undefined}
        tone={tone}
        label={t(`ledger.actions.${kind}`)}
        onPress={onPress}
      />
    </View>
  );
}
