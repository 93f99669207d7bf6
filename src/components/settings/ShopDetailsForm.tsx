import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  businessProfileFormSchema,
  createBusinessProfileValues,
} from '../../domain/businessProfileForm';
import type { BusinessProfile } from '../../domain/records';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRuntime } from '../../providers/runtime';
import { saveBusinessProfile } from '../../services/ledger/saveBusinessProfile';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { DiscardGuard } from '../ui/DiscardGuard';
import { FormTextField } from '../ui/FormTextField';
import { Notice } from '../ui/Notice';
import { ScrollBody } from '../ui/ScrollBody';
import { PHONE_FIELD_PROPS } from '../ui/TextField';

interface Props {
  profile: BusinessProfile;
  onSaved: () => void;
}

export function ShopDetailsForm({ profile, onSaved }: Props) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showSuccess } = useFeedback();
  const form = useForm({
    defaultValues: createBusinessProfileValues(profile),
    resolver: zodResolver(businessProfileFormSchema),
  });
  const { submit, isSubmitting, isSaved } = useFormSubmit(form, async (values, markSaved) => {
    await saveBusinessProfile(runtime, values);
    markSaved();
    onSaved();
    showSuccess(t('common.changesSaved'));
  });

  return (
    <>
      <DiscardGuard form={form} isSaved={isSaved} />
      <ScrollBody>
        <Notice icon="storefront" tone="brand" message={t('shop.hint')} />
        <FormTextField
          control={form.control}
          name="name"
          label={t('shop.name')}
          icon="storefront-outline"
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('phone')}
        />
        <FormTextField
          control={form.control}
          name="phone"
          label={t('shop.phone')}
          {...PHONE_FIELD_PROPS}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('paymentInstructions')}
        />
        <FormTextField
          control={form.control}
          name="paymentInstructions"
          label={t('shop.howToPay')}
          hint={t('shop.howToPayHint')}
          icon="card-outline"
          multiline
          submitBehavior="blurAndSubmit"
        />
      </ScrollBody>
      <BottomBar>
        <Button icon="checkmark" label={t('common.save')} isBusy={isSubmitting} onPress={submit} />
      </BottomBar>
    </>
  );
}
