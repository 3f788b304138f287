import * as Notifications from 'expo-notifications';

import type { AlertPermission, PushService } from './pushServiceInterface';

const CHANNEL_ID = 'orders';

function getAlertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): AlertPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** `getChannelName` gives the text that Android's settings show for these alerts. */
export function createPushService(getChannelName: () => string): PushService {
  let registeredUserId: string | null = null;

  return {
    async register(userId) {
      registeredUserId = userId;
      // Without a handler, an alert is dropped while the app is in the foreground.
      Notifications.setNotificationHandler({
        handleNotification: async () => ({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
      });
      // Android 13 shows the permission prompt only once a channel exists. iOS ignores the call.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: getChannelName(),
        importance: Notifications.AndroidImportance.HIGH,
      });
      // Before its first prompt Android 13 reports the status "denied", with `canAskAgain`.
      if (getAlertPermission(await Notifications.getPermissionsAsync()) === 'undetermined')
        await Notifications.requestPermissionsAsync();
    },
    async unregister() {
      registeredUserId = null;
      await Notifications.dismissAllNotificationsAsync();
    },
    async send(userIds, title, body, orderId) {
      if (!registeredUserId || !userIds.includes(registeredUserId)) return;
      await Notifications.scheduleNotificationAsync({
        content: { title, body, sound: true, data: orderId ? { orderId } : {} },
        trigger: { channelId: CHANNEL_ID },
      });
    },
    getPermission: async () => getAlertPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => getAlertPermission(await Notifications.requestPermissionsAsync()),
    subscribeToTaps(listener) {
      function handleResponse({ notification }: Notifications.NotificationResponse) {
        Notifications.clearLastNotificationResponse();
        const orderId = notification.request.content.data?.orderId;
        listener(typeof orderId === 'string' ? orderId : undefined);
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
