import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NamesakeList } from './NamesakeList';
import {
  customerFormSchema,
  type CustomerDetails,
  type CustomerFormValues,
} from '../../domain/customerForm';
import { useFormSubmit, type SaveValues } from '../../hooks/useFormSubmit';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { DiscardGuard } from '../ui/DiscardGuard';
import { FormTextField } from '../ui/FormTextField';
import { ScrollBody } from '../ui/ScrollBody';
import { PHONE_FIELD_PROPS } from '../ui/TextField';

interface Props {
  /** The customer being edited. */
  customerId?: string;
  defaultValues: CustomerFormValues;
  onSave: SaveValues<CustomerDetails>;
}

export function CustomerForm({ customerId, defaultValues, onSave }: Props) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues, resolver: zodResolver(customerFormSchema) });
  const { submit, isSubmitting, isSaved } = useFormSubmit(form, onSave);
  const name = useWatch({ control: form.control, name: 'name' });

  return (
    <>
      <DiscardGuard form={form} isSaved={isSaved} />
      <ScrollBody>
        <FormTextField
          control={form.control}
          name="name"
          label={t('customers.name')}
          icon="person-outline"
          autoFocus={customerId === undefined}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('phone')}
        />
        <FormTextField
          control={form.control}
          name="phone"
          label={t('customers.optionalPhone')}
          {...PHONE_FIELD_PROPS}
          onSubmitEditing={() => submit()}
        />
        <NamesakeList name={name} excludedId={customerId} />
      </ScrollBody>
      <BottomBar>
        <Button icon="checkmark" label={t('common.save')} isBusy={isSubmitting} onPress={submit} />
      </BottomBar>
    </>
  );
}
