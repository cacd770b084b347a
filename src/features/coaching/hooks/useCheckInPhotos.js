import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import without from 'lodash/without';
import { useFileTransfer } from '../../../api';
import { showToast } from '../../../shared/components';
import { useServices } from '../../../shared/hooks/useServices';
import {
  useLocalValue,
  useRecordStore,
  useRecordWriter,
  useWriteFailureHandler,
} from '../../../storage';

// A check-in does not wait for its photo. The photo stays on the phone until it is uploaded, and
// an edit of the check-in then attaches its key.

const RETRY_DELAY_MS = 10_000;
const REFUSED_PHOTO_STATUSES = [413, 415];

const getFileName = (checkInId) => `check-in-${checkInId}.jpg`;

/** The ids of the check-ins whose photo is not uploaded yet. */
export const usePendingCheckInIds = () => useLocalValue('pendingCheckInPhotos', []);

/** Returns a function that saves a check-in with its optional `photoUri`, like `saveRecord`. */
export function useSaveCheckIn() {
  const { fileStore } = useServices();
  const { userId } = useRecordStore();
  const { saveRecord } = useRecordWriter();
  const { setValue: setPendingIds } = usePendingCheckInIds();
  const handleWriteFailure = useWriteFailureHandler();

  async function saveCheckIn({ photoUri, ...fields }) {
    const id = randomUUID();
    if (photoUri) await fileStore.saveFile(userId, getFileName(id), photoUri);
    const checkIn = await saveRecord('coachCheckIns', { ...fields, id });
    if (checkIn && photoUri) await setPendingIds((ids) => [...(ids ?? []), id]);
    return checkIn;
  }

  return (fields) => saveCheckIn(fields).catch(handleWriteFailure);
}

export function useIsPhotoPending(checkInId) {
  return usePendingCheckInIds().value.includes(checkInId);
}

/** Uploads the pending photos one at a time, and retries until the server takes or refuses each. */
export function useCheckInPhotoUpload() {
  const { fileStore } = useServices();
  const { uploadFile } = useFileTransfer();
  const { userId, findRecord, writeRecords } = useRecordStore();
  const { value: pendingIds, setValue: setPendingIds } = usePendingCheckInIds();
  const [checkInId] = pendingIds;

  async function attachPhoto(checkIn) {
    const uri = await fileStore.getFileUri(userId, getFileName(checkInId));
    const { photoKey } = await uploadFile('/media', { uri, mimeType: 'image/jpeg' });
    await writeRecords([{ collection: 'coachCheckIns', record: { ...checkIn, photoKey } }]);
  }

  function reportRefusal(error) {
    if (!REFUSED_PHOTO_STATUSES.includes(error.status)) throw error;
    showToast({
      message: "Your check-in was sent, but its photo couldn't be used.",
      isError: true,
    });
  }

  async function processPhoto() {
    const checkIn = await findRecord('coachCheckIns', checkInId);
    if (checkIn) await attachPhoto(checkIn).catch(reportRefusal);
    await setPendingIds((ids) => without(ids, checkInId));
    await fileStore.deleteFile(userId, getFileName(checkInId));
    return null;
  }

  useQuery({
    queryKey: ['checkInPhotoUpload', checkInId],
    queryFn: processPhoto,
    enabled: Boolean(checkInId),
    networkMode: 'online',
    retry: true,
    retryDelay: RETRY_DELAY_MS,
    gcTime: 0,
  });
}
