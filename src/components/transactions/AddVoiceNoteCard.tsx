import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { Recording } from '../../domain/voiceNotes';
import { useFeedback } from '../../hooks/useFeedback';
import { useVoiceRecorder } from '../../hooks/useVoiceRecorder';
import { useRuntime } from '../../providers/runtime';
import { saveVoiceNote } from '../../services/voice/saveVoiceNote';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { RecordButton } from '../voice/RecordButton';
import { RecorderNotice } from '../voice/RecorderNotice';
import { RecordingMeter } from '../voice/RecordingMeter';

export function AddVoiceNoteCard({ transactionId }: { transactionId: string }) {
  const runtime = useRuntime();
  const { showError } = useFeedback();
  const recorder = useVoiceRecorder(
    useCallback(
      (recording: Recording) =>
        void saveVoiceNote(runtime, transactionId, recording).catch(showError),
      [runtime, transactionId, showError],
    ),
  );
  const isRecording = useStore(recorder.store, (state) => state.isRecording);
  const hasNotice = useStore(recorder.store, (state) => state.notice !== null);

  return (
    // The notice is beside the microphone, so that it does not move the button from under the thumb.
    <Card className="flex-row items-start gap-3 px-3.5 py-3">
      {isRecording ? (
        <RecordingMeter recorder={recorder} />
      ) : (
        <View className="min-h-12 flex-1 justify-center">
          {hasNotice ? <RecorderNotice recorder={recorder} isRecordSaved /> : <RecordingHint />}
        </View>
      )}
      <RecordButton recorder={recorder} />
    </Card>
  );
}

function RecordingHint() {
  const { t } = useTranslation();

  return (
    <>
      <AppText variant="small" weight="medium">
        {t('voice.title')}
      </AppText>
      <AppText variant="caption" color="hint">
        {t('voice.holdHint')}
      </AppText>
    </>
  );
}
