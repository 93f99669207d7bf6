import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AmountField } from './AmountField';
import { AmountKeypad } from './AmountKeypad';
import { SubmitOverlay } from './SubmitOverlay';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { SHADOWS, type Tone } from '../../theme/tokens';

interface Props extends PropsWithChildren {
  header: ReactNode;
  aboveAmount?: ReactNode;
  tone: Tone;
  isFromNote?: boolean;
  saveButton: ReactNode;
}

/**
 * A screen whose amount and Save button never leave. The fields between them scroll, and the
 * system keyboard takes the keypad's space while a text field has focus.
 */
export function AmountFormLayout(props: Props) {
  const { header, aboveAmount, tone, isFromNote, saveButton, children } = props;
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const spacing = useIsShortScreen() ? 8 : 12;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      {header}
      {aboveAmount}
      <View className="grow justify-center">
        <AmountField tone={tone} isFromNote={isFromNote} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        persistentScrollbar
        className="grow-0"
        contentContainerClassName="gap-1.5 px-4 pb-2"
      >
        {children}
      </ScrollView>
      <View
        className="rounded-t-sheet bg-surface px-3"
        style={[
          SHADOWS.raised,
          { gap: spacing, paddingTop: spacing, paddingBottom: insets.bottom + spacing },
        ]}
      >
        {!isKeyboardVisible && <AmountKeypad />}
        {saveButton}
      </View>
      <SubmitOverlay />
    </KeyboardAvoidingView>
  );
}
