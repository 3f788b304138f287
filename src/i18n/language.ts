import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import { i18n, type Language, LANGUAGES } from './i18n';

const STORAGE_KEY = 'language';

/** Applies the stored choice, or else the first of the device's languages that the app has. */
export async function restoreLanguage(): Promise<void> {
  // An unreadable preference must not stop the app from starting.
  const storedCode = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
  const preferredCodes = [storedCode, ...getLocales().map((locale) => locale.languageCode)];
  const language = preferredCodes.find((code) => LANGUAGES.some((supportedCode) => supportedCode === code));
  await i18n.changeLanguage(language ?? 'en');
}

export async function saveLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(STORAGE_KEY, language);
}
