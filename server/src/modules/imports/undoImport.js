import { map, partition } from 'lodash-es';
import { createNotFoundError } from '../../http/HttpError.js';
import { customExercises } from '../exercises/collections.js';
import { getNextTimestamp } from '../records/getNextTimestamp.js';
import { deleteRecords, saveRecords } from '../records/repository.js';
import { sessions, setEntries } from '../training/collections.js';
import { lockUser } from '../users/repository.js';
import { forEachBatch } from './forEachBatch.js';
import {
  deleteImport,
  findImport,
  listImportedSessions,
  listSetIds,
  listUnusedExercises,
} from './repository.js';

// The last instant that the API accepts, so that no write supersedes the deletion. An offline
// phone uploads only the records that it edited, which would restore part of a session.
const PERMANENT_DELETION_TIME = '2999-12-31T23:59:59.999Z';

function deletePermanently(transaction, collection, userId, ids) {
  const tombstones = ids.map((id) => ({ id, updatedAt: PERMANENT_DELETION_TIME }));
  return deleteRecords(transaction, collection, userId, tombstones);
}

async function deleteSessions(transaction, userId, sessionIds) {
  const setIds = await listSetIds(transaction, userId, sessionIds);
  await deletePermanently(transaction, sessions, userId, sessionIds);
  await deletePermanently(transaction, setEntries, userId, setIds);
}

/** They are not deleted, because a workout on an offline phone can still refer to one. */
async function archiveUnusedExercises(transaction, workoutImport) {
  const exercises = await listUnusedExercises(transaction, workoutImport);
  const archivedExercises = exercises.map((exercise) => ({
    ...exercise,
    isArchived: true,
    updatedAt: getNextTimestamp(exercise.updatedAt),
  }));
  await saveRecords(transaction, customExercises, workoutImport.userId, archivedExercises);
}

/** Deletes an import's unedited sessions, and archives its exercises that nothing else uses. */
export function undoImport(database, userId, importId) {
  return database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const workoutImport = await findImport(transaction, userId, importId);
    if (!workoutImport) throw createNotFoundError('id', importId);

    const [keptSessions, otherSessions] = partition(
      await listImportedSessions(transaction, workoutImport),
      'isEdited',
    );
    await forEachBatch(
      otherSessions,
      (batch) => deleteSessions(transaction, userId, map(batch, 'id')),
      ({ storedSetCount }) => storedSetCount,
    );
    await archiveUnusedExercises(transaction, workoutImport);
    await deleteImport(transaction, importId, map(keptSessions, 'id'));

    return {
      removedSessionCount: otherSessions.filter(({ isDeleted }) => !isDeleted).length,
      keptSessionCount: keptSessions.length,
    };
  });
}
