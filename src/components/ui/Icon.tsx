import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../../providers/ThemeProvider';
import type { TextColor } from '../../theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  color?: TextColor;
  size?: number;
}

/** Decorative: the control or row around an icon carries the label. */
export function Icon({ name, color = 'primary', size = 20 }: Props) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
