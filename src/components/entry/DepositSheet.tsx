import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { amountFormSchema } from '../../domain/amountInput';
import { createPresetAmount, EMPTY_AMOUNT_INPUT } from '../../domain/calculator';
import type { Deposit } from '../../domain/drafts';
import { AmountField } from '../amount/AmountField';
import { AmountKeypad } from '../amount/AmountKeypad';
import { PaymentMethodChips } from '../amount/PaymentMethodChips';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ChipRow } from '../ui/ChipRow';
import { Sheet } from '../ui/Sheet';

interface Props {
  deposit: Deposit | null;
  /** Receives null when the deposit is removed. */
  onDone: (deposit: Deposit | null) => void;
}

export function DepositSheet({ deposit, onDone }: Props) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(amountFormSchema),
    defaultValues: {
      amount: deposit ? createPresetAmount(deposit.amountKobo) : EMPTY_AMOUNT_INPUT,
      paymentMethod: deposit?.paymentMethod ?? 'cash',
    },
  });
  const submit = form.handleSubmit(({ amount, paymentMethod }) =>
    onDone({ amountKobo: amount, paymentMethod }),
  );

  return (
    <FormProvider {...form}>
      <Sheet title={t('credit.paidNow')} message={t('credit.paidNowMessage')}>
        <AmountField tone="brand" />
        <ChipRow>
          <PaymentMethodChips />
        </ChipRow>
        <AmountKeypad />
        <ButtonRow>
          {deposit && (
            <Button variant="outline" label={t('common.remove')} onPress={() => onDone(null)} />
          )}
          <Button tone="brand" label={t('common.done')} onPress={() => void submit()} />
        </ButtonRow>
      </Sheet>
    </FormProvider>
  );
}
