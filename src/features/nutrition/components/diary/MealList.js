import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { Button, ListCard } from '../../../../shared/components';
import { useAddMeals } from '../../hooks/useAddMeals';
import { usePendingPhotos } from '../../hooks/usePendingPhotos';
import { copyMeal } from '../../utils/mealDrafts';
import { formatDestination } from '../../utils/slots';
import { CopyMealsSheet } from '../meal/CopyMealsSheet';
import { EditMealSheet } from '../meal/EditMealSheet';
import { PendingPhotoRow } from './PendingPhotoRow';
import { SlotCard } from './SlotCard';

/** Offers to copy a day that has meals, or to fill an empty one from the day before. */
function CopyDayButton({ diary: { date, meals, previousDayMeals }, onCopy }) {
  const addMeals = useAddMeals();
  const buttonProps = { icon: Copy, variant: 'outline', isCompact: true };

  if (meals.length > 0) {
    return (
      <Button
        {...buttonProps}
        label="Copy this day"
        onPress={() => onCopy({ title: 'Copy this day', meals })}
      />
    );
  }
  if (previousDayMeals.length === 0) return null;
  return (
    <Button
      {...buttonProps}
      label="Copy the day before"
      onPress={() => addMeals(previousDayMeals.map((meal) => ({ ...copyMeal(meal), date })))}
    />
  );
}

/** The first `slotCount` slots of the day, after any photos that are pending on other days. */
export function MealList({ diary, today, slotCount }) {
  const { date, slots } = diary;
  const { photos } = usePendingPhotos();
  const otherDayPhotos = photos.filter((photo) => photo.date !== date);
  const [editedMeal, setEditedMeal] = useState(null);
  const [copyRequest, setCopyRequest] = useState(null);

  function copyEditedMeal(meal) {
    setEditedMeal(null);
    setCopyRequest({ title: 'Copy meal', meals: [meal] });
  }

  return (
    <>
      {otherDayPhotos.length > 0 && (
        <ListCard>
          {otherDayPhotos.map((photo) => (
            <PendingPhotoRow key={photo.id} photo={photo} title={formatDestination(photo, today)} />
          ))}
        </ListCard>
      )}
      {slots.slice(0, slotCount).map(({ slot, meals, frequentFoods }) => (
        <SlotCard
          key={slot}
          destination={{ date, slot }}
          meals={meals}
          pendingPhotos={photos.filter((photo) => photo.date === date && photo.slot === slot)}
          frequentFoods={frequentFoods}
          onEditMeal={setEditedMeal}
          onCopy={setCopyRequest}
        />
      ))}
      {slotCount === slots.length && <CopyDayButton diary={diary} onCopy={setCopyRequest} />}
      {editedMeal && (
        <EditMealSheet
          meal={editedMeal}
          onCopy={copyEditedMeal}
          onClose={() => setEditedMeal(null)}
        />
      )}
      {copyRequest && (
        <CopyMealsSheet {...copyRequest} today={today} onClose={() => setCopyRequest(null)} />
      )}
    </>
  );
}
