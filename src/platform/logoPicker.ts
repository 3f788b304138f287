import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

// Even an incompressible image of this size stays under the API's 1 MB of JSON as base64.
const LOGO_EDGE_PIXELS = 400;

/** Returns the chosen image as a base64 PNG, which keeps transparency, or null when the user cancels. */
export async function pickLogoImage(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  if (!assets?.[0]) return null;
  const context = ImageManipulator.manipulate(assets[0].uri);
  const { width, height } = await context.renderAsync();
  const edgePixels = Math.min(Math.max(width, height), LOGO_EDGE_PIXELS);
  const resized = await context
    .resize(width > height ? { width: edgePixels } : { height: edgePixels })
    .renderAsync();
  const { base64 } = await resized.saveAsync({ format: SaveFormat.PNG, base64: true });
  return base64 ?? null;
}
