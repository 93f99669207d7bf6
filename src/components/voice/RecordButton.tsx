import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useStore } from 'zustand';

import type { VoiceRecorder } from '../../services/voice/voiceRecorder';
import { Icon } from '../ui/Icon';

declare module 'react-native' {
  interface PressableProps {
    /** React Native implements it, and declares it only in its opt-in strict types. */
    blockNativeResponder?: boolean;
  }
}

/** A thumb drifts while the phone is lifted to the mouth. */
const PRESS_RETENTION_OFFSET = 200;

interface Props {
  recorder: VoiceRecorder;
  hasVoiceNote?: boolean;
}

/** Records while it is held. With a screen reader, one activation starts and the next stops. */
export function RecordButton({ recorder, hasVoiceNote = false }: Props) {
  const { t } = useTranslation();
  const isRecording = useStore(recorder.store, (state) => state.isRecording);
  const idleLabel = t(hasVoiceNote ? 'voice.recordAgain' : 'voice.record');
  const toggleRecording = () => void (isRecording ? recorder.stop() : recorder.start());

  return (
    <Pressable
      role="button"
      aria-label={isRecording ? t('voice.stop') : idleLabel}
      // TalkBack sends the action, and VoiceOver the tap.
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={toggleRecording}
      onAccessibilityTap={toggleRecording}
      // Without these two, the scroll view takes a drifting thumb and the recording ends.
      blockNativeResponder
      cancelable={false}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPressIn={() => void recorder.start()}
      onPressOut={() => void recorder.stop()}
      className={`min-h-12 w-12 items-center justify-center rounded-field border active:opacity-80 ${isRecording ? 'border-negative bg-negative-tint' : 'border-border bg-surface'}`}
    >
      <Icon name="mic" color={isRecording ? 'negative' : 'brand'} size={22} />
    </Pressable>
  );
}
