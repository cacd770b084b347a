import { useNavigation } from '@react-navigation/native';
import ImageOff from 'lucide-react-native/icons/image-off';
import { Button } from '../../../../shared/components';
import { usePendingPhotos } from '../../hooks/usePendingPhotos';
import { EstimateStatusCard } from './EstimateStatusCard';
import { ManualEntryButton } from './ManualEntryButton';
import { PhotoReviewLayout } from './PhotoReviewLayout';

const DEFAULT_FAILURE = {
  title: "Couldn't estimate this meal",
  message: 'Your photo is kept. Try again, or enter the meal yourself.',
  isTemporary: true,
};

const FAILURES_BY_CODE = {
  cancelled: { ...DEFAULT_FAILURE, title: 'Estimate cancelled' },
  timeout: { ...DEFAULT_FAILURE, title: 'That took too long' },
  ai_timeout: { ...DEFAULT_FAILURE, title: 'That took too long' },
  no_food: {
    title: 'No food in this photo',
    message: 'Take another with the whole plate in view, or enter the meal yourself.',
  },
  ai_unavailable: {
    title: "Photo estimates aren't available",
    message: 'You can still enter this meal yourself, search for it or scan a barcode.',
  },
  ai_quota_exceeded: {
    title: 'No more estimates today',
    message: "You've reached the daily limit. Try again tomorrow, or enter the meal yourself.",
  },
};

export function EstimateFailure({ photo }) {
  const navigation = useNavigation();
  const { updatePhoto, removePhoto } = usePendingPhotos();
  const { title, message, isTemporary } = FAILURES_BY_CODE[photo.errorCode] ?? DEFAULT_FAILURE;
  const shouldRetake = photo.errorCode === 'no_food';

  function retakePhoto() {
    navigation.replace('PhotoCapture', { destination: { date: photo.date, slot: photo.slot } });
    return removePhoto(photo.id);
  }

  const footer = (
    <>
      {shouldRetake ? (
        <Button label="Take another" onPress={retakePhoto} />
      ) : (
        <Button
          label="Retry"
          variant={isTemporary ? 'filled' : 'outline'}
          onPress={() => updatePhoto(photo.id, { status: 'queued' })}
        />
      )}
      <ManualEntryButton
        photo={photo}
        variant={isTemporary || shouldRetake ? 'outline' : 'filled'}
      />
    </>
  );

  return (
    <PhotoReviewLayout photo={photo} footer={footer}>
      <EstimateStatusCard icon={ImageOff} title={title} message={message} />
    </PhotoReviewLayout>
  );
}
