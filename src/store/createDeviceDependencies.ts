import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { i18n } from '../i18n/i18n';
import { createBankPosTerminal } from '../platform/cardTerminal';
import { deviceContactBook } from '../platform/contacts/deviceContactBook';
import { clearRecordCaches } from '../platform/deviceCaches';
import { deviceEvents } from '../platform/deviceEvents';
import { mediaDevice } from '../platform/media/mediaDevice';
import { getPosition } from '../platform/position';
import { createBluetoothPrinter } from '../platform/printer/bluetoothPrinter';
import { createPushService } from '../platform/pushService';
import { secureStorage } from '../platform/secureStorage';
import type { AppDependencies } from './dependencies';

export function createDeviceDependencies(serverUrl: string): AppDependencies {
  return {
    server: { url: serverUrl.replace(/\/$/, '') },
    openSocket: (url) => new WebSocket(url),
    openDatabase: (fileName) => openDatabaseAsync(fileName),
    deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
    secureStorage,
    settingsStorage: AsyncStorage,
    deviceEvents,
    contactBook: deviceContactBook,
    clearRecordCaches,
    printer: createBluetoothPrinter(),
    mediaDevice,
    pushService: createPushService(() => i18n.t('notifications.channelName')),
    createCardTerminal: createBankPosTerminal,
    getPosition,
    mapboxAccessToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN ?? '',
  };
}
