import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

const MAX_EDGE_PX = 1280;
const JPEG_QUALITY = 0.8;

const getPickedUri = (result) => result?.assets?.[0].uri ?? null;

/** Opens the system photo picker. Resolves to the photo's URI, or null when it is cancelled. */
export async function pickPhoto() {
  return getPickedUri(await launchImageLibraryAsync({ mediaTypes: ['images'] }));
}

/** Resolves to the result of a `pickPhoto` during which Android destroyed the activity, or null. */
export async function recoverPickedPhoto() {
  return getPickedUri(await getPendingResultAsync());
}

/**
 * Writes the photo at `uri`, which may be HEIC, as a JPEG of at most MAX_EDGE_PX. Resolves to its
 * URI in the purgeable cache.
 */
export async function resizePhoto(uri) {
  const context = ImageManipulator.manipulate(uri);
  const originalImage = await context.renderAsync();
  const longEdge = originalImage.width >= originalImage.height ? 'width' : 'height';
  const resizedImage = await context
    .resize({ [longEdge]: Math.min(originalImage[longEdge], MAX_EDGE_PX) })
    .renderAsync();
  const file = await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });

  // A decoded camera photo holds about 50 MB of native memory until it is released.
  for (const nativeObject of [originalImage, resizedImage, context]) nativeObject.release();
  return file.uri;
}
