import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { TINT_CLASS_NAMES } from './tints';
import type { Tone } from '../../theme/tokens';

const SIZES = {
  regular: { className: 'h-10 w-10 rounded-field', iconSize: 20 },
  medium: { className: 'h-14 w-14 rounded-card', iconSize: 28 },
  large: { className: 'h-[88px] w-[88px] rounded-sheet', iconSize: 44 },
};

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

export function IconTile({ icon, tone = 'brand', size = 'regular' }: Props) {
  const { className, iconSize } = SIZES[size];
  return (
    <View className={`items-center justify-center ${className} ${TINT_CLASS_NAMES[tone]}`}>
      <Icon name={icon} color={tone} size={iconSize} />
    </View>
  );
}
