import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRuntime } from '../../providers/runtime';

// Reanimated skips these when the system's reduced-motion setting is on.
const BACKDROP_ANIMATION = FadeIn.duration(150);
const PANEL_ANIMATION = FadeInDown.duration(180);

interface Props extends PropsWithChildren {
  /** True while another sheet is open above this one. */
  isCovered: boolean;
  onDismiss: () => void;
}

export function SheetOverlay({ isCovered, onDismiss, children }: Props) {
  const { t } = useTranslation();
  const { backButton } = useRuntime();
  const insets = useSafeAreaInsets();

  useEffect(() => backButton.intercept(onDismiss), [backButton, onDismiss]);

  return (
    <View
      role="dialog"
      aria-modal={!isCovered}
      aria-hidden={isCovered}
      onAccessibilityEscape={onDismiss}
      className="absolute inset-0"
    >
      <Animated.View entering={BACKDROP_ANIMATION} style={StyleSheet.absoluteFill}>
        <View className="flex-1 bg-black/60" />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1 }}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onDismiss}
          style={{ flexGrow: 1, minHeight: insets.top + 48 }}
        />
        <Animated.View entering={PANEL_ANIMATION} style={{ flexShrink: 1 }}>
          <View
            className="shrink rounded-t-sheet bg-surface"
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="my-2.5 h-1 w-9 self-center rounded-full bg-border" />
            {children}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}
