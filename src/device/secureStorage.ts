import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { KeyValueStorage } from './dependencies';

/**
 * With the default, iOS cannot store a token that is refreshed after the screen locks, and it
 * transfers tokens to a new iPhone, whose "Sign out other phones" then spares the old one.
 */
const WRITE_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: KeyValueStorage = {
  getItem: getItemAsync,
  setItem: (key, value) => setItemAsync(key, value, WRITE_OPTIONS),
  removeItem: deleteItemAsync,
};
