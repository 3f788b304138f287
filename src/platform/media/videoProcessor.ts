import { getThumbnailAsync } from 'expo-video-thumbnails';
import { Video } from 'react-native-compressor';

import { VIDEO_BITS_PER_SECOND, VIDEO_EDGE_PIXELS } from '../../domain/media';
import type { VideoProcessor } from './types';

export const videoProcessor: VideoProcessor = {
  compressVideo: (uri) =>
    Video.compress(uri, {
      compressionMethod: 'manual',
      maxSize: VIDEO_EDGE_PIXELS,
      bitrate: VIDEO_BITS_PER_SECOND,
    }),
  createVideoPreview: async (uri) => (await getThumbnailAsync(uri, { quality: 0.7 })).uri,
};
