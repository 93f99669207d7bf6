import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountShortcutChips } from './AmountShortcutChips';
import { SettlementCustomerCard } from './SettlementCustomerCard';
import { createPresetAmount } from '../../domain/calculator';
import type { SettlementDraft } from '../../domain/drafts';
import type { Customer, PaymentMethod, Transaction } from '../../domain/records';
import { createSettlementFormSchema } from '../../domain/settlementForm';
import { getSettlementLimit, type SettlementKind } from '../../domain/transactionKinds';
import { useFormSubmit, type SaveValues } from '../../hooks/useFormSubmit';
import { AmountFormLayout } from '../amount/AmountFormLayout';
import { OccurredAtChips } from '../amount/OccurredAtChips';
import { PaymentMethodChips } from '../amount/PaymentMethodChips';
import { KIND_APPEARANCES } from '../transactions/kindAppearances';
import { Button } from '../ui/Button';
import { ChipRow } from '../ui/ChipRow';
import { DiscardGuard } from '../ui/DiscardGuard';
import { ScreenHeader } from '../ui/ScreenHeader';

export interface SettlementFormProps {
  title: string;
  kind: SettlementKind;
  customer: Customer;
  /** The stored row, when it is being edited. */
  previous?: Transaction;
  /** Defaults to the stored amount, or else to the whole balance. */
  initialAmountKobo?: number;
  initialPaymentMethod?: PaymentMethod;
  isFromNote?: boolean;
  onChangeCustomer?: () => void;
  onSave: SaveValues<SettlementDraft>;
}

export function SettlementForm(props: SettlementFormProps) {
  const { title, kind, customer, previous, onChangeCustomer, onSave } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const limitKobo = getSettlementLimit(kind, customer, previous);
  const { tone } = KIND_APPEARANCES[kind];

  const form = useForm({
    resolver: zodResolver(createSettlementFormSchema(limitKobo)),
    defaultValues: {
      amount: createPresetAmount(props.initialAmountKobo ?? previous?.amount ?? limitKobo),
      paymentMethod: props.initialPaymentMethod ?? previous?.paymentMethod ?? 'cash',
      occurredAt: previous?.occurredAt ?? null,
    },
  });
  const { submit, isSubmitting, isSaved } = useFormSubmit(
    form,
    ({ amount, ...values }, markSaved) =>
      onSave({ ...values, kind, customerId: customer.id, amountKobo: amount }, markSaved),
    { amount_exceeds_balance: 'amount' },
  );

  return (
    <FormProvider {...form}>
      <DiscardGuard form={form} isSaved={isSaved} />
      <AmountFormLayout
        header={<ScreenHeader title={title} onBack={navigation.goBack} />}
        aboveAmount={<SettlementCustomerCard customer={customer} onPress={onChangeCustomer} />}
        tone={tone}
        isFromNote={props.isFromNote}
        saveButton={
          <Button
            icon="checkmark"
            tone={tone}
            label={t(`settlement.save.${kind}`)}
            isBusy={isSubmitting}
            onPress={submit}
          />
        }
      >
        <AmountShortcutChips limitKobo={limitKobo} />
        <ChipRow>
          {kind !== 'write_off' && <PaymentMethodChips />}
          <OccurredAtChips />
        </ChipRow>
      </AmountFormLayout>
    </FormProvider>
  );
}
