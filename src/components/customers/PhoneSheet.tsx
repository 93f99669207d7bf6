import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Customer } from '../../domain/records';
import { phoneFormSchema } from '../../domain/validation';
import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../providers/runtime';
import { editCustomer } from '../../services/customers/saveCustomer';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';
import { PHONE_FIELD_PROPS } from '../ui/TextField';

interface Props {
  customer: Customer;
  onSaved: (phone: string) => void;
}

/** Asks for the number to call, and stores it on the customer. */
export function PhoneSheet({ customer: { id, name }, onSaved }: Props) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const form = useForm({ defaultValues: { phone: '' }, resolver: zodResolver(phoneFormSchema) });

  async function savePhone({ phone }: { phone: string }) {
    await editCustomer(runtime, id, { phone });
    onSaved(phone);
  }
  const { run: submit, isRunning } = useAction(() => form.handleSubmit(savePhone)());

  return (
    <Sheet title={t('reminder.callTitle', { name })} message={t('reminder.callMessage')}>
      <FormTextField
        control={form.control}
        name="phone"
        label={t('customers.phone')}
        {...PHONE_FIELD_PROPS}
        autoFocus
        onSubmitEditing={() => submit()}
      />
      <Button icon="call" label={t('reminder.saveAndCall')} isBusy={isRunning} onPress={submit} />
    </Sheet>
  );
}
