import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { EntryType } from '../../domain/transactionKinds';
import { KIND_APPEARANCES } from '../transactions/kindAppearances';
import { AppText } from '../ui/AppText';
import { Gradient } from '../ui/Gradient';
import { Icon, type IconName } from '../ui/Icon';

export function ActionTiles() {
  return (
    <View className="gap-2.5">
      <View className="flex-row gap-2.5">
        <ActionTile type="sale" icon="add-circle" />
        <ActionTile type="expense" icon="remove-circle" />
      </View>
      <View className="flex-row gap-2.5">
        <ActionTile type="credit_sale" icon="time" />
        <ActionTile type="payment" icon="wallet" />
      </View>
    </View>
  );
}

function ActionTile({ type, icon }: { type: EntryType | 'payment'; icon: IconName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const label = t(`ledger.actions.${type}`);

  function openForm() {
    if (type === 'payment') navigation.navigate('NewSettlement', { kind: type });
    else navigation.navigate('NewEntry', { type });
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={openForm}
      className="flex-1 active:opacity-70"
    >
      <Gradient
        name={KIND_APPEARANCES[type].tone}
        className="min-h-[68px] grow items-center justify-center gap-0.5 rounded-card p-2"
      >
        <Icon name={icon} color="inverse" size={24} />
        <AppText
          variant="small"
          weight="semibold"
          color="inverse"
          maxFontSizeMultiplier={1.5}
          className="text-center"
        >
          {label}
        </AppText>
      </Gradient>
    </Pressable>
  );
}
