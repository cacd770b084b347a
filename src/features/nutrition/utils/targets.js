import sortBy from 'lodash/sortBy';
import { roundTo } from '../../../shared/utils/numbers';

const MIN_RECALCULATION_CHANGE_KG = 2;

/** Returns the target that applies on `day`, or null. Days before the first target use that one. */
export function findTargetForDay(targets, day) {
  const sortedTargets = sortBy(targets, 'id');
  return sortedTargets.findLast(({ id }) => id <= day) ?? sortedTargets[0] ?? null;
}

/**
 * Returns the weight change since `target` was calculated, or null while it needs no update.
 *
 * @param reading The latest `{ day, value }` of body weight, if there is one.
 */
export function findSignificantWeightChangeKg(target, reading) {
  if (target?.method !== 'calculated' || !target.weightKg) return null;
  // The weight typed into the calculator is newer than any reading from before the target.
  if (!reading || reading.day < target.id) return null;

  const changeKg = roundTo(reading.value - target.weightKg, 2);
  return Math.abs(changeKg) >= MIN_RECALCULATION_CHANGE_KG ? changeKg : null;
}
