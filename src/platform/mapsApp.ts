import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';

import { buildNavigationUrl, type Destination, type MapsApp } from '../domain/navigationLinks';

const MAPS_APP_KEY = 'mapsApp';

/** The first is the default. */
export const AVAILABLE_MAPS_APPS = Platform.select<[MapsApp, ...MapsApp[]]>({
  ios: ['apple', 'google', 'yandex'],
  android: ['google', 'yandex'],
  default: ['google'],
});

export async function loadMapsApp(): Promise<MapsApp> {
  const savedApp = await AsyncStorage.getItem(MAPS_APP_KEY);
  return AVAILABLE_MAPS_APPS.find((mapsApp) => mapsApp === savedApp) ?? AVAILABLE_MAPS_APPS[0];
}

export function saveMapsApp(mapsApp: MapsApp): Promise<void> {
  return AsyncStorage.setItem(MAPS_APP_KEY, mapsApp);
}

export async function openNavigation(destination: Destination): Promise<void> {
  try {
    await Linking.openURL(buildNavigationUrl(await loadMapsApp(), destination));
  } catch {
    // The chosen app is not installed. Google's link also opens in a browser.
    await Linking.openURL(buildNavigationUrl('google', destination));
  }
}
