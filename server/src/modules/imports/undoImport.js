import { partition } from 'lodash-es';
import { createNotFoundError } from '../../http/HttpError.js';
import { customExercises } from '../exercises/collections.js';
import { getNextTimestamp } from '../records/getNextTimestamp.js';
import { deleteRecords } from '../records/repository.js';
import { sessions, setEntries } from '../training/collections.js';
import { forEachBatch } from './forEachBatch.js';
import {
  deleteImport,
  findImport,
  listImportedSessions,
  listSetVersions,
  listUnusedExerciseVersions,
  lockUser,
} from './repository.js';

/** Removes an import's unedited sessions, and the exercises it created that nothing else uses. */
export function undoImport(database, userId, importId) {
  return database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const workoutImport = await findImport(transaction, userId, importId);
    if (!workoutImport) throw createNotFoundError('id', importId);

    function deleteVersions(collection, versions) {
      const tombstones = versions.map(({ id, updatedAt }) => ({
        id,
        updatedAt: getNextTimestamp(updatedAt),
      }));
      return deleteRecords(transaction, collection, userId, tombstones);
    }

    async function deleteSessions(batch) {
      const sessionIds = batch.map(({ id }) => id);
      await deleteVersions(
        sessions,
        sessionIds.map((id) => ({ id, updatedAt: workoutImport.createdAt })),
      );
      await deleteVersions(setEntries, await listSetVersions(transaction, userId, sessionIds));
    }

    const [keptSessions, otherSessions] = partition(
      await listImportedSessions(transaction, workoutImport),
      'isEdited',
    );
    await forEachBatch(otherSessions, deleteSessions, ({ storedSetCount }) => storedSetCount);
    await deleteVersions(
      customExercises,
      await listUnusedExerciseVersions(transaction, workoutImport),
    );
    await deleteImport(
      transaction,
      importId,
      keptSessions.map(({ id }) => id),
    );

    return {
      removedSessionCount: otherSessions.filter(({ isDeleted }) => !isDeleted).length,
      keptSessionCount: keptSessions.length,
    };
  });
}
