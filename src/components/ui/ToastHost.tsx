import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';
import { SHADOWS } from '../../theme/tokens';

/** Clears the tab bar and a `BottomBar`. */
const BOTTOM_OFFSET = 84;

export interface ToastAction {
  label: string;
  onPress: () => void;
}

type ToastProps = ToastConfigParams<{ action?: ToastAction }>;

function ToastCard({ type, text1, isVisible, hide, props: { action } }: ToastProps) {
  if (!isVisible) return null;
  const isError = type === 'error';

  return (
    <View
      className={`mx-4 min-h-[52px] flex-row items-center gap-2.5 self-stretch rounded-card border px-3.5 ${isError ? 'border-negative bg-negative-tint' : 'border-positive bg-positive-tint'}`}
      style={SHADOWS.raised}
    >
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        color={isError ? 'negative' : 'positive'}
        size={24}
      />
      <AppText
        role="status"
        variant="small"
        weight="semibold"
        maxFontSizeMultiplier={1.4}
        className="flex-1 py-2"
      >
        {text1}
      </AppText>
      {action && (
        <TextButton
          label={action.label}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const renderToast = (props: ToastProps) => <ToastCard {...props} />;
const TOAST_CONFIG = { success: renderToast, error: renderToast };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + 8}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : 180 }}
    />
  );
}
