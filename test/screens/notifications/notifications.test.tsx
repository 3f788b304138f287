import { act, screen } from '@testing-library/react-native';

import { NotificationBell } from '../../../src/containers/notifications/NotificationBell';
import { NotificationTapHandler } from '../../../src/containers/notifications/NotificationTapHandler';
import { NotificationsScreen } from '../../../src/screens/notifications/NotificationsScreen';
import { FakePushService } from '../../support/FakePushService';
import { flushLocalData, pressControl } from '../../support/interactions';
import { buildNotification } from '../../support/messaging';
import { buildCustomer, buildOrder } from '../../support/records';
import { renderScreen } from '../../support/renderScreen';
import { startTestStore } from '../../support/testStore';

const ORDER = buildOrder();
const DAY_MS = 24 * 60 * 60 * 1000;

function buildOptions(notifications) {
  return {
    records: { customers: [buildCustomer({ name: 'Ayşe Yılmaz' })], orders: [ORDER], notifications },
    setUpServer: (server) =>
      server.on('POST /notifications/read', () =>
        server.setRecords({ notifications: notifications.map((entry) => ({ ...entry, isRead: true })) }),
      ),
  };
}

async function receiveNotifications(server, notifications) {
  server.setRecords({ notifications });
  await screen.findByRole('button', { name: new RegExp(`${notifications.length} unread`) });
  await flushLocalData();
}

describe('bell', () => {
  test('it counts the unread notifications of orders on the device', async () => {
    const notifications = [
      buildNotification(ORDER),
      buildNotification(ORDER, { isRead: true }),
      buildNotification(buildOrder()),
    ];
    await renderScreen(NotificationBell, buildOptions(notifications));

    expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
  });

  test('notifications older than 14 days are dropped at the next start', async () => {
    const at = new Date(Date.now() - 15 * DAY_MS).toISOString();
    const app = await startTestStore(
      buildOptions([buildNotification(ORDER, { at }), buildNotification(ORDER)]),
    );

    await renderScreen(NotificationBell, { app: await app.restartApp() });

    expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
  });
});

describe('alerts', () => {
  test('a live notification raises one alert', async () => {
    const { server, device } = await renderScreen(NotificationBell, buildOptions([]));
    await receiveNotifications(server, [buildNotification(ORDER)]);

    device.returnToForeground();
    await flushLocalData();

    expect(device.pushService.alerts).toEqual([
      { title: 'Order #1042 is in washing', body: 'Ayşe Yılmaz · By Hasan', orderId: ORDER.id },
    ]);
  });

  test('many at once raise one summary', async () => {
    const { server, device } = await renderScreen(NotificationBell, buildOptions([]));

    await receiveNotifications(
      server,
      Array.from({ length: 6 }, () => buildNotification(ORDER)),
    );

    expect(device.pushService.alerts).toMatchObject([{ title: 'Several orders have news' }]);
  });

  test('what waited while the app was closed raises none', async () => {
    const { device } = await renderScreen(NotificationBell, buildOptions([buildNotification(ORDER)]));

    await flushLocalData();

    expect(device.pushService.alerts).toEqual([]);
  });

  test('a tap opens the order', async () => {
    const { device, navigations } = await renderScreen(NotificationTapHandler);

    await act(async () => device.pushService.tapAlert(ORDER.id));
    await flushLocalData();

    expect(navigations).toMatchObject([{ name: 'OrderDetail', params: { orderId: ORDER.id } }]);
  });
});

describe('inbox', () => {
  test('opening it marks it read, and keeps the new entries highlighted', async () => {
    const notification = buildNotification(ORDER);
    const { server } = await renderScreen(NotificationsScreen, buildOptions([notification]));

    await flushLocalData();

    expect(server.getRequests('POST /notifications/read')).toMatchObject([
      { body: { through: notification.at } },
    ]);
    expect(screen.getByRole('button', { name: /^Unread, Order #1042/ })).toBeOnTheScreen();
  });

  test("offline, an entry shows in the device's language and opens its order", async () => {
    const options = { ...buildOptions([buildNotification(ORDER)]), language: 'tr', isOffline: true } as const;
    const { navigations } = await renderScreen(NotificationsScreen, options);

    await pressControl(/Sipariş #1042 yıkamada, \d\d:\d\d, Ayşe Yılmaz · Hasan tarafından/);

    expect(navigations).toMatchObject([{ name: 'OrderDetail', params: { orderId: ORDER.id } }]);
  });

  test('an empty inbox offers to turn alerts on', async () => {
    const pushService = Object.assign(new FakePushService(), { permission: 'undetermined' });
    await renderScreen(NotificationsScreen, { dependencies: { pushService } });

    await pressControl('Turn on');

    expect(pushService.permission).toBe('granted');
    expect(screen.getByText('No notifications')).toBeOnTheScreen();
  });
});
