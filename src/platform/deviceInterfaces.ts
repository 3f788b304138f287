export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type Unsubscribe = () => void;

export interface DeviceEvents {
  /** Calls `listener` with the current state and then on every change. */
  subscribeToConnectivity(listener: (isConnected: boolean) => void): Unsubscribe;
  subscribeToForeground(listener: () => void): Unsubscribe;
}
