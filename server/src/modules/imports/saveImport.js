import { map, pick, uniq } from 'lodash-es';
import { customExercises } from '../exercises/collections.js';
import { insertRecordBatches, saveRecords } from '../records/repository.js';
import { sessions, setEntries } from '../training/collections.js';
import { buildSessionRecords } from './buildSessionRecords.js';
import { forEachBatch, generateBatches } from './forEachBatch.js';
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
  const pendingSessions = [];

  function buildSets(workout) {
    const { session, sets } = buildSessionRecords(workout, context);
    pendingSessions.push({ session, sourceKey: workout.sourceKey });
    return sets;
  }

  async function* generateSetBatches() {
    for await (const batch of generateBatches(workouts, ({ storedSetCount }) => storedSetCount))
      yield batch.flatMap(buildSets);
  }

  async function saveSessions(batch) {
    await insertRecordBatches(transaction, sessions, userId, [map(batch, 'session')]);
    await insertImportedSessions(
      transaction,
      batch.map(({ session, sourceKey }) => ({
        userId,
        importId,
        sourceKey,
        sessionId: session.id,
      })),
    );
  }

  // Sets come first in the change feed, so a phone never shows a session without them.
  await insertRecordBatches(transaction, setEntries, userId, generateSetBatches());
  await forEachBatch(pendingSessions, saveSessions);
  return importId;
}
