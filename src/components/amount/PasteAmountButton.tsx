import { memo } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AmountFormValues } from '../../domain/amountInput';
import { createPresetAmount } from '../../domain/calculator';
import { parseNaira } from '../../domain/money';
import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../providers/runtime';
import { IconButton } from '../ui/IconButton';

export const PasteAmountButton = memo(function PasteAmountButton() {
  const { t } = useTranslation();
  const { readClipboardText } = useRuntime();
  const { setValue, setError } = useFormContext<AmountFormValues>();

  const { run: pasteAmount } = useAction(async () => {
    const parsed = parseNaira(await readClipboardText());
    if (!parsed.ok) {
      setError('amount', { message: parsed.code });
      return;
    }
    const amount = { ...createPresetAmount(parsed.amountKobo), isPreset: false };
    setValue('amount', amount, { shouldDirty: true, shouldValidate: true });
  });

  return (
    <IconButton
      variant="plain"
      icon="clipboard-outline"
      label={t('entry.pasteAmount')}
      onPress={pasteAmount}
    />
  );
});
