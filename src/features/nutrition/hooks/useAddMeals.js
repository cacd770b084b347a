import truncate from 'lodash/truncate';
import { showToast } from '../../../shared/components';
import { formatCount } from '../../../shared/utils/numbers';
import { useRecordWriter } from '../../../storage';
import { SLOT_LABELS } from '../utils/slots';

function describeAddition(meals) {
  if (meals.length > 1) return `${formatCount(meals.length, 'food')} added`;
  const [{ name, slot }] = meals;
  return `${SLOT_LABELS[slot]}: ${truncate(name, { length: 40 })} logged`;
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
