import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../providers/runtime';
import type { VoiceRecorder } from '../../services/voice/voiceRecorder';
import { AppText } from '../ui/AppText';
import { InlineError } from '../ui/InlineError';
import { TextButton } from '../ui/TextButton';

interface Props {
  recorder: VoiceRecorder;
  /** Omits the advice to save without a voice note. */
  isRecordSaved?: boolean;
}

/** Says why the last press left no recording. */
export function RecorderNotice({ recorder, isRecordSaved = false }: Props) {
  const { t } = useTranslation();
  const { links } = useRuntime();
  const { run: openSettings } = useAction(() => links.openAppSettings());
  const notice = useStore(recorder.store, (state) => state.notice);

  switch (notice) {
    case null:
      return null;
    case 'granted':
    case 'tooShort':
      return (
        <AppText
          aria-live="polite"
          variant="small"
          weight="semibold"
          color="brand"
          maxFontSizeMultiplier={1.4}
        >
          {t(`voice.${notice}`)}
        </AppText>
      );
    case 'denied':
      return (
        <View className="flex-row flex-wrap items-center justify-end gap-x-3">
          <View className="min-w-44 flex-1">
            <InlineError
              message={t(isRecordSaved ? 'voice.deniedOnSavedRecord' : 'voice.denied')}
            />
          </View>
          <TextButton label={t('voice.allow')} onPress={openSettings} />
        </View>
      );
    case 'storageFull':
      return <InlineError message={t('errors.storage_full')} />;
    case 'failed':
      return <InlineError message={t('voice.recordFailed')} />;
  }
}
