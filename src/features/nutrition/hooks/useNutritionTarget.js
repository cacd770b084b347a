import { getToday } from '../../../shared/utils/days';
import { useRecords, useRecordWriter } from '../../../storage';
import { findTargetForDay } from '../utils/targets';

/** Queries the `{ kcal, proteinG, carbsG, fatG, method }` that applies on `day`, or null. */
export function useNutritionTarget(day) {
  return useRecords('nutritionTargets', undefined, {
    select: (targets) => findTargetForDay(targets, day),
  });
}

/**
 * Returns a function that applies `{ kcal, proteinG, carbsG, fatG }` from today, as a manual target
 * unless it has a `method`. It resolves like `saveRecord`.
 */
export function useSaveNutritionTarget() {
  const { saveRecord } = useRecordWriter();
  return (target) =>
    saveRecord('nutritionTargets', { method: 'manual', ...target, id: getToday() });
}
