import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AmountFormValues } from '../../domain/amountInput';
import { PAYMENT_METHODS } from '../../domain/records';
import { OptionChips } from '../ui/OptionChips';
import { createOptions } from '../ui/options';

export function PaymentMethodChips() {
  const { t } = useTranslation();
  const { field } = useController<AmountFormValues, 'paymentMethod'>({ name: 'paymentMethod' });
  return (
    <OptionChips
      options={createOptions(PAYMENT_METHODS, (method) => t(`ledger.methods.${method}`))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
