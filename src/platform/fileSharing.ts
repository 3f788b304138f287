import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ShareFile } from './sharedFile';

export const shareFile: ShareFile = async ({ fileName, mimeType, content }) => {
  // The name can hold a user's text, which must not select a directory or form a URI escape.
  const file = new File(Paths.cache, fileName.replace(/[\\/:*?"<>|#%]/g, '-'));
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
};
