import { pick, uniq } from 'lodash-es';
import { customExercises } from '../exercises/collections.js';
import { saveRecords } from '../records/repository.js';
import { sessions, setEntries } from '../training/collections.js';
import { buildSessionRecords } from './buildSessionRecords.js';
import { forEachBatch } from './forEachBatch.js';
import { insertImport, insertImportedSessions } from './repository.js';

/** Stores `workouts` with their new exercises, and returns the import's id. */
export async function saveImport(transaction, userId, { workouts, matches, report, options }) {
  // Undo recognises an unedited record by this timestamp.
  const updatedAt = new Date().toISOString();
  const importId = await insertImport(transaction, {
    ...pick(report, ['source', 'sessionCount', 'setCount', 'firstDate', 'lastDate']),
    userId,
    exerciseMappings: options.exerciseMappings,
    createdAt: updatedAt,
  });

  const newExercises = uniq(matches.filter(({ isNew }) => isNew).map(({ exercise }) => exercise));
  await saveRecords(
    transaction,
    customExercises,
    userId,
    newExercises.map((exercise) => ({ ...exercise, updatedAt })),
  );

  const context = {
    exercisesByName: new Map(matches.map(({ name, exercise }) => [name, exercise])),
    hasPairWeights: options.hasPairWeights,
    updatedAt,
  };

  async function saveWorkouts(batch) {
    const records = batch.map((workout) => buildSessionRecords(workout, context));
    // Sets come first in the change feed, so a phone never shows a session without them.
    await saveRecords(
      transaction,
      setEntries,
      userId,
      records.flatMap(({ sets }) => sets),
    );
    await saveRecords(
      transaction,
      sessions,
      userId,
      records.map(({ session }) => session),
    );
    await insertImportedSessions(
      transaction,
      batch.map(({ sourceKey }, index) => ({
        userId,
        importId,
        sourceKey,
        sessionId: records[index].session.id,
      })),
    );
  }

  await forEachBatch(workouts, saveWorkouts, ({ storedSetCount }) => storedSetCount);
  return importId;
}
