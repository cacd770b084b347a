import { useEffect } from 'react';
import { EstimateFailure } from '../components/photo/EstimateFailure';
import { EstimateProgress } from '../components/photo/EstimateProgress';
import { EstimateReview } from '../components/photo/EstimateReview';
import { usePendingPhotos } from '../hooks/usePendingPhotos';

/** Follows the pending photo `photoId`, and closes once it is saved or discarded. */
export function PhotoReviewScreen({ navigation, route }) {
  const { photos, isPending } = usePendingPhotos();
  const photo = photos.find(({ id }) => id === route.params.photoId);
  const isRemoved = !isPending && !photo;

  useEffect(() => {
    if (isRemoved) navigation.goBack();
  }, [isRemoved, navigation]);

  if (!photo) return null;
  if (photo.status === 'queued') return <EstimateProgress photo={photo} />;
  if (photo.status === 'failed') return <EstimateFailure photo={photo} />;
  return <EstimateReview photo={photo} />;
}
