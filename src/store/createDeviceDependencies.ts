import { openDatabaseAsync } from 'expo-sqlite';

import { deviceEvents } from '../platform/deviceEvents';
import { secureStorage } from '../platform/secureStorage';
import type { AppDependencies } from './dependencies';

export function createDeviceDependencies(serverUrl: string): AppDependencies {
  return {
    server: { url: serverUrl.replace(/\/$/, '') },
    openSocket: (url) => new WebSocket(url),
    openDatabase: (fileName) => openDatabaseAsync(fileName),
    secureStorage,
    deviceEvents,
  };
}
