import { Directory, File, Paths } from 'expo-file-system';

import type { MediaFileStore } from './types';

// Below the document directory, because the system empties the cache when space runs low. Files are
// addressed by name, because iOS changes that directory's path when the app is updated.
const DIRECTORY_NAME = 'pending-media';

function getFile(fileName: string): File {
  return new File(Paths.document, DIRECTORY_NAME, fileName);
}

export const fileStore: MediaFileStore = {
  async save(fileName, sourceUri) {
    new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
    await new File(sourceUri).copy(getFile(fileName), { overwrite: true });
  },
  getUri: async (fileName) => getFile(fileName).uri,
  async appendToForm(form, fieldName, fileName) {
    // React Native streams a part that is given by URI. The DOM's FormData type does not know that form.
    const part = { uri: getFile(fileName).uri, name: fileName, type: 'application/octet-stream' };
    form.append(fieldName, part as unknown as Blob);
  },
  async remove(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },
};
