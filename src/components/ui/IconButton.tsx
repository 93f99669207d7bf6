import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';
import type { TextColor } from '../../theme/tokens';

const VARIANTS = {
  /** On a gradient. */
  header: { className: 'h-10 w-10 bg-white/20', color: 'inverse', hitSlop: 4 },
  plain: { className: 'h-12 w-12', color: 'hint', hitSlop: 0 },
} as const;

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: TextColor;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'header', color, isDisabled }: Props) {
  const { className, color: defaultColor, hitSlop } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      hitSlop={hitSlop}
      onPress={() => onPress()}
      className={`items-center justify-center rounded-field active:opacity-60 ${className} ${isDisabled ? 'opacity-30' : ''}`}
    >
      <Icon name={icon} color={color ?? defaultColor} />
    </Pressable>
  );
}
