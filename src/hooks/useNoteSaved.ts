import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { DeviceEventEmitter } from 'react-native';

// An event, because route parameters must be serializable and so cannot carry a callback.
const NOTE_SAVED_EVENT = 'jarabook.noteSaved';

/** Tells the note bar that opened the current form that its note is now a record. */
export function emitNoteSaved() {
  DeviceEventEmitter.emit(NOTE_SAVED_EVENT);
}

/**
 * Returns a function to call before opening a form for a note. Its `onSaved` runs if that form
 * saves, and is dropped when the merchant comes back without saving.
 */
export function useNoteSaved() {
  const navigation = useNavigation();
  const onSavedRef = useRef<(() => void) | null>(null);

  useEffect(() => {
    const subscription = DeviceEventEmitter.addListener(NOTE_SAVED_EVENT, () =>
      onSavedRef.current?.(),
    );
    const removeFocusListener = navigation.addListener('focus', () => {
      onSavedRef.current = null;
    });
    return () => {
      subscription.remove();
      removeFocusListener();
    };
  }, [navigation]);

  return function listenForSave(onSaved: () => void) {
    onSavedRef.current = onSaved;
  };
}
