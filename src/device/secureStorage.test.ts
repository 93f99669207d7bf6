import { setItemAsync } from 'expo-secure-store';

import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));

it('stores a token for this device only, accessible while the screen is locked', async () => {
  await secureStorage.setItem('botToken', 'token');

  expect(setItemAsync).toHaveBeenCalledWith('botToken', 'token', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
