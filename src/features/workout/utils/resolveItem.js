import { DEFAULT_REST_SEC, isCountedInReps } from '../../../shared/utils/exerciseRules';
import { formatRepsTarget } from '../../programs';
import {
  calculateSetVolumeKg,
  EMPTY_EXERCISE_SUMMARY,
  findPersonalRecords,
  getExercise,
  getExerciseUnits,
  getLoading,
  listSetFields,
  parseRepsTarget,
} from '../../sessions';
import { prefillSets } from './prefillSets';
import { findItemOfSet, isCompleted } from './selectors';

/** A swap can leave a target, such as reps, that the new exercise does not track. */
function resolveTarget({ repsTarget }, fields, units) {
  const target = parseRepsTarget(repsTarget);
  const isApplicable = !target || fields.some(({ name }) => name === target.field);
  return isApplicable
    ? { target, targetText: repsTarget && formatRepsTarget(repsTarget, units) }
    : { target: null, targetText: null };
}

/**
 * Joins a workout item with its exercise, settings and history.
 *
 * @param context The result of `useWorkoutContext`.
 */
export function resolveItem(item, loadFactor, context) {
  const exercise = getExercise(context.exercisesById, item.exerciseId);
  const setting = context.settingsById[exercise.id];
  const { lastSets, bestSets } = context.summariesById[exercise.id] ?? EMPTY_EXERCISE_SUMMARY;
  const units = getExerciseUnits(context.units, setting);
  const plates = context.platesByUnit?.[units.weightUnit];
  const loading = getLoading(exercise, units.weightUnit, { setting, plates });
  const fields = listSetFields(exercise, units, loading);
  const { target, targetText } = resolveTarget(item, fields, units);
  const { rpeTarget } = item;
  const completedSets = item.sets
    .filter(isCompleted)
    .map(({ id, type, values }) => ({ ...values, id, type }));

  return {
    item,
    exercise,
    units,
    loading,
    fields,
    targetText,
    note: setting?.note ?? '',
    restSec: item.restSec ?? setting?.restSec ?? exercise.defaultRestSec ?? DEFAULT_REST_SEC,
    records: findPersonalRecords(completedSets, bestSets, exercise),
    ...prefillSets(item.sets, {
      exercise,
      target,
      rpeTarget,
      lastSets,
      loading,
      loadFactor,
      fields,
    }),
  };
}

/** Returns the resolved item of `setId` merged with that resolved set, or null. */
export function resolveSet(workout, setId, context) {
  const item = findItemOfSet(workout, setId);
  if (!item) return null;
  const resolvedItem = resolveItem(item, workout.loadFactor, context);
  return { ...resolvedItem, ...resolvedItem.resolvedSets.find(({ set }) => set.id === setId) };
}

/** Whether a result of `resolveSet` lacks both time and distance. Zero reps are a failed attempt. */
export function isEmptySet({ exercise, values }) {
  return !isCountedInReps(exercise) && !values.durationSec && !values.distanceM;
}

/** Returns the argument of `completeSet` and `correctSet` for a result of `resolveSet`. */
export function buildCompletion({ set, values, exercise, restSec }) {
  return { setId: set.id, values, volumeKg: calculateSetVolumeKg(values, exercise), restSec };
}
