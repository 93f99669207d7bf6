import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';

import type { ToastAction } from '../components/ui/ToastHost';
import { translateError } from '../i18n/errorMessages';
import { useRuntime } from '../providers/runtime';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 7000;

/** Reports the result of an action with a toast, a haptic effect and a spoken announcement. */
export function useFeedback() {
  const { t } = useTranslation();
  const { haptics } = useRuntime();

  return useMemo(() => {
    function showToast(type: 'success' | 'error', message: string, options: ToastShowParams) {
      haptics.playEffect(type);
      AccessibilityInfo.announceForAccessibility(message);
      Toast.show({ type, text1: message, visibilityTime: TOAST_DURATION_MS, ...options });
    }
    function showSuccess(message: string, action?: ToastAction) {
      const visibilityTime = action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
      showToast('success', message, { position: 'bottom', visibilityTime, props: { action } });
    }
    // At the top, because an error usually arrives while a keypad fills the bottom.
    function showErrorMessage(message: string) {
      showToast('error', message, { position: 'top' });
    }
    function showError(error: unknown) {
      showErrorMessage(translateError(t, error));
    }
    return { showSuccess, showErrorMessage, showError, hideToast: () => Toast.hide() };
  }, [t, haptics]);
}
