import { createReadStream } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Stores JPEG files in one directory for each user. Callers check ownership first. */
export function createMediaStore({ mediaDirectory }) {
  const getUserDirectory = (userId) => join(mediaDirectory, userId);
  const getPhotoPath = (userId, photoKey) => join(getUserDirectory(userId), `${photoKey}.jpg`);

  return {
    async writePhoto(userId, photoKey, jpegImage) {
      await mkdir(getUserDirectory(userId), { recursive: true });
      await writeFile(getPhotoPath(userId, photoKey), jpegImage, { flush: true });
    },
    readPhoto: (userId, photoKey) => readFile(getPhotoPath(userId, photoKey)),
    createPhotoStream: (userId, photoKey) => createReadStream(getPhotoPath(userId, photoKey)),
    deletePhoto: (userId, photoKey) => rm(getPhotoPath(userId, photoKey), { force: true }),
    deleteUserPhotos: (userId) => rm(getUserDirectory(userId), { recursive: true, force: true }),
  };
}
