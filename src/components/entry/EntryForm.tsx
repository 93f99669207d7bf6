import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { CategorySelect } from './CategorySelect';
import { CreditTermsChips } from './CreditTermsChips';
import { CustomerField } from './CustomerField';
import { EntryHeader } from './EntryHeader';
import { EntryNoteBar } from './EntryNoteBar';
import { EntrySaveButton } from './EntrySaveButton';
import { ItemChips } from './ItemChips';
import { ItemFields } from './ItemFields';
import { VoiceNoteField } from './VoiceNoteField';
import type { EntryDraft } from '../../domain/drafts';
import { entryFormSchema, type EntryFormValues } from '../../domain/entryForm';
import type { Recording } from '../../domain/voiceNotes';
import { useFormSubmit, type SaveValues } from '../../hooks/useFormSubmit';
import { useVoiceRecorder } from '../../hooks/useVoiceRecorder';
import { AmountFormLayout } from '../amount/AmountFormLayout';
import { OccurredAtChips } from '../amount/OccurredAtChips';
import { PaymentMethodChips } from '../amount/PaymentMethodChips';
import { KIND_APPEARANCES } from '../transactions/kindAppearances';
import { ChipRow } from '../ui/ChipRow';
import { DiscardGuard } from '../ui/DiscardGuard';
import { RecordButton } from '../voice/RecordButton';

interface Props {
  mode: 'new' | 'edit';
  defaultValues: EntryFormValues;
  onSave: SaveValues<EntryDraft>;
}

export function EntryForm({ mode, defaultValues, onSave }: Props) {
  const form = useForm({ defaultValues, resolver: zodResolver(entryFormSchema) });
  const { submit, isSubmitting, markSaved, isSaved } = useFormSubmit(form, onSave, {
    customer_ambiguous: 'customer',
  });
  const [type, source, voiceNote] = useWatch({
    control: form.control,
    name: ['type', 'source', 'voiceNote'],
  });
  const { tone } = KIND_APPEARANCES[type];
  const isCreditSale = type === 'credit_sale';
  const isFromNote = source === 'note';

  const { setValue } = form;
  const recorder = useVoiceRecorder(
    useCallback(
      (recording: Recording) => setValue('voiceNote', recording, { shouldDirty: true }),
      [setValue],
    ),
  );
  // A recording that is still running belongs to the record.
  const saveForm = () => void recorder.stop().then(submit);

  return (
    <FormProvider {...form}>
      <DiscardGuard form={form} isSaved={isSaved} />
      <AmountFormLayout
        header={<EntryHeader mode={mode} />}
        aboveAmount={mode === 'new' && <EntryNoteBar markSaved={markSaved} />}
        tone={tone}
        isFromNote={isFromNote}
        saveButton={<EntrySaveButton tone={tone} isBusy={isSubmitting} onPress={saveForm} />}
      >
        {isCreditSale && <CustomerField isSaleSaved={mode === 'edit'} />}
        {!isFromNote && <ItemChips type={type} />}
        <VoiceNoteField recorder={recorder} />
        <ItemFields
          type={type}
          trailing={<RecordButton recorder={recorder} hasVoiceNote={voiceNote !== null} />}
        />
        <ChipRow>
          {type === 'expense' && <CategorySelect />}
          {!isCreditSale && <PaymentMethodChips />}
          {isCreditSale && mode === 'new' && <CreditTermsChips />}
          <OccurredAtChips hasTime />
        </ChipRow>
      </AmountFormLayout>
    </FormProvider>
  );
}
