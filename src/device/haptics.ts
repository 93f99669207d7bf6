import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

const EFFECTS = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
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
