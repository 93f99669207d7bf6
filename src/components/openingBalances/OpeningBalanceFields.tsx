import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type {
  OpeningBalanceFormValues,
  OpeningBalanceDetails,
} from '../../domain/openingBalanceForm';
import { DiscardGuard } from '../ui/DiscardGuard';
import { FormTextField } from '../ui/FormTextField';
import { PHONE_FIELD_PROPS } from '../ui/TextField';

interface Props {
  form: UseFormReturn<OpeningBalanceFormValues, unknown, OpeningBalanceDetails>;
  onSubmit: () => void;
}

/** The keyboard's action key moves through the fields, then saves, and the keyboard stays open. */
export function OpeningBalanceFields({ form, onSubmit }: Props) {
  const { t } = useTranslation();
  const commonProps = { control: form.control, submitBehavior: 'submit' } as const;
  return (
    <>
      <DiscardGuard form={form} />
      <FormTextField
        {...commonProps}
        name="name"
        label={t('customers.name')}
        icon="person-outline"
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('amount')}
      />
      <FormTextField
        {...commonProps}
        name="amount"
        label={t('openingBalances.amount')}
        icon="cash-outline"
        inputMode="decimal"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormTextField
        {...commonProps}
        name="phone"
        label={t('customers.optionalPhone')}
        {...PHONE_FIELD_PROPS}
        enterKeyHint="done"
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}
