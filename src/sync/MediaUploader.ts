import { buildUploadForm, postMedia } from '../api/media/media.api';
import { getErrorDetails, isConnectionError, isTransientError } from '../domain/errors';
import { isTargetOnServer, type MediaUpload } from '../domain/media';
import type { MediaDevice, MediaFileStore } from '../platform/media/types';
import { deleteUpload, listUploads, updateUpload } from '../storage/mediaUploads';
import { getRecord } from '../storage/recordQueries';
import type { UserSession } from './UserSession';

const RETRY_DELAY_MS = 30_000;

export interface UploadProgress {
  uploadId: string;
  /** From 0 to 1, or null during compression. */
  ratio: number | null;
}

interface MediaUploaderOptions {
  session: UserSession;
  device: MediaDevice;
  /** False while offline, and until the first pull has ended. */
  canUpload(): boolean;
  onProgress(progress: UploadProgress | null): void;
}

export async function removeUpload(
  session: UserSession,
  files: MediaFileStore,
  upload: MediaUpload,
): Promise<void> {
  await session.write((connection) => deleteUpload(connection, upload.id));
  await files.remove(upload.fileName);
  if (upload.previewFileName) await files.remove(upload.previewFileName);
}

/** Compresses and uploads the waiting captures one at a time, and tries again by itself after a failure. */
export class MediaUploader {
  private readonly options: MediaUploaderOptions;
  private isRunning = false;
  private isRunRequested = false;
  private isStopped = false;
  private retryTimer: ReturnType<typeof setTimeout> | null = null;

  constructor(options: MediaUploaderOptions) {
    this.options = options;
    options.session.onStop(() => this.stop());
  }

  run(): void {
    this.cancelRetry();
    this.isRunRequested = true;
    if (!this.isRunning) void this.runWhileRequested();
  }

  /** For frequent events, which must not send a failing file again before its delay has passed. */
  runUnlessDelayed(): void {
    if (this.retryTimer === null) this.run();
  }

  stop(): void {
    this.isStopped = true;
    this.cancelRetry();
  }

  private cancelRetry(): void {
    if (this.retryTimer !== null) clearTimeout(this.retryTimer);
    this.retryTimer = null;
  }

  private async runWhileRequested(): Promise<void> {
    this.isRunning = true;
    let hasFailed = false;
    while (this.isRunRequested && !hasFailed && !this.isStopped) {
      this.isRunRequested = false;
      hasFailed = await this.processUploads().catch(() => true);
    }
    this.isRunning = false;
    if (hasFailed && !this.isStopped) this.retryTimer = setTimeout(() => this.run(), RETRY_DELAY_MS);
  }

  /** Returns whether an upload failed in a way that a later attempt may not. */
  private async processUploads(): Promise<boolean> {
    const { session, onProgress } = this.options;
    let hasFailed = false;
    for (const { id } of await session.database.read(listUploads)) {
      // Read again, because the user may have discarded it while an earlier one was being sent.
      const upload = (await session.database.read(listUploads)).find((other) => other.id === id);
      if (!upload || upload.errorCode) continue;
      try {
        await this.send(upload.needsCompression ? await this.compress(upload) : upload);
      } catch (error) {
        hasFailed = true;
        if (isConnectionError(getErrorDetails(error))) break;
      } finally {
        onProgress(null);
      }
    }
    return hasFailed;
  }

  private async compress(original: MediaUpload): Promise<MediaUpload> {
    const { session, device, onProgress } = this.options;
    onProgress({ uploadId: original.id, ratio: null });
    const originalUri = await device.files.getUri(original.fileName);
    // A video that the device cannot compress is sent as it is, and the server judges it.
    const compressedUri = await device.compressVideo(originalUri).catch(() => originalUri);
    const fileName = compressedUri === originalUri ? original.fileName : `${original.id}-compressed.mp4`;
    const upload = { ...original, fileName, needsCompression: false };

    if (fileName !== original.fileName) await device.files.save(fileName, compressedUri);
    await session.write((connection) => updateUpload(connection, upload));
    if (fileName !== original.fileName) await device.files.remove(original.fileName);
    return upload;
  }

  private async send(upload: MediaUpload): Promise<void> {
    const { session, device, canUpload, onProgress } = this.options;
    const order = await session.database.read((connection) =>
      getRecord(connection, 'orders', upload.orderId),
    );
    // The server stored it, but its response was lost.
    if (order?.media.some(({ id }) => id === upload.id)) return removeUpload(session, device.files, upload);
    if (!canUpload() || (order && !isTargetOnServer(order, upload))) return;

    onProgress({ uploadId: upload.id, ratio: 0 });
    const form = buildUploadForm(upload);
    await device.files.appendToForm(form, 'file', upload.fileName);
    try {
      await postMedia(session.httpClient, upload.orderId, form, (ratio) =>
        onProgress({ uploadId: upload.id, ratio }),
      );
    } catch (error) {
      const details = getErrorDetails(error);
      if (isTransientError(details) || details.code === 'not_authenticated') throw error;
      return session.write((connection) => updateUpload(connection, { ...upload, errorCode: details.code }));
    }
    // Pull first, so that the stored copy replaces the waiting one without a gap.
    await session.syncChanges();
    await removeUpload(session, device.files, upload);
  }
}
