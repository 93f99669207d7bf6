import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useEntryChanges } from './useEntryChanges';
import type { EntryFormValues } from '../../domain/entryForm';
import { applyQuantity } from '../../domain/entryItems';
import type { EntryType } from '../../domain/transactionKinds';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { translateFieldError } from '../../i18n/errorMessages';
import { InlineError } from '../ui/InlineError';
import { TextField } from '../ui/TextField';

interface Props {
  type: EntryType;
  /** A control at the end of the row. */
  trailing: ReactNode;
}

export function ItemFields({ type, trailing }: Props) {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const applyChanges = useEntryChanges();
  const {
    field: { ref: descriptionRef, value: description, onChange: setDescription },
    fieldState: descriptionState,
  } = useController<EntryFormValues, 'description'>({ name: 'description' });
  const {
    field: { ref: quantityRef, value: quantity },
    fieldState: quantityState,
  } = useController<EntryFormValues, 'quantity'>({ name: 'quantity' });
  const descriptionLabel = t(type === 'expense' ? 'entry.expenseItem' : 'entry.saleItem');

  return (
    <View className="gap-1.5">
      <View className="flex-row gap-2">
        <View className="flex-1">
          <TextField
            ref={descriptionRef}
            isLabelHidden
            label={descriptionLabel}
            placeholder={isNarrowScreen ? t('entry.itemShort') : descriptionLabel}
            value={description}
            onChangeText={setDescription}
            isInvalid={descriptionState.invalid}
          />
        </View>
        <View className="w-[70px]">
          <TextField
            ref={quantityRef}
            isLabelHidden
            label={t('entry.quantity')}
            placeholder={t('entry.quantityShort')}
            inputMode="decimal"
            maxFontSizeMultiplier={1.1}
            selectTextOnFocus
            value={quantity}
            onChangeText={(text) => applyChanges((values) => applyQuantity(values, text))}
            isInvalid={quantityState.invalid}
          />
        </View>
        {trailing}
      </View>
      <InlineError message={translateFieldError(t, descriptionState.error)} />
      <InlineError message={translateFieldError(t, quantityState.error)} />
    </View>
  );
}
