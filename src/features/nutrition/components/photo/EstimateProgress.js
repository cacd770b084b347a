import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { ActivityIndicator } from 'react-native';
import {
  Button,
  Card,
  EmptyState,
  Row,
  Skeleton,
  Stack,
  Text,
} from '../../../../shared/components';
import { colors } from '../../../../shared/theme';
import { usePendingPhotos } from '../../hooks/usePendingPhotos';
import { usePhotoEstimation } from '../../hooks/usePhotoEstimation';
import { PhotoReviewLayout } from './PhotoReviewLayout';

export function EstimateProgress({ photo }) {
  const navigation = useNavigation();
  const { updatePhoto } = usePendingPhotos();
  const { isWaitingForConnection } = usePhotoEstimation(photo);

  if (isWaitingForConnection) {
    return (
      <PhotoReviewLayout photo={photo} footer={<Button label="Done" onPress={navigation.goBack} />}>
        <EmptyState
          icon={CloudOff}
          color={colors.amber}
          title="Will estimate when online"
          message="Your photo is safe on this phone. It will be in the Food tab, ready for you to review."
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
      <Card role="status" tint={colors.amber}>
        <Row gap="lg">
          <ActivityIndicator aria-hidden color={colors.amber} />
          <Stack gap="none" isFlexible>
            <Text variant="subheading">Estimating your meal…</Text>
            <Text variant="caption">This can take up to 30 seconds.</Text>
          </Stack>
        </Row>
      </Card>
      <Skeleton heights={[52, 68, 64]} />
    </PhotoReviewLayout>
  );
}
