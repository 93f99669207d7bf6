import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Transaction } from '../../domain/records';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { TextButton } from '../ui/TextButton';

interface Props {
  transaction: Transaction;
  onUndo: () => void;
}

/** Confirms a save above the form, because the open keyboard would cover a toast. */
export function LastSaveBar({ transaction: { amount, customerName }, onUndo }: Props) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  return (
    <View className="mx-4 mt-2 flex-row items-center gap-2.5 rounded-field bg-positive-tint px-3">
      <Icon name="checkmark-circle" color="positive" />
      <AppText
        aria-live="polite"
        variant="small"
        weight="semibold"
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        className="flex-1"
      >
        {t('openingBalances.saved', { amount: formatAmount(amount), name: customerName })}
      </AppText>
      <TextButton label={t('common.undo')} onPress={onUndo} />
    </View>
  );
}
