import { requestCaptures, recoverCaptures } from './capture';
import { fileStore } from './fileStore';
import { resizePhoto } from './photoResize';
import { shareMedia } from './sharing';
import type { MediaDevice } from './types';
import { videoProcessor } from './videoProcessor';

export const mediaDevice: MediaDevice = {
  ...videoProcessor,
  requestCaptures,
  recoverCaptures,
  resizePhoto,
  shareMedia,
  files: fileStore,
};
