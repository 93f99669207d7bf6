import { View } from 'react-native';

import { useTheme } from '../../providers/ThemeProvider';
import type { Tone } from '../../theme/tokens';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
}

export function ProgressBar({ label, fraction, tone = 'brand' }: Props) {
  const { colors } = useTheme();
  const percent = Math.ceil(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 self-stretch rounded-full bg-border"
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: colors[tone] }}
      />
    </View>
  );
}
