import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useRef } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { useEntryChanges } from './useEntryChanges';
import { createBlankEntryValues, type EntryFormValues } from '../../domain/entryForm';
import { applyNote } from '../../domain/notes/applyNote';
import type { EntryNote } from '../../domain/notes/suggestFromNote';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useNoteSaved } from '../../hooks/useNoteSaved';
import { NoteBar, type PaymentParams } from '../notes/NoteBar';

/** `markSaved` lets the form close without the question about unsaved input. */
export function EntryNoteBar({ markSaved }: { markSaved: () => void }) {
  const navigation = useNavigation();
  const route = useRoute();
  const isShortScreen = useIsShortScreen();
  const listenForSave = useNoteSaved();
  const applyChanges = useEntryChanges();
  const { control, getValues, getFieldState } = useFormContext<EntryFormValues>();
  const {
    field: { value: text, onChange: setText },
  } = useController({ control, name: 'noteText' });
  // A second note starts from these, so that it keeps nothing that only the first one said.
  const valuesBeforeNoteRef = useRef(createBlankEntryValues('sale'));

  function fillForm(note: EntryNote) {
    applyChanges((values) => {
      if (values.source !== 'note') valuesBeforeNoteRef.current = values;
      return applyNote(valuesBeforeNoteRef.current, note);
    });
  }

  function removeForm() {
    markSaved();
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ key }) => key !== route.key);
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }

  // The payment opens above this form, so that going back finds the note as it was typed.
  function openPayment(params: PaymentParams) {
    const names = Object.keys(getValues()) as (keyof EntryFormValues)[];
    const hasOtherInput = names.some((name) => name !== 'noteText' && getFieldState(name).isDirty);
    listenForSave(hasOtherInput ? () => setText('') : removeForm);
    navigation.navigate('NewSettlement', params);
  }

  return (
    <View className={`px-4 ${isShortScreen ? 'pt-1.5' : 'pt-3'}`}>
      <NoteBar text={text} onChangeText={setText} onEntry={fillForm} onPayment={openPayment} />
    </View>
  );
}
