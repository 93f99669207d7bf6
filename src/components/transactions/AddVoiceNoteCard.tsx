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
  const { t } = useTranslation();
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

  return (
    <Card className="gap-2 px-3.5 py-3">
      <RecorderNotice recorder={recorder} />
      <View className="flex-row items-center gap-3">
        {isRecording ? (
          <RecordingMeter recorder={recorder} />
        ) : (
          <View className="flex-1">
            <AppText variant="small" weight="medium">
              {t('voice.title')}
            </AppText>
            <AppText variant="caption" color="hint">
              {t('voice.holdHint')}
            </AppText>
          </View>
        )}
        <RecordButton recorder={recorder} />
      </View>
    </Card>
  );
}
