import { randomUUID } from 'expo-crypto';
import { useServices } from '../../../shared/hooks/useServices';
import { resizePhoto } from '../../../shared/photos';
import { useLocalValue, useRecordStore } from '../../../storage';

/**
 * A meal photo that is not saved as a meal yet. It stays on this phone and counts for nothing.
 *
 * @typedef {object} PendingPhoto
 * @property {string} id Becomes the id of its meal.
 * @property {string} date
 * @property {string} slot
 * @property {'queued' | 'estimated' | 'failed'} status
 * @property {string} [photoKey] Set once the photo is uploaded.
 * @property {object} [estimate] The response of `POST /ai/meal`.
 * @property {string} [errorCode]
 */

const NO_PHOTOS = [];

const getFileName = (id) => `meal-${id}.jpg`;

export function usePendingPhotos() {
  const { fileStore } = useServices();
  const { userId } = useRecordStore();
  const { value: photos, isPending, setValue } = useLocalValue('pendingMealPhotos', NO_PHOTOS);

  /** Queues the photo at `sourceUri` for `{ date, slot }`. Resolves to its id. */
  async function addPhoto(sourceUri, { date, slot }) {
    const id = randomUUID();
    await fileStore.saveFile(userId, getFileName(id), await resizePhoto(sourceUri));
    await setValue((storedPhotos) => [
      ...(storedPhotos ?? []),
      { id, date, slot, status: 'queued' },
    ]);
    return id;
  }

  function updatePhoto(id, changes) {
    return setValue((storedPhotos) =>
      storedPhotos.map((photo) => (photo.id === id ? { ...photo, ...changes } : photo)),
    );
  }

  async function removePhoto(id) {
    await setValue((storedPhotos) => storedPhotos.filter((photo) => photo.id !== id));
    await fileStore.deleteFile(userId, getFileName(id));
  }

  const getPhotoUri = (id) => fileStore.getFileUri(userId, getFileName(id));

  return { photos, isPending, addPhoto, updatePhoto, removePhoto, getPhotoUri };
}
