import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { NoteBar, type PaymentParams } from './NoteBar';
import { createBlankEntryValues } from '../../domain/entryForm';
import { applyNote } from '../../domain/notes/applyNote';
import type { EntryNote } from '../../domain/notes/suggestFromNote';
import { useNoteSaved } from '../../hooks/useNoteSaved';

/** Keeps its text until the form that it opens is saved, so going back loses nothing. */
export function HomeNoteBar() {
  const navigation = useNavigation();
  const listenForSave = useNoteSaved();
  const [text, setText] = useState('');
  const clearText = () => setText('');

  function openEntry(note: EntryNote) {
    listenForSave(clearText);
    const values = applyNote(createBlankEntryValues(note.type), note);
    navigation.navigate('NewEntry', { ...values, noteText: text });
  }

  function openPayment(params: PaymentParams) {
    listenForSave(clearText);
    navigation.navigate('NewSettlement', params);
  }

  return <NoteBar text={text} onChangeText={setText} onEntry={openEntry} onPayment={openPayment} />;
}
