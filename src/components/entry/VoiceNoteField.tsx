import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { EntryFormValues } from '../../domain/entryForm';
import { useUnsavedAudioCleanup } from '../../hooks/audioCleanup';
import type { VoiceRecorder } from '../../services/voice/voiceRecorder';
import { RecorderNotice } from '../voice/RecorderNotice';
import { RecordingMeter } from '../voice/RecordingMeter';
import { StoredVoiceNote } from '../voice/StoredVoiceNote';
import { VoicePlayer } from '../voice/VoicePlayer';

/** Shows the running recording, or the form's `voiceNote`. It sits above the recording thumb. */
export function VoiceNoteField({ recorder }: { recorder: VoiceRecorder }) {
  const isRecording = useStore(recorder.store, (state) => state.isRecording);
  const {
    field: { value: note, onChange },
    formState: { defaultValues },
  } = useController<EntryFormValues, 'voiceNote'>({ name: 'voiceNote' });
  useUnsavedAudioCleanup(note?.id);
  useUnsavedAudioCleanup(defaultValues?.voiceNote?.id);
  const deleteNote = () => onChange(null);

  if (isRecording) {
    return (
      <View className="min-h-[54px] flex-row items-center rounded-field border border-negative bg-surface px-3">
        <RecordingMeter recorder={recorder} />
      </View>
    );
  }
  return (
    <>
      {note && (
        <View className="rounded-field border border-border bg-surface py-0.5 pl-1.5">
          {note.kind === 'stored' ? (
            <StoredVoiceNote id={note.id} onDelete={deleteNote} />
          ) : (
            <VoicePlayer key={note.id} note={note} onDelete={deleteNote} />
          )}
        </View>
      )}
      <RecorderNotice recorder={recorder} />
    </>
  );
}
