import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { deviceEvents } from '../platform/deviceEvents';
import { getPosition } from '../platform/position';
import { secureStorage } from '../platform/secureStorage';
import type { AppDependencies } from './dependencies';

export function createDeviceDependencies(serverUrl: string): AppDependencies {
  return {
    server: { url: serverUrl.replace(/\/$/, '') },
    openSocket: (url) => new WebSocket(url),
    openDatabase: (fileName) => openDatabaseAsync(fileName),
    deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
    secureStorage,
    deviceEvents,
    getPosition,
    mapboxAccessToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN ?? '',
  };
}
