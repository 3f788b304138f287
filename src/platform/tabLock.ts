import type { TabLock } from './tabLockInterface';

/** A phone runs one instance of the app. */
export const tabLock: TabLock = {
  acquire: async () => true,
  takeOver: async () => undefined,
};
