import { AxiosError } from 'axios';

import { listUploads } from '../../src/storage/mediaUploads';
import { captureMedia } from '../../src/store/media/mediaThunks';
import { requireSession } from '../../src/store/services';
import { signIn, signOut } from '../../src/store/session/sessionThunks';
import { saveMutations, syncChanges } from '../../src/store/sync/syncThunks';
import { HttpError } from '../support/FakeServer';
import { FakeMediaDevice, getUploadRequests, PHOTO, serveMedia, VIDEO } from '../support/media';
import { buildCustomer, buildItem, buildOrder } from '../support/records';
import { startTestStore, type TestStore } from '../support/testStore';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const ORDER = buildOrder();
const TARGET = { orderId: ORDER.id, itemId: null, phase: 'before' } as const;

let app: TestStore;
let mediaDevice: FakeMediaDevice;
let handleUpload: ReturnType<typeof serveMedia>;

/** Lets every pending step run, and every timer up to `milliseconds`. */
function advanceTime(milliseconds = 100) {
  return jest.advanceTimersByTimeAsync(milliseconds);
}

async function queueCapture(target: Parameters<typeof captureMedia>[0] = TARGET) {
  await app.store.dispatch(captureMedia(target, 'photo'));
  await advanceTime();
}

function getWaitingUploads() {
  return app.store.dispatch((_dispatch, _getState, services) =>
    requireSession(services).database.read(listUploads),
  );
}

function getSentFiles() {
  return getUploadRequests(app.server).map(({ body }) => body.get('file'));
}

function refuseUploads(status: number, code: HttpError['code']) {
  app.server.on('POST /orders/*/media', () => Promise.reject(new HttpError(status, code)));
}

async function restoreConnection() {
  app.device.setConnected(true);
  await advanceTime();
}

beforeEach(async () => {
  mediaDevice = new FakeMediaDevice();
  app = await startTestStore({
    records: { customers: [buildCustomer()], orders: [ORDER] },
    dependencies: { mediaDevice },
  });
  handleUpload = serveMedia(app.server, ORDER);
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

test('a photo is resized, uploaded and then removed from the device', async () => {
  await queueCapture();

  expect(getSentFiles()).toEqual(['resized camera-photo']);
  expect([await getWaitingUploads(), mediaDevice.contents.size]).toEqual([[], 0]);
});

test('a video is compressed before upload and leaves no file behind', async () => {
  mediaDevice.setCaptures(VIDEO);

  await queueCapture();

  expect([getSentFiles(), mediaDevice.contents.size]).toEqual([['compressed camera-video'], 0]);
});

test('a video that the device can neither preview nor compress is sent as it is', async () => {
  mediaDevice.setCaptures(VIDEO);
  mediaDevice.compressVideo.mockRejectedValue(new Error('no codec'));
  mediaDevice.createVideoPreview.mockRejectedValue(new Error('no codec'));

  await queueCapture();

  expect(getSentFiles()).toEqual(['camera-video']);
});

test('a video of 45 seconds is refused, and the rest of the selection is kept', async () => {
  mediaDevice.setCaptures({ ...VIDEO, durationSeconds: 45 }, PHOTO);

  await expect(queueCapture()).rejects.toMatchObject({ code: 'video_too_long' });
  await advanceTime();

  expect(getSentFiles()).toEqual(['resized camera-photo']);
});

test('an offline video keeps its preview through a restart, and is uploaded once', async () => {
  app.device.setConnected(false);
  mediaDevice.setCaptures(VIDEO);
  await queueCapture();

  app = await app.restartApp();
  expect([...mediaDevice.contents.values()]).toEqual(['preview of camera-video', 'compressed camera-video']);
  await restoreConnection();

  expect(getSentFiles()).toEqual(['compressed camera-video']);
});

test('a waiting capture survives signing out', async () => {
  app.device.setConnected(false);
  await queueCapture();
  await app.store.dispatch(signOut());
  await restoreConnection();

  await app.store.dispatch(signIn({ email: 'kemal@example.com', password: 'password' }));
  await advanceTime();

  expect(getSentFiles()).toEqual(['resized camera-photo']);
});

test('a server error is retried after 30 seconds with the same ID, and not on every sync', async () => {
  refuseUploads(500, 'internal_error');
  await queueCapture();
  app.server.on('POST /orders/*/media', handleUpload);

  await app.store.dispatch(syncChanges());
  await advanceTime(20_000);
  expect(await getWaitingUploads()).toHaveLength(1);
  await advanceTime(11_000);

  expect(await getWaitingUploads()).toEqual([]);
  expect(new Set(getUploadRequests(app.server).map(({ body }) => body.get('id'))).size).toBe(1);
});

test('a file whose response was lost is not sent again once the pull shows it', async () => {
  app.server.on('POST /orders/*/media', (request) => {
    handleUpload(request);
    app.device.setConnected(false);
    throw new AxiosError('Network Error', 'ERR_NETWORK');
  });
  await queueCapture();

  await restoreConnection();
  await advanceTime(31_000);

  expect([getSentFiles(), await getWaitingUploads()]).toEqual([['resized camera-photo'], []]);
});

test('a refused file stays on the device and does not block the next', async () => {
  app.server.on('POST /orders/*/media', (request) => {
    if (request.body.get('file').includes('video')) throw new HttpError(422, 'media_damaged');
    return handleUpload(request);
  });
  mediaDevice.setCaptures(VIDEO, PHOTO);

  await queueCapture();
  await advanceTime(60_000);

  expect(getSentFiles()).toEqual(['compressed camera-video', 'resized camera-photo']);
  expect(await getWaitingUploads()).toMatchObject([{ kind: 'video', errorCode: 'media_damaged' }]);
});

test.each([{ storageQuotaMb: 99_999 }, { mediaPolicy: 'autoDeleteOldest' as const }])(
  'a file refused for full storage is uploaded after the business changes to %o',
  async (changes) => {
    refuseUploads(409, 'storage_full');
    await queueCapture();
    app.server.on('POST /orders/*/media', handleUpload);

    app.server.business = { ...app.server.business, ...changes };
    await app.store.dispatch(syncChanges());
    await advanceTime();

    expect(await getWaitingUploads()).toEqual([]);
  },
);

test('a photo of a new item waits until the server has the item', async () => {
  const { id, kind, pricing, unitPrice } = buildItem({ id: 'd0000000-0000-4000-8000-000000000009' });
  const releaseSync = app.server.delaySync();
  await app.store.dispatch(
    saveMutations([{ type: 'item.create', payload: { id, orderId: ORDER.id, kind, pricing, unitPrice } }]),
  );

  await queueCapture({ ...TARGET, itemId: id });
  expect(getSentFiles()).toEqual([]);
  releaseSync();
  await advanceTime();

  expect(getUploadRequests(app.server).map(({ body }) => body.get('itemId'))).toEqual([id]);
});

test('a photo taken while Android had destroyed the app is queued for its target', async () => {
  mediaDevice.requestCaptures.mockReturnValue(new Promise(() => undefined));
  void app.store.dispatch(captureMedia({ ...TARGET, phase: 'after' }, 'photo'));
  await advanceTime();
  mediaDevice.recoverCaptures.mockResolvedValue([PHOTO]);

  app = await app.restartApp();
  await advanceTime();

  expect(getUploadRequests(app.server).map(({ body }) => body.get('phase'))).toEqual(['after']);
});
