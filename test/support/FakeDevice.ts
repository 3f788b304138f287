import { FakePrinter } from '../../dev/fakePrinter';
import type { DeviceEvents, SecureStorage } from '../../src/platform/deviceInterfaces';
import type { AppDependencies } from '../../src/store/dependencies';
import { FakePushService } from './FakePushService';
import { FakeContactBook } from './FakeContactBook';
import type { FakeServer } from './FakeServer';
import { SqliteFiles } from './sqlite';

/** A phone's storage and network state. They outlive the app, so a test can restart it. */
export class FakeDevice {
  readonly sqliteFiles = new SqliteFiles();
  readonly printer = new FakePrinter();
  readonly pushService = new FakePushService();
  private readonly secureValues = new Map<string, string>();
  private readonly connectivityListeners = new Set<(isConnected: boolean) => void>();
  private readonly foregroundListeners = new Set<() => void>();
  private isConnected = true;

  readonly secureStorage: SecureStorage = {
    getItem: async (key) => this.secureValues.get(key) ?? null,
    setItem: async (key, value) => void this.secureValues.set(key, value),
    removeItem: async (key) => void this.secureValues.delete(key),
  };

  private readonly deviceEvents: DeviceEvents = {
    subscribeToConnectivity: (listener) => {
      this.connectivityListeners.add(listener);
      listener(this.isConnected);
      return () => this.connectivityListeners.delete(listener);
    },
    subscribeToForeground: (listener) => {
      this.foregroundListeners.add(listener);
      return () => this.foregroundListeners.delete(listener);
    },
  };

  constructor(private readonly server: FakeServer) {}

  setConnected(isConnected: boolean) {
    this.isConnected = isConnected;
    this.server.isReachable = isConnected;
    for (const listener of this.connectivityListeners) listener(isConnected);
  }

  returnToForeground() {
    for (const listener of this.foregroundListeners) listener();
  }

  /** A test that needs a feature's own adapter hands its stand-in in through `overrides`. */
  createDependencies(overrides: Partial<AppDependencies> = {}): AppDependencies {
    return {
      server: { url: 'https://kirkit.test', adapter: this.server.adapter, retryDelayFactorMs: 0 },
      openSocket: this.server.openSocket,
      openDatabase: this.sqliteFiles.open,
      deleteDatabase: this.sqliteFiles.delete,
      secureStorage: this.secureStorage,
      settingsStorage: this.secureStorage,
      deviceEvents: this.deviceEvents,
      contactBook: new FakeContactBook(),
      clearRecordCaches: async () => undefined,
      printer: this.printer,
      pushService: this.pushService,
      getPosition: async () => ({ status: 'denied' }),
      mapboxAccessToken: '',
      ...overrides,
    } as AppDependencies;
  }
}
