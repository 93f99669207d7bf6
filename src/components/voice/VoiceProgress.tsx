import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { formatDuration } from '../../domain/voiceNotes';
import { AppText } from '../ui/AppText';
import { NumericText } from '../ui/NumericText';
import { ProgressBar } from '../ui/ProgressBar';

interface Props {
  title: string;
  elapsedMs: number;
  totalMs: number;
  bar: ComponentProps<typeof ProgressBar>;
}

export function VoiceProgress({ title, elapsedMs, totalMs, bar }: Props) {
  return (
    <View className="flex-1 gap-1 py-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText variant="small" weight="medium" maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        <NumericText variant="small">
          {`${formatDuration(Math.min(elapsedMs, totalMs))} / ${formatDuration(totalMs)}`}
        </NumericText>
      </View>
      <ProgressBar {...bar} />
    </View>
  );
}
