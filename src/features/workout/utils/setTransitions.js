import { createSet } from './createWorkout';
import {
  findItem,
  findItemOfSet,
  findLatestSet,
  findNextStep,
  findPendingSetId,
  findSet,
  isCompleted,
  isPending,
  isWarmUp,
} from './selectors';

const MAX_WARM_UP_REST_SEC = 60;

export function updateItem(workout, itemId, changes) {
  const items = workout.items.map((item) => (item.id === itemId ? { ...item, ...changes } : item));
  return { ...workout, items };
}

function replaceSet(workout, setId, getNextSet) {
  const item = findItemOfSet(workout, setId);
  if (!item) return workout;
  const sets = item.sets.map((set) => (set.id === setId ? getNextSet(set) : set));
  return updateItem(workout, item.id, { sets });
}

/** Shows the card of `setId`. A rest keeps running behind it; a set's countdown is cancelled. */
export function selectSet(workout, setId) {
  const restTimer = workout.timer?.completion ? null : workout.timer;
  const shouldCollapse = setId !== null && restTimer?.status === 'expanded';
  return {
    ...workout,
    currentSetId: setId,
    announcedSetId: null,
    timer: shouldCollapse ? { ...restTimer, status: 'collapsed' } : restTimer,
  };
}

/** Selects the pending set that follows the most recently completed one. */
export function selectDueSet(workout) {
  const latestSet = findLatestSet(workout);
  const setId = latestSet
    ? findNextStep(workout, latestSet.id).setId
    : findPendingSetId(workout.items);
  return selectSet(workout, setId);
}

export function changeDraft(workout, setId, changes) {
  return replaceSet(workout, setId, (set) => ({ ...set, draft: { ...set.draft, ...changes } }));
}

export function changeSetType(workout, setId, type) {
  return replaceSet(workout, setId, (set) => ({ ...set, type }));
}

/** Logs a set, moves to the next and starts the rest. A repeated call changes nothing. */
export function completeSet(workout, { setId, values, volumeKg, restSec }, nowMs) {
  const set = findSet(workout, setId);
  if (!set || isCompleted(set)) return workout;

  const nextWorkout = replaceSet(workout, setId, () => ({
    ...set,
    status: 'completed',
    draft: {},
    values,
    volumeKg,
    completedAtMs: nowMs,
  }));
  const nextStep = findNextStep(nextWorkout, setId);
  const durationSec = isWarmUp(set) ? Math.min(restSec, MAX_WARM_UP_REST_SEC) : restSec;
  const timer = { startedAtMs: nowMs, endsAtMs: nowMs + durationSec * 1000, status: 'expanded' };
  return {
    ...nextWorkout,
    currentSetId: nextStep.setId,
    announcedSetId: setId,
    timer: nextStep.shouldRest && durationSec > 0 ? timer : null,
  };
}

/** Replaces the values of a completed set, and returns to the set that is due. */
export function correctSet(workout, { setId, values, volumeKg }) {
  return selectDueSet(
    replaceSet(workout, setId, (set) => ({ ...set, draft: {}, values, volumeKg })),
  );
}

/** Makes a set pending again with `draft` on its card, and cancels the rest that it started. */
export function reopenSet(workout, setId, draft) {
  const { type, completedAtMs } = findSet(workout, setId);
  const timer = workout.timer?.startedAtMs === completedAtMs ? null : workout.timer;
  const nextWorkout = replaceSet(workout, setId, () => ({ ...createSet(setId, type), draft }));
  return selectSet({ ...nextWorkout, timer }, setId);
}

export function skipSet(workout, setId) {
  const nextWorkout = replaceSet(workout, setId, (set) => ({ ...set, status: 'skipped' }));
  return selectSet(nextWorkout, findNextStep(nextWorkout, setId).setId);
}

/** Appends a working set, and selects it when the exercise had none left. */
export function addSet(workout, itemId, setId) {
  const { sets } = findItem(workout, itemId);
  const nextWorkout = updateItem(workout, itemId, { sets: [...sets, createSet(setId)] });
  return sets.some(isPending) ? nextWorkout : selectSet(nextWorkout, setId);
}

export function addWarmUpSets(workout, itemId, setIds) {
  const sets = [...setIds.map((id) => createSet(id, 'warm_up')), ...findItem(workout, itemId).sets];
  return selectSet(updateItem(workout, itemId, { sets }), setIds[0]);
}

/** Removes one of an exercise's several sets. */
export function removeSet(workout, setId) {
  const { id: itemId, sets } = findItemOfSet(workout, setId);
  return updateItem(skipSet(workout, setId), itemId, {
    sets: sets.filter(({ id }) => id !== setId),
  });
}
