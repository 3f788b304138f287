import { randomUUID } from 'node:crypto';

import type { Media } from '../../src/domain/media';
import type { Order } from '../../src/domain/records';
import type { Capture, CaptureResult, MediaDevice } from '../../src/platform/media/types';
import type { FakeRequest, FakeServer } from './FakeServer';
import { USER_ID } from './records';

export const PHOTO: Capture = { kind: 'photo', uri: 'camera-photo', durationSeconds: null };
export const VIDEO: Capture = { kind: 'video', uri: 'camera-video', durationSeconds: 12 };

export function buildMedia(order: Pick<Order, 'id'>, fields: Partial<Media> = {}): Media {
  const id = fields.id ?? randomUUID();
  return {
    id,
    orderId: order.id,
    itemId: null,
    kind: 'photo',
    phase: 'before',
    contentType: 'image/jpeg',
    url: `/media/${id}/file?expires=1`,
    thumbnailUrl: `/media/${id}/thumbnail?expires=1`,
    sizeMb: 0.3,
    durationSeconds: null,
    byUserId: USER_ID,
    capturedAt: '2024-03-05T09:30:00Z',
    createdAt: '2024-03-05T09:30:00Z',
    ...fields,
  };
}

/** A camera and file store whose "files" are strings that name each step applied to them. */
export class FakeMediaDevice implements MediaDevice {
  readonly contents = new Map<string, string>();
  captureResult: CaptureResult = { status: 'captured', captures: [PHOTO] };

  requestCaptures = jest.fn(async () => this.captureResult);
  recoverCaptures = jest.fn(async (): Promise<Capture[]> => []);
  shareMedia = jest.fn(async () => undefined);
  resizePhoto = jest.fn(async (uri: string) => `resized ${uri}`);
  compressVideo = jest.fn(async (uri: string) => `compressed ${uri}`);
  createVideoPreview = jest.fn(async (uri: string) => `preview of ${uri}`);

  files = {
    save: async (fileName, sourceUri) => void this.contents.set(fileName, sourceUri),
    getUri: async (fileName) => this.contents.get(fileName),
    appendToForm: async (form, fieldName, fileName) => form.append(fieldName, this.contents.get(fileName)),
    remove: async (fileName) => void this.contents.delete(fileName),
  };

  setCaptures(...captures: Capture[]) {
    this.captureResult = { status: 'captured', captures };
  }
}

export function getUploadRequests(server: FakeServer): FakeRequest[] {
  return server.requests.filter(({ route }) => /^POST .*\/media$/.test(route));
}

/** Makes the stand-in server store, list and delete the media of `order`. Returns its upload handler. */
export function serveMedia(server: FakeServer, order: Order): (request: FakeRequest) => Media {
  let media = order.media;
  const storeMedia = (newMedia: Media[]) => {
    media = newMedia;
    server.setRecords({ orders: [{ ...order, media }] });
  };
  const handleUpload = ({ body }: FakeRequest) => {
    const record = buildMedia(order, {
      id: body.get('id'),
      phase: body.get('phase'),
      itemId: body.get('itemId') ?? null,
    });
    storeMedia([...media, record]);
    return record;
  };
  server.on('POST /orders/*/media', handleUpload);
  server.on('GET /orders/*/media', () => ({ items: media, nextCursor: null }));
  server.on('DELETE /orders/*/media/*', ({ route }) =>
    storeMedia(media.filter(({ id }) => !route.endsWith(id))),
  );
  return handleUpload;
}
