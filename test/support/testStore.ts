import type { Business, Role } from '../../src/domain/records';
import type { ServerRecords } from '../../src/storage/recordWrites';
import { localApi, remoteApi } from '../../src/store/baseApi';
import { createAppStore, startApp, type AppStore } from '../../src/store/createAppStore';
import type { AppDependencies } from '../../src/store/dependencies';
import { saveTokens } from '../../src/store/session/tokenStorage';
import type { RootState } from '../../src/store/storeTypes';
import { FakeDevice } from './FakeDevice';
import { FakeServer } from './FakeServer';
import { buildBusiness, buildUser } from './records';

export interface TestStoreOptions {
  role?: Role;
  business?: Partial<Business>;
  records?: ServerRecords;
  dependencies?: Partial<AppDependencies>;
  isSignedIn?: boolean;
  /** Runs before the app starts, to add routes. */
  setUpServer?(server: FakeServer): void;
}

export interface TestStore {
  store: AppStore;
  server: FakeServer;
  device: FakeDevice;
  /** Ends this app and starts a new one on the same device. */
  restartApp(): Promise<TestStore>;
}

const stopFunctions: (() => void)[] = [];
const stores: AppStore[] = [];

/** Call it after a file's last test: the timers of cached queries would keep Jest running for a minute. */
export function clearQueryCaches(store: AppStore): void {
  for (const api of [localApi, remoteApi]) store.dispatch(api.util.resetApiState());
}

afterAll(() => stores.forEach(clearQueryCaches));

afterEach(() => stopFunctions.splice(0).forEach((stopApp) => stopApp()));

export function waitForState(store: AppStore, predicate: (state: RootState) => boolean): Promise<void> {
  return new Promise((resolve) => {
    const checkState = () => {
      if (!predicate(store.getState())) return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });
}

async function launchApp(
  server: FakeServer,
  device: FakeDevice,
  options: TestStoreOptions,
): Promise<TestStore> {
  const store = createAppStore(device.createDependencies(options.dependencies));
  const stopApp = store.dispatch(startApp());
  stopFunctions.push(stopApp);
  stores.push(store);
  await waitForState(store, ({ session }) => session.status !== 'restoring');
  await waitForState(store, ({ sync }) => !sync.isSyncing);
  const restartApp = () => {
    stopApp();
    return launchApp(server, device, options);
  };
  return { store, server, device, restartApp };
}

/** Starts the real store on real SQLite, signed in and with `records` pulled from a stand-in server. */
export async function startTestStore(options: TestStoreOptions = {}): Promise<TestStore> {
  const { role = 'admin', business, records, isSignedIn = true } = options;
  const server = new FakeServer({ business: buildBusiness(business), user: buildUser({ role }), records });
  const device = new FakeDevice(server);
  options.setUpServer?.(server);
  if (isSignedIn) await saveTokens(device.secureStorage, server.issueTokens());
  return launchApp(server, device, options);
}
