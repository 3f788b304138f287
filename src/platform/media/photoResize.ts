import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { fitWithinEdge, PHOTO_EDGE_PIXELS } from '../../domain/media';

const JPEG_QUALITY = 0.8;

export async function resizePhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The size is read after decoding, because the picker's size can ignore the EXIF rotation.
  const original = await context.renderAsync();
  const resized = await context.resize(fitWithinEdge(original, PHOTO_EDGE_PIXELS)).renderAsync();
  const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Native bitmaps are otherwise held until garbage collection, and a library selection has many.
  [original, resized, context].forEach((sharedObject) => sharedObject.release());
  return result.uri;
}
