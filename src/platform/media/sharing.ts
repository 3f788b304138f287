import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ShareMedia } from './types';

// The file is shared, not its link: the link expires.
export const shareMedia: ShareMedia = async ({ url, fileName, mimeType }) => {
  const file = await File.downloadFileAsync(url, new File(Paths.cache, fileName), { idempotent: true });
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
};
