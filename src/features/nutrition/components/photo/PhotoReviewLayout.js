import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { ConfirmSheet, DetailHeader, IconButton, Screen } from '../../../../shared/components';
import { useToday } from '../../../../shared/hooks/useToday';
import { colors } from '../../../../shared/theme';
import { usePendingPhotos } from '../../hooks/usePendingPhotos';
import { formatDestination } from '../../utils/slots';
import { PendingPhoto } from './MealPhoto';

/** The screen around each state of a pending `photo`: its picture, and the Discard action. */
export function PhotoReviewLayout({ photo, footer, children }) {
  const today = useToday();
  const { removePhoto } = usePendingPhotos();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const header = (
    <DetailHeader title="Photo meal" subtitle={formatDestination(photo, today)}>
      <IconButton
        icon={Trash}
        label="Discard photo"
        color={colors.red}
        onPress={() => setIsConfirmingDiscard(true)}
      />
    </DetailHeader>
  );

  return (
    <Screen header={header} footer={footer}>
      <PendingPhoto photoId={photo.id} />
      {children}
      {isConfirmingDiscard && (
        <ConfirmSheet
          title="Discard this photo?"
          message="Nothing will be added to your day."
          confirmLabel="Discard"
          onConfirm={() => removePhoto(photo.id)}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Screen>
  );
}
