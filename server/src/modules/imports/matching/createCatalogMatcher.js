import { getNameKey, listCatalogNames, parseExerciseName } from './exerciseNames.js';

const REP_TRACKING_TYPES = ['weight_reps', 'bodyweight_reps'];

/** Returns exercises by name key. A key that two exercises share is null. */
function indexByName(catalog) {
  const exercisesByKey = new Map();
  for (const exercise of catalog) {
    for (const key of new Set(listCatalogNames(exercise).map(getNameKey))) {
      exercisesByKey.set(key, exercisesByKey.has(key) ? null : exercise);
    }
  }
  return exercisesByKey;
}

/** An exercise that has no field for most of the file's weights, reps or times is doubtful. */
function canHoldSets({ loadType, trackingType }, { hasWeights, hasReps, hasDurations }) {
  if (hasWeights && loadType === 'none') return false;
  return REP_TRACKING_TYPES.includes(trackingType) ? hasReps || !hasDurations : !hasReps;
}

/**
 * Returns a function from a file's exercise to the one `catalog` exercise that it certainly is, or
 * null. There is no approximate matching.
 */
export function createCatalogMatcher(catalog) {
  const exercisesByKey = indexByName(catalog);
  const findByName = (name) => exercisesByKey.get(getNameKey(name));

  function findByEquipment(name) {
    const { baseName, qualifier, equipment } = parseExerciseName(name);
    const baseExercise = findByName(baseName);
    return (
      findByName(`${qualifier} ${baseName}`) ??
      (baseExercise?.equipment.includes(equipment) ? baseExercise : null)
    );
  }

  return function matchExercise(fileExercise) {
    const exercise = findByName(fileExercise.name) ?? findByEquipment(fileExercise.name);
    return exercise && canHoldSets(exercise, fileExercise) ? exercise : null;
  };
}
