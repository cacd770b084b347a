import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Button } from '../../../../shared/components';
import { usePendingPhotos } from '../../hooks/usePendingPhotos';
import { usePhotoEstimation } from '../../hooks/usePhotoEstimation';
import { EstimateStatusCard } from './EstimateStatusCard';
import { PhotoReviewLayout } from './PhotoReviewLayout';

export function EstimateProgress({ photo }) {
  const navigation = useNavigation();
  const { updatePhoto } = usePendingPhotos();
  const { isWaitingForConnection } = usePhotoEstimation();

  if (isWaitingForConnection) {
    return (
      <PhotoReviewLayout photo={photo} footer={<Button label="Done" onPress={navigation.goBack} />}>
        <EstimateStatusCard
          icon={CloudOff}
          title="Will estimate when online"
          message="Your photo is safe on this phone. You'll find it in the Food tab to review."
        />
      </PhotoReviewLayout>
    );
  }

  const cancelEstimate = () => updatePhoto(photo.id, { status: 'failed', errorCode: 'cancelled' });
  return (
    <PhotoReviewLayout
      photo={photo}
      footer={<Button label="Cancel" variant="outline" onPress={cancelEstimate} />}
    >
      <EstimateStatusCard title="Estimating your meal…" message="This can take up to 30 seconds." />
    </PhotoReviewLayout>
  );
}
