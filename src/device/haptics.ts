import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

const EFFECTS = {
  // On Android `impactAsync` is a 50 ms vibration, not the phone's own feedback for a key.
  light: () =>
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
      : impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export interface Haptics {
  playEffect: (effect: keyof typeof EFFECTS) => void;
}

export const haptics: Haptics = {
  playEffect(effect) {
    // A phone that cannot vibrate must not fail the action that the effect accompanies.
    EFFECTS[effect]().catch(() => undefined);
  },
};
