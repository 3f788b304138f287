import type { SecureStorage } from './deviceInterfaces';

/** A browser has no keychain; localStorage is private to the app's origin. */
export const secureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};
