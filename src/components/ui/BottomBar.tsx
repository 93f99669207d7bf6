import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ButtonRow } from './ButtonRow';

/** A screen's main buttons, at the bottom and above the keyboard. */
export function BottomBar({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View className="bg-background px-4 pt-2" style={{ paddingBottom: insets.bottom + 12 }}>
        <ButtonRow>{children}</ButtonRow>
      </View>
    </KeyboardStickyView>
  );
}
