import { memo, useDeferredValue } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { amountInputSchema, type AmountFormValues } from '../../domain/amountInput';
import { formatNaira } from '../../domain/money';
import type { Tone } from '../../theme/tokens';
import { Button } from '../ui/Button';

interface Props {
  tone: Tone;
  isBusy: boolean;
  onPress: () => void;
}

const MemoizedButton = memo(Button);

export function EntrySaveButton(buttonProps: Props) {
  const { t } = useTranslation();
  const amount = useWatch<AmountFormValues, 'amount'>({ name: 'amount' });
  const amountKobo = amountInputSchema.safeParse(amount).data;
  const label =
    amountKobo === undefined
      ? t('common.save')
      : t('entry.saveAmount', { amount: formatNaira(amountKobo) });
  // Deferred, so that a typed digit is drawn before the button's label follows it.
  return <MemoizedButton icon="checkmark" label={useDeferredValue(label)} {...buttonProps} />;
}
