import maxBy from 'lodash/maxBy';

const IDLE_TIMEOUT_MS = 4 * 60 * 60 * 1000;

export const isPending = ({ status }) => status === 'pending';
export const isCompleted = ({ status }) => status === 'completed';
export const hasDraft = ({ draft }) => Object.keys(draft).length > 0;
export const isWarmUp = ({ type }) => type === 'warm_up';

export function listSets({ items }) {
  return items.flatMap(({ sets }) => sets);
}

export function findSet(workout, setId) {
  return listSets(workout).find(({ id }) => id === setId);
}

export function findItem({ items }, itemId) {
  return items.find(({ id }) => id === itemId);
}

export function findItemOfSet({ items }, setId) {
  return items.find(({ sets }) => sets.some(({ id }) => id === setId));
}

/** Returns the set `offset` positions from the current one, across exercises, or undefined. */
export function findAdjacentSet(workout, offset) {
  const sets = listSets(workout);
  return sets[sets.findIndex(({ id }) => id === workout.currentSetId) + offset];
}

/** Splits `items` into supersets. An item that is in none forms a group of one. */
export function groupLinkedItems(items) {
  const groups = [];
  items.forEach((item, index) => {
    if (items[index - 1]?.isLinkedToNext) groups.at(-1).push(item);
    else groups.push([item]);
  });
  return groups;
}

export function findPendingSetId(items) {
  return listSets({ items }).find(isPending)?.id ?? null;
}

/**
 * Returns the pending set that follows `setId`, and whether a rest comes between. There is none
 * before a drop set, or between the exercises of one superset round.
 */
export function findNextStep(workout, setId) {
  const { items } = workout;
  const item = findItemOfSet(workout, setId);
  const setIndex = item.sets.findIndex(({ id }) => id === setId);
  const followingSet = item.sets[setIndex + 1];
  if (followingSet && isPending(followingSet)) {
    if (followingSet.type === 'drop') return { setId: followingSet.id, shouldRest: false };
    if (isWarmUp(item.sets[setIndex])) return { setId: followingSet.id, shouldRest: true };
  }

  const group = groupLinkedItems(items).find((members) => members.includes(item));
  const partnerSetId = findPendingSetId(group.slice(group.indexOf(item) + 1));
  if (partnerSetId) return { setId: partnerSetId, shouldRest: false };

  const remainingItems = items.slice(items.indexOf(group[0]));
  return { setId: findPendingSetId([...remainingItems, ...items]), shouldRest: true };
}

/** Counts sets other than warm-ups. A skipped set is in neither count. */
export function getProgress(workout) {
  const sets = listSets(workout).filter((set) => !isWarmUp(set));
  const completedCount = sets.filter(isCompleted).length;
  return { completedCount, totalCount: completedCount + sets.filter(isPending).length };
}

export function hasCompletedSets(workout) {
  return listSets(workout).some(isCompleted);
}

/** Returns the most recently completed set, or undefined. */
export function findLatestSet(workout) {
  return maxBy(listSets(workout), 'completedAtMs');
}

export function getLastSetTimeMs(workout) {
  return findLatestSet(workout)?.completedAtMs ?? workout.startedAtMs;
}

/** Returns whether the workout was probably left open by mistake. */
export function isIdle(workout, nowMs) {
  return nowMs - Math.max(getLastSetTimeMs(workout), workout.resumedAtMs) > IDLE_TIMEOUT_MS;
}

export function isTimerRunning(timer) {
  return timer !== null && timer.status !== 'elapsed';
}

/** Selects the workout screen's one primary action. */
export function getPrimaryAction(workout) {
  const { items, timer, currentSetId } = workout;
  if (items.length === 0) return 'addExercise';
  if (timer?.completion) return 'stopCountdown';
  if (!currentSetId) return 'finishWorkout';
  if (timer?.status === 'expanded') return 'skipRest';

  const set = findSet(workout, currentSetId);
  if (!isCompleted(set)) return 'completeSet';
  return hasDraft(set) ? 'correctSet' : 'continueWorkout';
}
