import { useQuery } from '@tanstack/react-query';
import { useApi, useFileTransfer } from '../../../api';
import { usePendingPhotos } from './usePendingPhotos';

const ESTIMATE_TIMEOUT_MS = 30_000;
const RECONNECT_DELAY_MS = 10_000;

/**
 * Uploads and estimates `photo` while it is queued, and stores the outcome on it. All callers share
 * one request, which is aborted when the status changes. Returns `{ isWaitingForConnection }`.
 */
export function usePhotoEstimation(photo) {
  const api = useApi();
  const { uploadFile } = useFileTransfer();
  const { getPhotoUri, updatePhoto } = usePendingPhotos();

  async function estimatePhoto({ signal }) {
    try {
      const uri = await getPhotoUri(photo.id);
      const { photoKey } = await uploadFile('/media', { uri, mimeType: 'image/jpeg', signal });
      await updatePhoto(photo.id, { photoKey });
      const estimate = await api.post(
        '/ai/meal',
        { photoKey },
        { signal, timeoutMs: ESTIMATE_TIMEOUT_MS },
      );
      await updatePhoto(photo.id, { status: 'estimated', estimate });
    } catch (error) {
      // Without a connection the photo stays queued, and react-query tries again.
      if (signal.aborted || error.code === 'network_error') throw error;
      await updatePhoto(photo.id, { status: 'failed', errorCode: error.code });
    }
    return null;
  }

  const { isPaused, failureCount } = useQuery({
    queryKey: ['photoEstimation', photo.id, photo.status],
    queryFn: estimatePhoto,
    enabled: photo.status === 'queued',
    networkMode: 'online',
    retry: true,
    retryDelay: RECONNECT_DELAY_MS,
    gcTime: 0,
  });

  return { isWaitingForConnection: isPaused || failureCount > 0 };
}
