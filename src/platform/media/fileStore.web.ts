import type { MediaFileStore } from './types';

const CACHE_NAME = 'pending-media';

const objectUrls = new Map<string, string>();

async function readBlob(fileName: string): Promise<Blob> {
  const response = await (await caches.open(CACHE_NAME)).match(`/${fileName}`);
  if (!response) throw new Error(`File ${fileName} is not in cache ${CACHE_NAME}`);
  return response.blob();
}

export const fileStore: MediaFileStore = {
  async save(fileName, sourceUri) {
    const blob = await (await fetch(sourceUri)).blob();
    await (await caches.open(CACHE_NAME)).put(`/${fileName}`, new Response(blob));
  },
  async getUri(fileName) {
    const objectUrl = objectUrls.get(fileName) ?? URL.createObjectURL(await readBlob(fileName));
    objectUrls.set(fileName, objectUrl);
    return objectUrl;
  },
  async appendToForm(form, fieldName, fileName) {
    form.append(fieldName, await readBlob(fileName), fileName);
  },
  async remove(fileName) {
    await (await caches.open(CACHE_NAME)).delete(`/${fileName}`);
    const objectUrl = objectUrls.get(fileName);
    if (objectUrl) URL.revokeObjectURL(objectUrl);
    objectUrls.delete(fileName);
  },
};
