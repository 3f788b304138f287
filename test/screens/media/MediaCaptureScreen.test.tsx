import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { MediaCaptureScreen } from '../../../src/screens/media/MediaCaptureScreen';
import { uploadProgressed } from '../../../src/store/media/mediaSlice';
import { HttpError } from '../../support/FakeServer';
import { pressControl } from '../../support/interactions';
import { getUploadRequests, serveMedia, VIDEO } from '../../support/media';
import { buildItem, buildOrder } from '../../support/records';
import { renderMediaScreen } from './renderMediaScreen';

const ITEM = buildItem({ kind: 'Wool', labelCode: '1042-1' });
const ORDER = buildOrder({ items: [ITEM], stage: 'pickup' });

async function renderWithRefusal(code, options = {}) {
  const app = await renderMediaScreen(MediaCaptureScreen, ORDER, options);
  app.server.on('POST /orders/*/media', () => Promise.reject(new HttpError(409, code)));
  await pressControl('Take photo');
  await screen.findByRole('button', { name: 'Photo, Before, Not uploaded' });
  return app;
}

test('a photo is uploaded with the chosen phase and item', async () => {
  const { server } = await renderMediaScreen(MediaCaptureScreen, ORDER);

  fireEvent.press(screen.getByRole('tab', { name: 'After 0' }));
  fireEvent.press(screen.getByRole('radio', { name: '1042-1 · Wool' }));
  await pressControl('Take photo');

  expect(await screen.findByRole('button', { name: 'Photo, After' })).toBeOnTheScreen();
  expect(getUploadRequests(server)[0].body.get('itemId')).toBe(ITEM.id);
});

test('an order in distribution starts on After, and shows the quota', async () => {
  const business = { storageUsedMb: 120.5, storageQuotaMb: 2048 };
  await renderMediaScreen(MediaCaptureScreen, { ...ORDER, stage: 'distribution' }, { business });

  expect(screen.getByRole('tab', { name: 'After 0', selected: true })).toBeOnTheScreen();
  expect(screen.getByText('120.5 MB of 2 GB')).toBeOnTheScreen();
});

test('an upload shows its progress', async () => {
  const { server, store } = await renderMediaScreen(MediaCaptureScreen, ORDER);
  server.on('POST /orders/*/media', () => new Promise(() => undefined));
  await pressControl('Take photo');
  await screen.findByRole('button', { name: 'Photo, Before, Uploading 0%' });

  act(() => void store.dispatch(uploadProgressed({ ...store.getState().media.progress, ratio: 0.42 })));

  expect(screen.getByText('42%')).toBeOnTheScreen();
});

test('an offline video is shown as waiting', async () => {
  const { mediaDevice } = await renderMediaScreen(MediaCaptureScreen, ORDER, { isOffline: true });
  mediaDevice.setCaptures(VIDEO);

  await pressControl('Record video');

  expect(await screen.findByRole('button', { name: 'Video, Before, Waiting' })).toBeOnTheScreen();
  expect(screen.getByText(/1 file is saved on this device/)).toBeOnTheScreen();
});

test('a denied camera points to settings', async () => {
  const { mediaDevice } = await renderMediaScreen(MediaCaptureScreen, ORDER);
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  mediaDevice.captureResult = { status: 'cameraDenied' };

  await pressControl('Take photo');
  await pressControl('Open settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a long video names the limit in Turkish', async () => {
  const { mediaDevice } = await renderMediaScreen(MediaCaptureScreen, ORDER, { language: 'tr' });
  mediaDevice.setCaptures({ ...VIDEO, durationSeconds: 45 });

  await pressControl('Galeriden seç');

  expect(await screen.findByText('Video en fazla 30 saniye olabilir.')).toBeOnTheScreen();
});

test('full storage offers the administrator more', async () => {
  const { navigations } = await renderWithRefusal('storage_full');

  await pressControl('Get more storage');

  expect(navigations).toMatchObject([{ name: 'Storage' }]);
});

test('full storage tells a driver whom to ask', async () => {
  await renderWithRefusal('storage_full', { role: 'field' });

  expect(screen.getByText(/Ask your administrator for a storage package/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Get more storage' })).toBeNull();
});

test('Retry sends a refused file again', async () => {
  const { server } = await renderWithRefusal('not_allowed');
  serveMedia(server, ORDER);

  await pressControl('Retry');

  expect(await screen.findByRole('button', { name: 'Photo, Before' })).toBeOnTheScreen();
});
