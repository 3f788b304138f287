import { shareFile } from '../fileSharing';
import type { ShareMedia } from './types';

export const shareMedia: ShareMedia = async ({ url, fileName, mimeType }) => {
  // The cached response of an <img> request has no CORS header, and a cross-origin fetch would reject it.
  const response = await fetch(url, { cache: 'no-store' });
  if (!response.ok) throw new Error(`Download of ${fileName} failed with status ${response.status}`);
  await shareFile({ fileName, mimeType, content: new Uint8Array(await response.arrayBuffer()) });
};
