import { randomUUID } from 'node:crypto';
import { pipeline } from 'node:stream/promises';
import { createNotFoundError } from '../../http/HttpError.js';
import { consumeRateLimit } from '../../http/rateLimit.js';
import { encodeJpeg } from './encodeJpeg.js';

const MAX_STORED_EDGE_PX = 1600;
const UPLOAD_LIMIT = { name: 'photoUpload', maxCount: 300, windowSec: 24 * 60 * 60 };

/** Re-encodes and stores `image`. Resolves to its photoKey. */
export async function savePhoto({ database, mediaStore }, userId, image) {
  await consumeRateLimit(database, UPLOAD_LIMIT, userId);
  const jpegImage = await encodeJpeg(image, MAX_STORED_EDGE_PX);
  const photoKey = randomUUID();
  await database.transaction(async (transaction) => {
    await transaction('photos').insert({ userId, photoKey });
    await mediaStore.writePhoto(userId, photoKey, jpegImage);
  });
  return photoKey;
}

/**
 * Returns the value to store for a record's `photoKey`. Another user's key is a 404. The key of a
 * purged photo becomes null, so that a record from a phone that was long offline is still saved.
 */
export async function resolvePhotoKey(database, userId, photoKey) {
  if (!photoKey) return null;
  const photo = await database('photos').where({ userId, photoKey }).first();
  if (!photo) throw createNotFoundError('photoKey', photoKey);
  return photo.isPurged ? null : photoKey;
}

/** Throws a 404 unless `userId` owns `photoKey` and its file is stored. */
export async function assertPhotoExists(database, userId, photoKey) {
  if (!(await resolvePhotoKey(database, userId, photoKey))) {
    throw createNotFoundError('photoKey', photoKey);
  }
}

/** Answers with the photo `photoKey` of `userId`. The caller has authorized the requester. */
export async function sendPhoto({ database, mediaStore }, response, { userId, photoKey }) {
  await assertPhotoExists(database, userId, photoKey);
  response.type('image/jpeg').set('Cache-Control', 'private, no-store');
  await pipeline(mediaStore.createPhotoStream(userId, photoKey), response);
}
