import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { SecureStorage } from './deviceInterfaces';

// By default iOS refuses access while the phone is locked, which would lose a token that is rotated then.
// A backup must not copy the token to a second phone either: only one of the two could rotate it.
const WRITE_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: SecureStorage = {
  getItem: (key) => getItemAsync(key),
  setItem: (key, value) => setItemAsync(key, value, WRITE_OPTIONS),
  removeItem: (key) => deleteItemAsync(key),
};
