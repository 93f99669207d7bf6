import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';

import { describeRefusal } from './describeRefusal';
import { PayerSheet } from './PayerSheet';
import { selectCustomers } from '../../database/customers';
import {
  suggestFromNote,
  type EntryNote,
  type NoteRefusal,
  type PaymentSuggestion,
} from '../../domain/notes/suggestFromNote';
import type { Customer } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import type { RootStackParamList } from '../../navigation/routes';
import { useRuntime } from '../../providers/runtime';
import { useOpenSheet } from '../ui/SheetProvider';
import { TextButton } from '../ui/TextButton';
import { TextField } from '../ui/TextField';

export type PaymentParams = RootStackParamList['NewSettlement'];

interface Props {
  text: string;
  onChangeText: (text: string) => void;
  onEntry: (note: EntryNote) => void;
  onPayment: (params: PaymentParams) => void;
}

/** The quick note field. Suggest parses `text` and calls `onEntry` or `onPayment`, or shows an error. */
export function NoteBar({ text, onChangeText, onEntry, onPayment }: Props) {
  const { t } = useTranslation();
  const { database, haptics } = useRuntime();
  const openSheet = useOpenSheet();
  const { hideToast } = useFeedback();
  const isNarrowScreen = useIsNarrowScreen();
  const hasLargeFont = useWindowDimensions().fontScale > 1;
  const [refusal, setRefusal] = useState<NoteRefusal>();

  async function suggestPayment({ amountKobo, paymentMethod, payers }: PaymentSuggestion) {
    const needsChoice = payers.length > 1;
    const payer = needsChoice
      ? await openSheet<Customer>((close) => <PayerSheet payers={payers} onPick={close} />)
      : payers[0];
    if (needsChoice && !payer) return;
    onPayment({
      kind: 'payment',
      customerId: payer?.id,
      amountKobo,
      paymentMethod: paymentMethod ?? undefined,
      source: 'note',
    });
  }

  const { run: suggestRecord } = useAction(async () => {
    const suggestion = suggestFromNote(text, await database.read(selectCustomers));
    if (suggestion.kind === 'refusal') {
      // On a short screen, the previous save's toast would cover the message.
      hideToast();
      setRefusal(suggestion);
      haptics.playEffect('error');
      return;
    }
    setRefusal(undefined);
    haptics.playEffect('light');
    Keyboard.dismiss();
    if (suggestion.kind === 'entry') onEntry(suggestion.note);
    else await suggestPayment(suggestion);
  });

  function handleChangeText(nextText: string) {
    setRefusal(undefined);
    onChangeText(nextText);
  }

  // No `maxLength`: it would silently cut a pasted text, and Suggest names the limit instead.
  return (
    <TextField
      isLabelHidden
      label={t('notes.label')}
      placeholder={t(isNarrowScreen && hasLargeFont ? 'notes.shortExample' : 'notes.example')}
      icon={isNarrowScreen ? undefined : 'create-outline'}
      autoCorrect={false}
      enterKeyHint="go"
      value={text}
      onChangeText={handleChangeText}
      onSubmitEditing={() => suggestRecord()}
      errorMessage={refusal && describeRefusal(t, refusal)}
      trailing={<TextButton label={t('notes.suggest')} onPress={suggestRecord} />}
    />
  );
}
