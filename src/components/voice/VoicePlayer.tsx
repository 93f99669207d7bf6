import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { DeleteVoiceNoteButton } from './DeleteVoiceNoteButton';
import { VoiceProgress } from './VoiceProgress';
import type { VoiceNote } from '../../domain/voiceNotes';
import { useVoicePlayback } from '../../hooks/useVoicePlayback';
import { useTheme } from '../../providers/ThemeProvider';
import { Icon, type IconName } from '../ui/Icon';
import { InlineError } from '../ui/InlineError';

interface Props {
  note: Pick<VoiceNote, 'id' | 'durationMs'>;
  onDelete: () => void;
}

export function VoicePlayer({ note: { id, durationMs }, onDelete }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { positionMs, isPlaying, isLoading, errorMessage, togglePlayback } = useVoicePlayback(id);

  function describeControl(): { icon: IconName; label: string } {
    if (errorMessage !== undefined) return { icon: 'refresh', label: t('common.retry') };
    if (isPlaying) return { icon: 'pause', label: t('voice.pause') };
    return { icon: 'play', label: t('voice.play') };
  }
  const { icon, label } = describeControl();

  return (
    <View className="gap-1">
      <View className="flex-row items-center">
        <Pressable
          role="button"
          aria-label={label}
          aria-busy={isLoading}
          hitSlop={2}
          onPress={togglePlayback}
          className="mr-3 h-11 w-11 items-center justify-center rounded-full bg-brand-tint active:opacity-60"
        >
          {isLoading ? (
            <ActivityIndicator aria-hidden color={colors.brand} />
          ) : (
            <Icon name={icon} color="brand" />
          )}
        </Pressable>
        <VoiceProgress
          title={t('voice.title')}
          elapsedMs={positionMs}
          totalMs={durationMs}
          bar={{ label: t('voice.title'), fraction: positionMs / Math.max(durationMs, 1) }}
        />
        <DeleteVoiceNoteButton onPress={onDelete} />
      </View>
      <InlineError message={errorMessage} />
    </View>
  );
}
