import { Pressable } from 'react-native';

import { AppText } from './AppText';
import type { TextColor } from '../../theme/tokens';

interface Props {
  label: string;
  onPress: () => void;
  color?: TextColor;
}

export function TextButton({ label, onPress, color = 'brand' }: Props) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-12 min-w-12 items-center justify-center active:opacity-60"
    >
      <AppText
        variant="small"
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={1.4}
        className="text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
