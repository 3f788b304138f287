import { capture, recoverCaptures } from './capture';
import { fileStore } from './fileStore';
import { resizePhoto } from './photoResize';
import { shareMedia } from './sharing';
import type { MediaDevice } from './types';
import { videoProcessor } from './videoProcessor';

export const mediaDevice: MediaDevice = {
  ...videoProcessor,
  capture,
  recoverCaptures,
  resizePhoto,
  shareMedia,
  files: fileStore,
};
