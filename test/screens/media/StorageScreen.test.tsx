import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { StorageScreen } from '../../../src/screens/media/StorageScreen';
import { SettingsScreen } from '../../../src/screens/settings/SettingsScreen';
import { captureMedia } from '../../../src/store/media/mediaThunks';
import { HttpError } from '../../support/FakeServer';
import { pressControl } from '../../support/interactions';
import { buildOrder } from '../../support/records';
import { renderMediaScreen } from './renderMediaScreen';

const ORDER = buildOrder({ number: 1042 });

async function renderWithWaitingPhoto(Component) {
  const app = await renderMediaScreen(Component, ORDER, { isOffline: true, role: 'field' });
  await act(() =>
    app.store.dispatch(captureMedia({ orderId: ORDER.id, itemId: null, phase: 'before' }, 'photo')),
  );
  return app;
}

test('an administrator is led to the storage packages', async () => {
  const { navigations } = await renderMediaScreen(StorageScreen, ORDER);

  await pressControl('Get more storage');

  expect(navigations).toMatchObject([{ name: 'Plan' }]);
});

test('automatic deletion is saved after a confirmation', async () => {
  const { server } = await renderMediaScreen(StorageScreen, ORDER);

  fireEvent.press(screen.getByRole('radio', { name: 'Delete the oldest' }));
  await pressControl('Turn on');

  await waitFor(() => expect(server.business.mediaPolicy).toBe('autoDeleteOldest'));
  expect(await screen.findByRole('radio', { name: 'Delete the oldest', checked: true })).toBeOnTheScreen();
});

test('a failed save is shown and the policy stays', async () => {
  const { server } = await renderMediaScreen(StorageScreen, ORDER, {
    business: { mediaPolicy: 'autoDeleteOldest' },
  });
  server.on('PATCH /business', () => Promise.reject(new HttpError(403, 'not_allowed')));

  fireEvent.press(screen.getByRole('radio', { name: 'Stop new uploads' }));

  expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Delete the oldest' })).toBeChecked();
});

test('staff see the policy without controls', async () => {
  await renderMediaScreen(StorageScreen, ORDER, { role: 'plant' });

  expect(screen.getByText('Stop new uploads')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('a waiting capture is listed and can be discarded', async () => {
  const { mediaDevice } = await renderWithWaitingPhoto(StorageScreen);
  await screen.findByText('Order #1042');

  await pressControl('Delete');
  await pressControl('Delete');

  await waitFor(() => expect(screen.queryByText('Order #1042')).not.toBeOnTheScreen());
  expect(mediaDevice.contents.size).toBe(0);
});

test('signing out warns about a waiting capture', async () => {
  await renderWithWaitingPhoto(SettingsScreen);

  await pressControl('Sign out');

  expect(await screen.findByText(/1 change has not reached the server/)).toBeOnTheScreen();
});
