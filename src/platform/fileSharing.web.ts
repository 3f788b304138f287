import type { ShareFile } from './sharedFile';

// Safari reads the object URL after the click handler returns.
const OBJECT_URL_LIFETIME_MS = 60_000;

export const shareFile: ShareFile = async ({ fileName, mimeType, content }) => {
  const objectUrl = URL.createObjectURL(new Blob([content], { type: mimeType }));
  const anchor = document.createElement('a');
  anchor.href = objectUrl;
  anchor.download = fileName;
  anchor.click();
  setTimeout(() => URL.revokeObjectURL(objectUrl), OBJECT_URL_LIFETIME_MS);
};
