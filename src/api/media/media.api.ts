import type { Media, MediaUpload } from '../../domain/media';
import type { Schemas } from '../../domain/records';
import type { HttpClient } from '../httpClient';

// Enough for a compressed video of 30 s at 15 kB/s.
const UPLOAD_TIMEOUT_MS = 10 * 60_000;

/** Returns the form of `upload` without its `file` part. */
export function buildUploadForm({ id, phase, itemId, capturedAt }: MediaUpload): FormData {
  const form = new FormData();
  form.append('id', id);
  form.append('phase', phase);
  form.append('capturedAt', capturedAt);
  if (itemId) form.append('itemId', itemId);
  return form;
}

export function postMedia(
  httpClient: HttpClient,
  orderId: string,
  form: FormData,
  onProgress: (ratio: number) => void,
): Promise<Media> {
  return httpClient.request({
    method: 'POST',
    url: `/orders/${orderId}/media`,
    data: form,
    // On a phone axios would label the form as URL-encoded. The platform adds the boundary.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  });
}

export async function fetchOrderMedia(httpClient: HttpClient, orderId: string): Promise<Media[]> {
  return (await httpClient.request<Schemas['MediaPage']>({ url: `/orders/${orderId}/media` })).items;
}

export async function deleteMedia(httpClient: HttpClient, { orderId, id }: Media): Promise<void> {
  await httpClient.request({ method: 'DELETE', url: `/orders/${orderId}/media/${id}` });
}
