import { useQuery } from '@tanstack/react-query';
import { useApi, useFileTransfer } from '../../../api';
import { usePendingPhotos } from './usePendingPhotos';

const ESTIMATE_TIMEOUT_MS = 30_000;
const RECONNECT_DELAY_MS = 10_000;

/**
 * Uploads and estimates the queued photos one at a time, and stores each outcome on its photo. All
 * callers share one request, which is aborted when its photo leaves the queue.
 */
export function usePhotoEstimation() {
  const api = useApi();
  const { uploadFile } = useFileTransfer();
  const { photos, getPhotoUri, updatePhoto } = usePendingPhotos();
  const photo = photos.find(({ status }) => status === 'queued');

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
    queryKey: ['photoEstimation', photo?.id],
    queryFn: estimatePhoto,
    enabled: Boolean(photo),
    networkMode: 'online',
    retry: true,
    retryDelay: RECONNECT_DELAY_MS,
    gcTime: 0,
  });

  return { isWaitingForConnection: isPaused || failureCount > 0 };
}
