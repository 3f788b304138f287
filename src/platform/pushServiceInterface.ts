import type { Unsubscribe } from './deviceInterfaces';

/** "undetermined" can still be asked for; "denied" is changed in the device's settings. */
export type AlertPermission = 'granted' | 'undetermined' | 'denied' | 'unsupported';

/** Shows notifications on this device. No vendor is involved, so it works only while the app is running. */
export interface PushService {
  /** Makes `userId` the user of this device, and prepares the system to show alerts. */
  register(userId: string): Promise<void>;
  /** Removes the user's alerts, so that the device's next user does not see them. */
  unregister(): Promise<void>;
  /** Shows an alert if the registered user is among `userIds`. Without `orderId`, a tap opens the inbox. */
  send(userIds: string[], title: string, body: string, orderId?: string): Promise<void>;
  getPermission(): Promise<AlertPermission>;
  requestPermission(): Promise<AlertPermission>;
  /** Also reports the tap that started the app. */
  subscribeToTaps(listener: (orderId: string | undefined) => void): Unsubscribe;
}
