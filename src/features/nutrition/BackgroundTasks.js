import { useCommonFoods } from './hooks/useCommonFoods';
import { usePickedPhotoRecovery } from './hooks/useMealPhotoPicker';
import { usePhotoEstimation } from './hooks/usePhotoEstimation';

/** Keeps the common foods cached for offline search, and estimates queued photos. */
export function BackgroundTasks() {
  useCommonFoods();
  usePickedPhotoRecovery();
  usePhotoEstimation();
  return null;
}
