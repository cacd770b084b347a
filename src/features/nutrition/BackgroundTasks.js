import { useCommonFoods } from './hooks/useCommonFoods';
import { usePickedPhotoRecovery } from './hooks/useMealPhotoPicker';
import { usePendingPhotos } from './hooks/usePendingPhotos';
import { usePhotoEstimation } from './hooks/usePhotoEstimation';

function PhotoEstimationTask({ photo }) {
  usePhotoEstimation(photo);
  return null;
}

/** Keeps the common foods cached for offline search, and estimates queued photos. */
export function BackgroundTasks() {
  const { photos } = usePendingPhotos();
  useCommonFoods();
  usePickedPhotoRecovery();

  return photos.map((photo) => <PhotoEstimationTask key={photo.id} photo={photo} />);
}
