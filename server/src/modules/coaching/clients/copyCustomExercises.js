import { customExercises } from '../../exercises/collections.js';
import { findRecords, saveRecords } from '../../records/repository.js';
import { selectUsedExercises } from './repository.js';

/**
 * Gives the client a copy of each of the coach's custom exercises in `days`, and returns `days`
 * with the ids of the copies. A copy's id derives from the client and the original, so every
 * program shares one copy and its history.
 */
export async function copyCustomExercises(transaction, { coachId, clientId }, days) {
  const items = days.flatMap((day) => day.items);
  const originals = await selectUsedExercises(transaction, coachId, items).select(
    '*',
    transaction.raw('md5(? || id::text)::uuid as copy_id', [clientId]),
  );
  const copyIds = new Map(originals.map(({ id, copyId }) => [id, copyId]));

  const storedCopies = await findRecords(transaction, customExercises, clientId, [
    ...copyIds.values(),
  ]);
  const updatedAt = new Date().toISOString();
  const newCopies = originals
    .filter(({ copyId }) => !storedCopies.some(({ id }) => id === copyId))
    .map(({ copyId, ...original }) => ({ ...original, id: copyId, isArchived: false, updatedAt }));
  await saveRecords(transaction, customExercises, clientId, newCopies);

  return days.map((day) => ({
    ...day,
    items: day.items.map((item) => ({
      ...item,
      exerciseId: copyIds.get(item.exerciseId) ?? item.exerciseId,
    })),
  }));
}
