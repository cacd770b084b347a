import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

export const SET_TYPE_OPTIONS = [
  { value: 'warm_up', label: 'Warm-up', description: "Doesn't count toward volume or records" },
  { value: 'working', label: 'Working', description: 'A normal set' },
  { value: 'drop', label: 'Drop', description: 'Lighter, straight after the set before' },
  { value: 'failure', label: 'Failure', description: 'As many reps as you can' },
];

const MARKERS_BY_SET_TYPE = { warm_up: 'W', drop: 'D', failure: 'F' };

const UNKNOWN_EXERCISE = {
  name: 'Unknown exercise',
  trackingType: 'weight_reps',
  loadType: 'total',
  equipment: [],
  primaryMuscles: [],
  secondaryMuscles: [],
};

/** Returns the exercise, or a generic lift for an id that this phone has not downloaded. */
export function getExercise(exercisesById, exerciseId) {
  return exercisesById[exerciseId] ?? { ...UNKNOWN_EXERCISE, id: exerciseId };
}

/** Every set but a warm-up counts toward volume, set totals and personal records. */
export function isCountedSet({ type }) {
  return type !== 'warm_up';
}

/** Returns "W", "D" or "F" by type, or the number of `set` among the counted `sets`. */
export function getSetMarker(set, sets) {
  return MARKERS_BY_SET_TYPE[set.type] ?? String(sets.filter(isCountedSet).indexOf(set) + 1);
}

export function sortSets(sets) {
  return sortBy(sets, ['exerciseIndex', 'index']);
}

/** Returns one session's `sets` as `{ key, exerciseId, sets }`, in the order performed. */
export function groupSetsByExercise(sets) {
  const groups = groupBy(sortSets(sets), (set) => `${set.exerciseIndex}/${set.exerciseId}`);
  return Object.entries(groups).map(([key, groupSets]) => ({
    key,
    exerciseId: groupSets[0].exerciseId,
    sets: groupSets,
  }));
}

/** Returns `{ session, sets }` for each completed session, oldest first. Other sets are dropped. */
export function joinCompletedSessions(sessions, setEntries) {
  const setsBySessionId = groupBy(setEntries, 'sessionId');
  const completedSessions = sessions.filter(({ status }) => status === 'completed');
  return sortBy(completedSessions, ['date', 'startedAt']).map((session) => ({
    session,
    sets: sortSets(setsBySessionId[session.id]),
  }));
}

/** Returns `{ exercise, setCount }` for each exercise among the counted `sets`. */
export function countSetsByExercise(sets, exercisesById) {
  return Object.entries(countBy(sets.filter(isCountedSet), 'exerciseId')).map(([id, setCount]) => ({
    exercise: getExercise(exercisesById, id),
    setCount,
  }));
}

/** Returns the hardest of one exercise's `sets`: by load, then by amount. */
export function findTopSet(sets, exercise) {
  const getLoad = (set) => getLoadKg(set, exercise);
  const getAmount = ({ reps, distanceM, durationSec }) => reps || distanceM || durationSec || 0;
  return sortBy(sets, [isCountedSet, getLoad, getAmount]).at(-1);
}

/** Returns the set's weight with a sign that makes more harder, so assistance is negative. */
export function getLoadKg({ weightKg }, { loadType }) {
  return loadType === 'assistance' ? -weightKg : weightKg;
}
