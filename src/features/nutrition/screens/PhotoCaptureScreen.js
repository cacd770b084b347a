import { useMutation } from '@tanstack/react-query';
import X from 'lucide-react-native/icons/x';
import {
  Button,
  CameraPermissionGate,
  DetailHeader,
  Screen,
  showToast,
} from '../../../shared/components';
import { useServices } from '../../../shared/hooks/useServices';
import { useToday } from '../../../shared/hooks/useToday';
import { MealCamera } from '../components/photo/MealCamera';
import { useMealPhotoPicker } from '../hooks/useMealPhotoPicker';
import { usePendingPhotos } from '../hooks/usePendingPhotos';
import { formatDestination } from '../utils/slots';

export function PhotoCaptureScreen({ navigation, route }) {
  const { destination } = route.params;
  const today = useToday();
  const { crashReporter } = useServices();
  const { addPhoto } = usePendingPhotos();
  const pickMealPhoto = useMealPhotoPicker(destination);

  const { mutate, isPending } = useMutation({
    async mutationFn(getPhotoUri) {
      const uri = await getPhotoUri();
      return uri && addPhoto(uri, destination);
    },
    onError(error) {
      crashReporter.reportError(error);
      showToast({ message: "Couldn't use that photo. Try again.", isError: true });
    },
  });

  function queuePhoto(getPhotoUri) {
    mutate(getPhotoUri, {
      onSuccess: (photoId) => photoId && navigation.replace('PhotoReview', { photoId }),
    });
  }

  const queuePickedPhoto = () => queuePhoto(pickMealPhoto);
  const header = (
    <DetailHeader
      title="Photo meal"
      subtitle={formatDestination(destination, today)}
      backIcon={X}
      backLabel="Close"
    />
  );

  return (
    <Screen header={header}>
      <CameraPermissionGate
        explanation="Tercet needs the camera to photograph your meal. Allow it in Settings, or choose a photo you already took."
        alternativeAction={
          <Button
            label="Choose a photo"
            variant="outline"
            isCompact
            isLoading={isPending}
            onPress={queuePickedPhoto}
          />
        }
      >
        <MealCamera isBusy={isPending} onCapture={queuePhoto} onPick={queuePickedPhoto} />
      </CameraPermissionGate>
    </Screen>
  );
}
