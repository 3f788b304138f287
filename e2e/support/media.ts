import { type APIResponse, expect, type Page } from '@playwright/test';

import type { Media } from '../../src/domain/media';
import type { BusinessApi } from './BusinessApi';

export interface MediaFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Returns a JPEG of random pixels, which hardly compresses. */
export async function createNoisePhoto(page: Page, width: number, height: number): Promise<MediaFile> {
  const dataUrl = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const pixels = new ImageData(size.width, size.height);
      pixels.data.forEach((_, index) => (pixels.data[index] = index % 4 === 3 ? 255 : Math.random() * 256));
      canvas.getContext('2d').putImageData(pixels, 0, 0);
      return canvas.toDataURL('image/jpeg', 0.8);
    },
    { width, height },
  );
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(dataUrl.split(',')[1], 'base64') };
}

/** Returns two seconds of WebM from the browser's own MediaRecorder. */
export async function recordVideo(page: Page): Promise<MediaFile> {
  const bytes = await page.evaluate(async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 320, height: 240 });
    const context = canvas.getContext('2d');
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
    const chunks: Blob[] = [];
    recorder.ondataavailable = ({ data }) => chunks.push(data);
    recorder.start(500);
    for (let frameIndex = 0; frameIndex < 20 || chunks.length < 3; frameIndex++) {
      context.fillStyle = `hsl(${frameIndex * 12} 60% 40%)`;
      context.fillRect(0, 0, canvas.width, canvas.height);
      await new Promise((resolve) => setTimeout(resolve, 100));
    }
    await new Promise((resolve) => Object.assign(recorder, { onstop: resolve }).stop());
    return [...new Uint8Array(await new Blob(chunks).arrayBuffer())];
  });
  return { name: 'video.webm', mimeType: 'video/webm', buffer: Buffer.from(bytes) };
}

export function uploadMedia(api: BusinessApi, orderId: string, file: MediaFile, fields = {}): Promise<Media> {
  return api.call('POST', `/orders/${orderId}/media`, { multipart: { file, phase: 'before', ...fields } });
}

/** Uploads `file` until the server refuses it for lack of space. */
export async function fillStorage(
  page: Page,
  api: BusinessApi,
  orderId: string,
  file: MediaFile,
): Promise<void> {
  const options = {
    headers: { Authorization: `Bearer ${api.tokens.accessToken}` },
    multipart: { file, phase: 'before' },
  };
  let response: APIResponse;
  do response = await page.request.post(`/orders/${orderId}/media`, options);
  while (response.ok());
  expect(await response.json()).toMatchObject({ code: 'storage_full' });
}

/** Presses a button that opens the browser's camera or file picker, and answers with `file`. */
export async function chooseFile(page: Page, buttonName: string, file: MediaFile): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await (await fileChooser).setFiles(file);
}
