import { showToast } from '../../../shared/components';
import { formatCount, formatNumber } from '../../../shared/utils/numbers';
import { useRecordWriter } from '../../../storage';
import { SLOT_LABELS } from '../utils/slots';

function describeAddition(meals) {
  if (meals.length > 1) return `${formatCount(meals.length, 'food')} added`;
  const [{ kcal, slot }] = meals;
  return `${formatNumber(kcal)} kcal added to ${SLOT_LABELS[slot].toLowerCase()}`;
}

/**
 * Returns a function that logs new `meals` after those of their slots, and offers Undo. It resolves
 * to the stored meals, or to null after a storage failure.
 */
export function useAddMeals() {
  const { writeRecords } = useRecordWriter();

  function deleteMeals(meals) {
    return writeRecords(meals.map((record) => ({ collection: 'meals', record, isDeletion: true })));
  }

  return async function addMeals(meals, message = describeAddition(meals)) {
    const nowMs = Date.now();
    const savedMeals = await writeRecords(
      meals.map((meal, index) => ({
        collection: 'meals',
        record: { ...meal, loggedAt: new Date(nowMs + index).toISOString() },
      })),
    );
    if (savedMeals) showToast({ message, onUndo: () => deleteMeals(savedMeals) });
    return savedMeals;
  };
}
