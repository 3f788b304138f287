import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { DeviceEvents } from './deviceInterfaces';

// NetInfo would otherwise probe a third-party address. Requests to the server already show its reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const deviceEvents: DeviceEvents = {
  subscribeToConnectivity: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  subscribeToForeground: (listener) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
