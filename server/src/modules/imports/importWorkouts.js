import { countBy, max, min, orderBy, sumBy } from 'lodash-es';
import { lockUser } from '../users/repository.js';
import { listFileExercises } from './matching/listFileExercises.js';
import { resolveExercises } from './matching/resolveExercises.js';
import { parseWorkoutFile } from './parsing/parseWorkoutFile.js';
import { listSourceKeys } from './repository.js';
import { saveImport } from './saveImport.js';

function buildReport(parsedFile, newWorkouts, matches) {
  const { source, workouts, assumedUnits, unreadableRows } = parsedFile;
  const dates = newWorkouts.map(({ date }) => date);
  return {
    id: null,
    source,
    sessionCount: newWorkouts.length,
    setCount: sumBy(matches, 'setCount'),
    existingSessionCount: workouts.length - newWorkouts.length,
    firstDate: min(dates) ?? null,
    lastDate: max(dates) ?? null,
    assumedUnits,
    exercises: orderBy(matches, ['setCount', 'name'], ['desc', 'asc']).map(
      ({ name, setCount, exercise, isNew }) => ({
        name,
        setCount,
        exerciseId: isNew ? null : exercise.id,
        loadType: exercise.loadType,
      }),
    ),
    adjustmentCounts: countBy(newWorkouts.flatMap(({ adjustments }) => adjustments)),
    unreadableRows,
  };
}

/** Imports the workouts in `fileBytes` that were not imported before, in one transaction. */
export async function importWorkouts(database, userId, fileBytes, options) {
  const parsedFile = await parseWorkoutFile(fileBytes, options);

  return database.transaction(async (transaction) => {
    if (!options.isDryRun) await lockUser(transaction, userId);
    const importedKeys = new Set(await listSourceKeys(transaction, userId));
    const workouts = parsedFile.workouts.filter(({ sourceKey }) => !importedKeys.has(sourceKey));
    const matches = await resolveExercises(
      transaction,
      userId,
      await listFileExercises(workouts),
      options.exerciseMappings,
    );

    const report = buildReport(parsedFile, workouts, matches);
    if (options.isDryRun || workouts.length === 0) return report;
    return {
      ...report,
      id: await saveImport(transaction, userId, { workouts, matches, report, options }),
    };
  });
}
