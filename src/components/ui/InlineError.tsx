import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';

export function InlineError({ message }: { message: string | undefined }) {
  if (message === undefined) return null;
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      className="max-w-full flex-row items-center gap-1.5"
    >
      <Icon name="alert-circle" color="negative" size={16} />
      <AppText
        variant="small"
        weight="semibold"
        color="negative"
        maxFontSizeMultiplier={1.4}
        className="shrink"
      >
        {message}
      </AppText>
    </View>
  );
}
