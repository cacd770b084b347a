import { createSet } from './createWorkout';
import { findItem, findPendingSetId, findSet, groupLinkedItems, isCompleted } from './selectors';
import { selectDueSet, selectSet, updateItem } from './setTransitions';

/** Shows the exercise's first pending set, or else its last set. */
export function selectItem(workout, itemId) {
  const item = findItem(workout, itemId);
  return selectSet(workout, findPendingSetId([item]) ?? item.sets.at(-1).id);
}

/** Inserts `newItems` at `index`, or at the end. */
export function insertItems(workout, newItems, index = workout.items.length) {
  const items = [...workout.items.slice(0, index), ...newItems, ...workout.items.slice(index)];
  const nextWorkout = { ...workout, items };
  return workout.currentSetId ? nextWorkout : selectSet(nextWorkout, findPendingSetId(newItems));
}

export function removeItem(workout, itemId) {
  const index = workout.items.findIndex(({ id }) => id === itemId);
  // The previous item must not form a new superset with the one after the removed item.
  const { items } = workout.items[index].isLinkedToNext
    ? workout
    : updateItem(workout, workout.items[index - 1]?.id, { isLinkedToNext: false });
  const nextWorkout = {
    ...workout,
    items: items.filter(({ id }) => id !== itemId),
    announcedSetId: null,
    timer: items.length > 1 ? workout.timer : null,
  };
  return findSet(nextWorkout, workout.currentSetId) ? nextWorkout : selectDueSet(nextWorkout);
}

/** Gives the remaining sets to `exerciseId`. Completed sets stay with the original exercise. */
export function swapExercise(workout, itemId, exerciseId, createId) {
  const item = findItem(workout, itemId);
  const index = workout.items.indexOf(item);
  const completedSets = item.sets.filter(isCompleted);
  const remainingSets = item.sets.filter((set) => !isCompleted(set));
  const sets = (remainingSets.length > 0 ? remainingSets : item.sets).map(({ type }) =>
    createSet(createId(), type),
  );
  if (completedSets.length === 0) {
    return selectItem(updateItem(workout, itemId, { exerciseId, sets }), itemId);
  }

  const isLinkedToNext = item.isLinkedToNext || Boolean(workout.items[index - 1]?.isLinkedToNext);
  const newItem = { ...item, id: createId(), exerciseId, sets };
  const nextWorkout = updateItem(workout, itemId, { sets: completedSets, isLinkedToNext });
  return selectItem(insertItems(nextWorkout, [newItem], index + 1), newItem.id);
}

/** Moves an exercise, with its whole superset, by `offset` (-1 or 1). */
export function moveItem(workout, itemId, offset) {
  const groups = groupLinkedItems(workout.items);
  const index = groups.findIndex((group) => group.some(({ id }) => id === itemId));
  if (!groups[index + offset]) return workout;

  [groups[index], groups[index + offset]] = [groups[index + offset], groups[index]];
  return { ...workout, items: groups.flat() };
}
