import { View } from 'react-native';

import { AppText } from './AppText';
import { TINT_CLASS_NAMES } from './tints';
import type { Tone } from '../../theme/tokens';

export function Badge({ label, tone }: { label: string; tone: Tone }) {
  return (
    <View className={`shrink rounded-field px-2 py-px ${TINT_CLASS_NAMES[tone]}`}>
      <AppText variant="caption" weight="semibold" color={tone} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </View>
  );
}
