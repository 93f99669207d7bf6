import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AmountFormValues } from '../../domain/amountInput';
import { createPresetAmount } from '../../domain/calculator';
import { formatNaira, KOBO_PER_NAIRA } from '../../domain/money';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';

export function AmountShortcutChips({ limitKobo }: { limitKobo: number }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext<AmountFormValues>();
  const halfKobo = Math.floor(limitKobo / 2 / KOBO_PER_NAIRA) * KOBO_PER_NAIRA;
  const shortcuts = [
    { labelKey: 'settlement.all', amountKobo: limitKobo },
    { labelKey: 'settlement.half', amountKobo: halfKobo },
  ] as const;

  function setAmount(amountKobo: number) {
    setValue('amount', createPresetAmount(amountKobo), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <View className="-mb-1.5">
      <ChipGroup>
        {shortcuts
          .filter(({ amountKobo }) => amountKobo > 0)
          .map(({ labelKey, amountKobo }) => (
            <Chip
              key={labelKey}
              label={t(labelKey, { amount: formatNaira(amountKobo) })}
              onPress={() => setAmount(amountKobo)}
            />
          ))}
      </ChipGroup>
    </View>
  );
}
