import intersection from 'lodash/intersection';
import orderBy from 'lodash/orderBy';
import union from 'lodash/union';

const MAX_SWAP_COUNT = 8;
const NON_STRENGTH_CATEGORIES = ['cardio', 'mobility'];

function hasEquipmentFor(exercise, availableEquipment) {
  return exercise.equipment.every((item) => availableEquipment.includes(item));
}

function matchesEquipment(exercise, equipment, availableEquipment) {
  if (equipment === 'any') return true;
  if (equipment === 'available') return hasEquipmentFor(exercise, availableEquipment);
  if (equipment === 'none') return exercise.equipment.length === 0;
  return exercise.equipment.includes(equipment);
}

/**
 * @param filters.category A category, or null for all.
 * @param filters.equipment One item of equipment, 'any', 'none', or 'available' for what
 *   `availableEquipment` allows.
 */
export function filterExercises(exercises, { category, equipment }, availableEquipment) {
  return exercises.filter(
    (exercise) =>
      (category === null || exercise.category === category) &&
      matchesEquipment(exercise, equipment, availableEquipment),
  );
}

function getTrainingType({ category }) {
  return NON_STRENGTH_CATEGORIES.includes(category) ? category : 'strength';
}

/** Returns the Jaccard index of the primary muscles: 0 for none shared, 1 for the same. */
function getMuscleOverlap(first, second) {
  const muscleLists = [first.primaryMuscles, second.primaryMuscles];
  return intersection(...muscleLists).length / Math.max(1, union(...muscleLists).length);
}

/** Returns the closest replacements for `replacedExercise` that `availableEquipment` allows. */
export function suggestSwaps(exercises, replacedExercise, availableEquipment) {
  const candidates = exercises.filter(
    (exercise) =>
      exercise.id !== replacedExercise.id &&
      getTrainingType(exercise) === getTrainingType(replacedExercise) &&
      hasEquipmentFor(exercise, availableEquipment) &&
      getMuscleOverlap(exercise, replacedExercise) > 0,
  );
  const sortKeys = [
    ({ movementPattern }) => movementPattern === replacedExercise.movementPattern,
    'popularity',
    (exercise) => getMuscleOverlap(exercise, replacedExercise),
  ];
  return orderBy(candidates, sortKeys, ['desc', 'desc', 'desc']).slice(0, MAX_SWAP_COUNT);
}
