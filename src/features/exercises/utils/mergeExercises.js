import keyBy from 'lodash/keyBy';

/** The fields that a catalog exercise has and a `customExercises` record lacks. */
const CUSTOM_EXERCISE_FIELDS = {
  isCustom: true,
  aliases: [],
  movementPattern: null,
  difficulty: null,
  // A user who created an exercise is likely to search for it.
  popularity: 5,
  formCheckEligible: false,
  formCheckLift: null,
  commonMistake: '',
};

export function toExercise(customExercise) {
  return { ...CUSTOM_EXERCISE_FIELDS, ...customExercise };
}

export function mergeExercises(catalogExercises, customExercises) {
  const allExercises = [...customExercises.map(toExercise), ...catalogExercises];
  return {
    exercises: allExercises.filter(({ isArchived }) => !isArchived),
    exercisesById: keyBy(allExercises, 'id'),
  };
}
