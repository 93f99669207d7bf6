import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CustomerLanguageChip } from './CustomerLanguageChip';
import { reminderFormSchema } from '../../domain/customerForm';
import { useAction } from '../../hooks/useAction';
import { useCustomerLanguage } from '../../hooks/useCustomerLanguage';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useRuntime } from '../../providers/runtime';
import { editCustomer } from '../../services/customers/saveCustomer';
import {
  composeReminder,
  REMINDER_TONES,
  type ReminderDetails,
  type ReminderTone,
} from '../../services/reminders/composeReminder';
import { openReminder, type ReminderChannel } from '../../services/reminders/openReminder';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { FormTextField } from '../ui/FormTextField';
import { OptionChips } from '../ui/OptionChips';
import { createOptions } from '../ui/options';
import { Sheet } from '../ui/Sheet';
import { PHONE_FIELD_PROPS, TextField } from '../ui/TextField';

interface Props {
  details: ReminderDetails;
  onDone: () => void;
}

export function ReminderSheet({ details, onDone }: Props) {
  const { customer } = details;
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { language, changeLanguage, translateForCustomer } = useCustomerLanguage(customer);
  const [tone, setTone] = useState<ReminderTone>('gentle');
  const form = useForm({ defaultValues: { phone: '' }, resolver: zodResolver(reminderFormSchema) });

  // Each tone and language keeps its own edit, so that trying another loses no typing.
  const [editedTexts, setEditedTexts] = useState<Record<string, string>>({});
  const variantKey = `${tone}:${language}`;
  const text = editedTexts[variantKey] ?? composeReminder(translateForCustomer, details, tone);

  const { run: openChannel } = useAction((channel: ReminderChannel) =>
    form.handleSubmit(async ({ phone }) => {
      if (phone !== null) await editCustomer(runtime, customer.id, { phone });
      await openReminder(runtime, { channel, phone: phone ?? customer.phone, text });
      onDone();
    })(),
  );

  return (
    <Sheet
      title={t('reminder.title', { name: customer.name })}
      footer={<ChannelButtons onPress={openChannel} />}
    >
      {customer.phone === null && (
        <FormTextField
          control={form.control}
          name="phone"
          label={t('customers.phone')}
          hint={t('reminder.phoneHint')}
          {...PHONE_FIELD_PROPS}
        />
      )}
      <View className="flex-row flex-wrap items-center gap-x-2">
        <OptionChips
          options={createOptions(REMINDER_TONES, (option) => t(`reminder.${option}.label`))}
          value={tone}
          onChange={setTone}
        />
        <CustomerLanguageChip value={language} onChange={changeLanguage} />
      </View>
      <TextField
        isLabelHidden
        multiline
        label={t('reminder.message')}
        value={text}
        onChangeText={(editedText) => setEditedTexts({ ...editedTexts, [variantKey]: editedText })}
      />
    </Sheet>
  );
}

/** On a short screen the labels are the channels' names alone, so that both fit on one line. */
function ChannelButtons({ onPress }: { onPress: (channel: ReminderChannel) => void }) {
  const { t } = useTranslation();
  const labelGroup = useIsShortScreen() ? 'channels' : 'send';
  return (
    <ButtonRow>
      <Button
        icon="logo-whatsapp"
        tone="positive"
        label={t(`reminder.${labelGroup}.whatsapp`)}
        onPress={() => onPress('whatsapp')}
      />
      <Button
        variant="outline"
        icon="chatbubble-outline"
        label={t(`reminder.${labelGroup}.sms`)}
        onPress={() => onPress('sms')}
      />
    </ButtonRow>
  );
}
