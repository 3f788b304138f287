import type { DeviceEvents } from './deviceInterfaces';

export const deviceEvents: DeviceEvents = {
  // NetInfo listens to navigator.connection where it exists, which misses some of these events.
  subscribeToConnectivity: (listener) => {
    const subscription = new AbortController();
    const notifyListener = (): void => listener(navigator.onLine);
    window.addEventListener('online', notifyListener, { signal: subscription.signal });
    window.addEventListener('offline', notifyListener, { signal: subscription.signal });
    notifyListener();
    return () => subscription.abort();
  },
  subscribeToForeground: (listener) => {
    const handleVisibilityChange = (): void => {
      if (document.visibilityState === 'visible') listener();
    };
    document.addEventListener('visibilitychange', handleVisibilityChange);
    return () => document.removeEventListener('visibilitychange', handleVisibilityChange);
  },
};
