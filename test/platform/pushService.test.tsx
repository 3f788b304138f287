import * as Notifications from 'expo-notifications';

import { createPushService } from '../../src/platform/pushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: () => ({
    notification: { request: { content: { data: { orderId: 'order-1' } } } },
  }),
  // What Android 13 reports before its first prompt.
  getPermissionsAsync: jest.fn(async () => ({ status: 'denied', granted: false, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const native = jest.mocked(Notifications);

async function registerUser() {
  jest.clearAllMocks();
  const pushService = createPushService(() => 'Order updates');
  await pushService.register('user-1');
  return pushService;
}

test('the channel exists before the permission is asked for', async () => {
  await registerUser();

  expect(native.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    native.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test('a permission that was refused for good is not asked for again', async () => {
  native.getPermissionsAsync.mockResolvedValueOnce({ status: 'denied', granted: false, canAskAgain: false });

  await registerUser();

  expect(native.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('an alert goes to the channel with its order', async () => {
  await (await registerUser()).send(['user-1'], 'Title', 'Body', 'order-1');

  expect(native.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: 'Title', body: 'Body', sound: true, data: { orderId: 'order-1' } },
    trigger: { channelId: 'orders' },
  });
});

test('a signed-out user gets no alert', async () => {
  const pushService = await registerUser();
  await pushService.unregister();

  await pushService.send(['user-1'], 'Title', 'Body');

  expect(native.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('the tap that started the app is reported', async () => {
  const listener = jest.fn();

  (await registerUser()).subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith('order-1');
});
