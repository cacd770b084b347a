/** Returns `mappings` with `mapping` in place of any other for the same name. */
export function replaceMapping(mappings, mapping) {
  return [...mappings.filter(({ name }) => name !== mapping.name), mapping];
}

/**
 * Returns a report's `fileExercises` after the user's `mappings`. Each gets the library `exercise`
 * that it becomes, which is undefined for a new one, and `isMatched` for the server's own match.
 */
export function applyMappings(fileExercises, mappings, exercisesById) {
  return fileExercises.map((fileExercise) => {
    const { exerciseId } = mappings.find(({ name }) => name === fileExercise.name) ?? fileExercise;
    const exercise = exercisesById[exerciseId];
    return {
      ...fileExercise,
      exercise,
      loadType: (exercise ?? fileExercise).loadType,
      isMatched: fileExercise.exerciseId !== null,
    };
  });
}
