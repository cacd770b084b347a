import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import { ListRow } from '../../../../shared/components';
import { colors } from '../../../../shared/theme';
import { usePhotoEstimation } from '../../hooks/usePhotoEstimation';

const STATUS_TEXTS = {
  queued: 'Estimating…',
  estimated: 'Ready to review',
  failed: 'No estimate yet. Tap for options.',
};

export function PendingPhotoRow({ photo, title = photo.estimate?.name ?? 'Photo meal' }) {
  const navigation = useNavigation();
  const { isWaitingForConnection } = usePhotoEstimation();
  const isOffline = photo.status === 'queued' && isWaitingForConnection;
  return (
    <ListRow
      icon={Camera}
      iconColor={colors.amber}
      title={title}
      subtitle={isOffline ? 'Will estimate when online' : STATUS_TEXTS[photo.status]}
      onPress={() => navigation.navigate('PhotoReview', { photoId: photo.id })}
    />
  );
}
