import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import { i18n } from '../../src/i18n';
import { restoreLanguage, saveLanguage } from '../../src/i18n/language';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

afterEach(() => AsyncStorage.clear());

test.each([
  [['tr', 'en'], 'tr'],
  [['de', 'tr'], 'tr'],
  [['de'], 'en'],
])('a device with the languages %j starts in %s', async (languageCodes, expected) => {
  getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));

  await restoreLanguage();

  expect(i18n.language).toBe(expected);
});

test("a stored choice overrides the device's language", async () => {
  getLocales.mockReturnValue([{ languageCode: 'tr' }]);
  await saveLanguage('en');
  await i18n.changeLanguage('tr');

  await restoreLanguage();

  expect(i18n.language).toBe('en');
});
