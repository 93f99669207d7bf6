import type { PropsWithChildren } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Keeps a focused field and its error above a `BottomBar` that sits on the keyboard. */
const FOCUSED_FIELD_OFFSET = 120;

export function ScrollBody({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={{
        flexGrow: 1,
        gap: 12,
        padding: 16,
        paddingBottom: insets.bottom + 28,
      }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
