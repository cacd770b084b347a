import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../../shared/hooks/useServices';
import { pickPhoto, recoverPickedPhoto } from '../../../shared/photos';
import { useLocalValue } from '../../../storage';
import { usePendingPhotos } from './usePendingPhotos';

// Android can destroy the activity while the picker is open, so the destination is stored meanwhile.
const usePickerDestination = () => useLocalValue('mealPhotoPickerDestination');

/** Returns a function like `pickPhoto`, whose result `usePickedPhotoRecovery` can recover. */
export function useMealPhotoPicker(destination) {
  const { setValue: setDestination } = usePickerDestination();
  return async function pickMealPhoto() {
    await setDestination(destination);
    return pickPhoto().finally(() => setDestination(null));
  };
}

/** At launch, queues a photo whose picker outlived the app. */
export function usePickedPhotoRecovery() {
  const { crashReporter } = useServices();
  const { addPhoto } = usePendingPhotos();
  const { value: destination, isPending, setValue: setDestination } = usePickerDestination();

  const recoverPhoto = useEffectEvent(async () => {
    if (!destination) return;
    await setDestination(null);
    const uri = await recoverPickedPhoto();
    if (uri) await addPhoto(uri, destination);
  });

  useEffect(() => {
    if (!isPending) recoverPhoto().catch(crashReporter.reportError);
  }, [isPending, crashReporter]);
}
