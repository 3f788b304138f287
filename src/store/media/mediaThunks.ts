import { AppError } from '../../domain/errors';
import {
  type CaptureSource,
  isVideoTooLong,
  MAX_VIDEO_SECONDS,
  type MediaTarget,
  type MediaUpload,
} from '../../domain/media';
import type { Capture, MediaDevice } from '../../platform/media/types';
import { createId } from '../../platform/random';
import {
  getCaptureTarget,
  insertUpload,
  listUploads,
  setCaptureTarget,
  updateUpload,
} from '../../storage/mediaUploads';
import { removeUpload } from '../../sync/MediaUploader';
import { requireSession } from '../services';
import type { AppThunk } from '../storeTypes';
import { uploadQueued } from './mediaSlice';

type SavedFiles = Pick<MediaUpload, 'fileName' | 'previewFileName' | 'needsCompression'>;

async function savePhoto(device: MediaDevice, id: string, { uri }: Capture): Promise<SavedFiles> {
  const fileName = `${id}.jpg`;
  const resizedUri = await device.resizePhoto(uri).catch((error: unknown) => {
    throw new AppError('media_unsupported', `photo ${uri} cannot be decoded: ${String(error)}`);
  });
  await device.files.save(fileName, resizedUri);
  return { fileName, previewFileName: fileName, needsCompression: false };
}

/** Saves the original: compression is slow, and the capture must survive the app being closed during it. */
async function saveVideo(
  device: MediaDevice,
  id: string,
  { uri, durationSeconds }: Capture,
): Promise<SavedFiles> {
  if (isVideoTooLong(durationSeconds)) {
    throw new AppError('video_too_long', `durationSeconds=${durationSeconds} exceeds ${MAX_VIDEO_SECONDS}`);
  }
  const fileName = `${id}.mp4`;
  const previewFileName = `${id}-preview.jpg`;
  await device.files.save(fileName, uri);
  const previewUri = await device.createVideoPreview(uri).catch(() => null);
  if (previewUri) await device.files.save(previewFileName, previewUri);
  return { fileName, previewFileName: previewUri && previewFileName, needsCompression: true };
}

/** Queues every capture that can be used, and then rejects with the first error, if any. */
function queueCaptures(target: MediaTarget, captures: Capture[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const errors: unknown[] = [];
    for (const capture of captures) {
      const { kind, durationSeconds } = capture;
      const id = createId();
      try {
        const files = await (kind === 'photo' ? savePhoto : saveVideo)(
          services.dependencies.mediaDevice,
          id,
          capture,
        );
        const capturedAt = new Date().toISOString();
        const upload = { ...target, ...files, id, kind, durationSeconds, capturedAt, errorCode: null };
        await requireSession(services).write((connection) => insertUpload(connection, upload));
        dispatch(uploadQueued());
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length > 0) throw errors[0];
  };
}

export function captureMedia(
  target: MediaTarget,
  source: CaptureSource,
): AppThunk<Promise<'queued' | 'cancelled' | 'cameraDenied'>> {
  return async (dispatch, _getState, services) => {
    const { database } = requireSession(services);
    // Together, because a browser opens its file picker only directly after a tap.
    const [result] = await Promise.all([
      services.dependencies.mediaDevice.requestCaptures(source),
      database.write((connection) => setCaptureTarget(connection, target)),
    ]).finally(() => database.write((connection) => setCaptureTarget(connection, null)));
    if (result.status === 'cameraDenied') return 'cameraDenied';
    await dispatch(queueCaptures(target, result.captures));
    return result.captures.length > 0 ? 'queued' : 'cancelled';
  };
}

export function recoverInterruptedCapture(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const { database } = requireSession(services);
    const target = await database.read(getCaptureTarget);
    if (!target) return;
    await database.write((connection) => setCaptureTarget(connection, null));
    await dispatch(queueCaptures(target, await services.dependencies.mediaDevice.recoverCaptures()));
  };
}

export function retryUploads(shouldRetry: (upload: MediaUpload) => boolean): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const session = requireSession(services);
    const uploads = (await session.database.read(listUploads)).filter(shouldRetry);
    if (uploads.length === 0) return;
    await session.write(async (connection) => {
      for (const upload of uploads.filter(({ errorCode }) => errorCode)) {
        await updateUpload(connection, { ...upload, errorCode: null });
      }
    });
    dispatch(uploadQueued());
  };
}

export function discardUpload(uploadId: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, services) => {
    const session = requireSession(services);
    const upload = (await session.database.read(listUploads)).find(({ id }) => id === uploadId);
    if (upload) await removeUpload(session, services.dependencies.mediaDevice.files, upload);
  };
}
