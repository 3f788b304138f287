import type { AlertPermission, PushService } from './pushServiceInterface';

function getAlertPermission(): AlertPermission {
  // Chrome on Android has the class, but throws when a page constructs it.
  if (!('Notification' in window) || navigator.userAgent.includes('Android')) return 'unsupported';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

/** A browser asks for permission only after a click, so `register` leaves that to the inbox. */
export function createPushService(_getChannelName: () => string): PushService {
  const tapListeners = new Set<(orderId: string | undefined) => void>();
  const openAlerts = new Set<Notification>();
  let registeredUserId: string | null = null;

  return {
    async register(userId) {
      registeredUserId = userId;
    },
    async unregister() {
      registeredUserId = null;
      for (const alert of openAlerts) alert.close();
    },
    async send(userIds, title, body, orderId) {
      if (!registeredUserId || !userIds.includes(registeredUserId) || getAlertPermission() !== 'granted')
        return;
      const alert = new Notification(title, { body });
      openAlerts.add(alert);
      alert.onclose = () => openAlerts.delete(alert);
      alert.onclick = () => {
        window.focus();
        alert.close();
        for (const listener of tapListeners) listener(orderId);
      };
    },
    getPermission: async () => getAlertPermission(),
    async requestPermission() {
      await Notification.requestPermission();
      return getAlertPermission();
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
