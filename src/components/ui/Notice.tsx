import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TINT_CLASS_NAMES } from './tints';
import type { Tone } from '../../theme/tokens';

interface Props {
  message: string;
  icon?: IconName;
  tone?: Tone;
}

export function Notice({ message, icon = 'warning', tone = 'warning' }: Props) {
  return (
    <View className={`flex-row items-center gap-3 rounded-field p-3 ${TINT_CLASS_NAMES[tone]}`}>
      <Icon name={icon} color={tone} />
      <AppText
        variant="small"
        weight="medium"
        color={tone}
        maxFontSizeMultiplier={1.75}
        className="flex-1"
      >
        {message}
      </AppText>
    </View>
  );
}
