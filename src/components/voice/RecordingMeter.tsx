import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { VoiceProgress } from './VoiceProgress';
import { MAX_VOICE_DURATION_MS } from '../../domain/voiceNotes';
import type { VoiceRecorder } from '../../services/voice/voiceRecorder';

export function RecordingMeter({ recorder }: { recorder: VoiceRecorder }) {
  const { t } = useTranslation();
  const { durationMs, level } = useStore(recorder.store);
  return (
    <VoiceProgress
      title={t('voice.recording')}
      elapsedMs={durationMs}
      totalMs={MAX_VOICE_DURATION_MS}
      bar={{ label: t('voice.level'), fraction: level, tone: 'negative' }}
    />
  );
}
