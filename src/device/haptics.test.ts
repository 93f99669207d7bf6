import { impactAsync, notificationAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
  performAndroidHapticsAsync: jest.fn(async () => undefined),
}));

it("plays the platform's own touch feedback as the light effect", () => {
  const [expectedFunction, expectedType] = Platform.select({
    android: [performAndroidHapticsAsync, 'virtual-key'],
    ios: [impactAsync, 'light'],
  });

  haptics.playEffect('light');

  expect(expectedFunction).toHaveBeenCalledWith(expectedType);
});

it.each(['success', 'error'])('plays the %s effect as a notification', (effect) => {
  haptics.playEffect(effect);

  expect(notificationAsync).toHaveBeenLastCalledWith(effect);
});
