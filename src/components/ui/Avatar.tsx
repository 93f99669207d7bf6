import { View } from 'react-native';

import { AppText } from './AppText';
import { TINT_CLASS_NAMES } from './tints';
import type { Tone } from '../../theme/tokens';

export function Avatar({ initials, tone = 'brand' }: { initials: string; tone?: Tone }) {
  return (
    <View
      aria-hidden
      className={`h-10 w-10 items-center justify-center rounded-full ${TINT_CLASS_NAMES[tone]}`}
    >
      <AppText variant="small" weight="bold" color={tone} allowFontScaling={false}>
        {initials}
      </AppText>
    </View>
  );
}
