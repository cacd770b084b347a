import sharp from 'sharp';
import { HttpError } from '../../http/HttpError.js';

const MAX_BYTE_COUNT = 10 * 1024 * 1024;
const MAX_PIXEL_COUNT = 50_000_000;
const JPEG_QUALITY = 82;
const RASTER_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif', 'tiff'];

function throwUnsupportedImage() {
  throw new HttpError(
    415,
    'unsupported_media_type',
    'file must be an intact JPEG, PNG, WebP, GIF, AVIF or TIFF image',
  );
}

function assertAtMost(count, maxCount, unit) {
  if (count <= maxCount) return;
  const detail = `file must have at most ${maxCount} ${unit}, received ${count}`;
  throw new HttpError(413, 'payload_too_large', detail);
}

/**
 * Returns `image` as an upright JPEG without metadata, scaled down to fit `maxEdgePx`. The limits
 * are checked from the header, before any pixel is decoded.
 */
export async function encodeJpeg(image, maxEdgePx) {
  if (image.length === 0) throwUnsupportedImage();
  assertAtMost(image.length, MAX_BYTE_COUNT, 'bytes');

  const decoder = sharp(image, { limitInputPixels: false, failOn: 'error' });
  const { format, width, height } = await decoder.metadata().catch(throwUnsupportedImage);
  if (!RASTER_FORMATS.includes(format)) throwUnsupportedImage();
  assertAtMost(width * height, MAX_PIXEL_COUNT, 'pixels');

  return decoder
    .autoOrient()
    .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(throwUnsupportedImage);
}
