import type { TabLock } from './tabLockInterface';

const LOCK_NAME = 'kirkit.activeTab';
// After a reload, the previous page may hold the lock a moment longer.
const ACQUIRE_TIMEOUT_MS = 1_000;

/** Resolves once the lock is granted, and holds it until the page unloads. */
function holdLock(signal?: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK_NAME, { signal }, () => {
        // expo-sqlite releases its files only when the page unloads, so handing over takes a reload.
        new BroadcastChannel(LOCK_NAME).onmessage = () => window.location.reload();
        resolve();
        return new Promise<never>(() => undefined);
      })
      .catch(reject);
  });
}

export const tabLock: TabLock = {
  async acquire() {
    const signal = AbortSignal.timeout(ACQUIRE_TIMEOUT_MS);
    try {
      await holdLock(signal);
      return true;
    } catch (error) {
      if (signal.aborted) return false;
      throw error;
    }
  },
  async takeOver() {
    const lock = holdLock();
    const channel = new BroadcastChannel(LOCK_NAME);
    channel.postMessage('release');
    await lock;
    channel.close();
  },
};
