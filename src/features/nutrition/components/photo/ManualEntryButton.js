import { useState } from 'react';
import { Button } from '../../../../shared/components';
import { usePendingPhotos } from '../../hooks/usePendingPhotos';
import { QUICK_ADD_DRAFT } from '../../utils/mealDrafts';
import { AddMealSheet } from '../meal/AddMealSheet';

/** Replaces the pending `photo` with a meal that the user types. */
export function ManualEntryButton({ photo: { id, date, slot, photoKey = null }, variant }) {
  const { removePhoto } = usePendingPhotos();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Enter it manually" variant={variant} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <AddMealSheet
          draft={{ ...QUICK_ADD_DRAFT, id, photoKey }}
          destination={{ date, slot }}
          onAdded={() => removePhoto(id)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
