import type { AlertPermission, PushService } from '../../src/platform/pushServiceInterface';

export class FakePushService implements PushService {
  userId: string | null = null;
  permission: AlertPermission = 'granted';
  readonly alerts: { title: string; body: string; orderId?: string }[] = [];
  private readonly tapListeners = new Set<(orderId: string | undefined) => void>();

  async register(userId: string) {
    this.userId = userId;
  }

  async unregister() {
    this.userId = null;
  }

  async send(userIds: string[], title: string, body: string, orderId?: string) {
    if (userIds.includes(this.userId)) this.alerts.push({ title, body, orderId });
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    return (this.permission = 'granted');
  }

  subscribeToTaps(listener: (orderId: string | undefined) => void) {
    this.tapListeners.add(listener);
    return () => this.tapListeners.delete(listener);
  }

  tapAlert(orderId?: string) {
    for (const listener of this.tapListeners) listener(orderId);
  }
}
