import { createNotFoundError } from '../../../http/HttpError.js';
import { listExercises } from '../../exercises/repository.js';
import { listCustomExercises, listPastMappings } from '../repository.js';
import { createCatalogMatcher } from './createCatalogMatcher.js';
import { createCustomExerciseBuilder } from './createCustomExerciseBuilder.js';
import { getNameKey } from './exerciseNames.js';

/**
 * Returns `{ name, setCount, exercise, isNew }` for each of `fileExercises`. A mapping, requested
 * now or in a past import, comes first, then a custom exercise of that name, then the catalog.
 */
export async function resolveExercises(database, userId, fileExercises, requestedMappings) {
  const catalog = await listExercises(database);
  const customExercises = await listCustomExercises(database, userId);
  const pastMappings = await listPastMappings(database, userId);

  const exercisesById = new Map(
    [...catalog, ...customExercises].map((exercise) => [exercise.id, exercise]),
  );
  for (const { exerciseId } of requestedMappings) {
    if (exerciseId !== null && !exercisesById.has(exerciseId))
      throw createNotFoundError('exerciseId', exerciseId);
  }

  const mappedIds = new Map(
    [...pastMappings, ...requestedMappings].map(({ name, exerciseId }) => [name, exerciseId]),
  );
  const customExercisesByKey = new Map(
    customExercises.map((exercise) => [getNameKey(exercise.name), exercise]),
  );
  const matchExercise = createCatalogMatcher(catalog);
  const buildCustomExercise = createCustomExerciseBuilder(catalog);

  function selectExercise(fileExercise) {
    const { name } = fileExercise;
    const key = getNameKey(name);
    const exercise =
      exercisesById.get(mappedIds.get(name)) ??
      customExercisesByKey.get(key) ??
      (mappedIds.has(name) ? null : matchExercise(fileExercise));
    if (exercise) return exercise;

    customExercisesByKey.set(key, buildCustomExercise(fileExercise));
    return customExercisesByKey.get(key);
  }

  return fileExercises.map((fileExercise) => {
    const { name, setCount } = fileExercise;
    const exercise = selectExercise(fileExercise);
    return { name, setCount, exercise, isNew: !exercisesById.has(exercise.id) };
  });
}
