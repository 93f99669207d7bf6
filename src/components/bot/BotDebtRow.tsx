import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { PlannedDebt } from '../../domain/bot/importPlan';
import { foldText } from '../../domain/text';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { joinDetails } from '../ui/joinDetails';
import { MAX_SUBTITLE_FONT_SCALE, MAX_TITLE_FONT_SCALE } from '../ui/ListRow';
import { NumericText } from '../ui/NumericText';

function describeMatch(t: TFunction, { debt, customer }: PlannedDebt): string {
  if (customer === null) return t('bot.pickCustomer');
  const { name, phone, searchKey, isNew } = customer;
  const hasBothPhones = phone !== null && debt.phone !== null;
  if (hasBothPhones && phone !== debt.phone) return t('bot.joinsWithOtherPhone', { name });
  if (isNew && searchKey === foldText(debt.customerName)) return t('bot.newCustomer');
  return t(hasBothPhones ? 'bot.joinsByPhone' : 'bot.joins', { name });
}

interface Props {
  planned: PlannedDebt;
  onToggle: (planned: PlannedDebt) => void;
  onOpenOptions: (planned: PlannedDebt) => void;
}

export function BotDebtRow({ planned, onToggle, onOpenOptions }: Props) {
  const { debt, customer, isChecked } = planned;
  const { t } = useTranslation();
  const { formatAmount, formatDay } = useFormatters();
  return (
    <View className="flex-row items-center">
      <Pressable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => onToggle(planned)}
        className="flex-1 flex-row items-center gap-3 py-2.5 pl-3.5 active:opacity-60"
      >
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          color={isChecked ? 'brand' : 'hint'}
          size={26}
        />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <AppText
              weight="semibold"
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
              className="shrink"
            >
              {debt.customerName}
            </AppText>
            <NumericText color="warning">{formatAmount(debt.amount)}</NumericText>
          </View>
          <AppText variant="caption" color="hint" maxFontSizeMultiplier={MAX_SUBTITLE_FONT_SCALE}>
            {joinDetails([debt.note, formatDay(debt.createdAt)])}
          </AppText>
          <AppText
            variant="caption"
            weight="semibold"
            color={customer ? 'secondary' : 'negative'}
            maxFontSizeMultiplier={MAX_SUBTITLE_FONT_SCALE}
          >
            {describeMatch(t, planned)}
          </AppText>
        </View>
      </Pressable>
      <IconButton
        variant="plain"
        icon="ellipsis-vertical"
        label={t('bot.options', { name: debt.customerName })}
        onPress={() => onOpenOptions(planned)}
      />
    </View>
  );
}
