import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import maxBy from 'lodash/maxBy';
import { canEstimateOneRepMax, estimateOneRepMax } from './estimateOneRepMax';
import { getExercise, getLoadKg, isCountedSet } from './sets';

/**
 * @typedef {object} PersonalRecord
 * @property {'weight' | 'oneRepMax' | 'reps' | 'duration' | 'distance'} type
 * @property {object} exercise
 * @property {object} set
 * @property {number} value Higher is better, so assistance is negative.
 * @property {number} [previousValue]
 */

// Weights converted from pounds by different apps differ in their last decimals.
const TOLERANCE = 0.02;

/** The value of a set for each record type, or null where the type does not apply. */
const MEASURES = {
  weight: (set, exercise) => (exercise.loadType === 'none' ? null : getLoadKg(set, exercise)),
  oneRepMax: (set, exercise) => (canEstimateOneRepMax(exercise) && estimateOneRepMax(set)) || null,
  reps: ({ reps }) => reps || null,
  duration: ({ durationSec }, { trackingType }) =>
    (trackingType === 'duration' && durationSec) || null,
  distance: ({ distanceM }) => distanceM || null,
};

export function isRecordCandidate(set) {
  return isCountedSet(set) && (set.reps > 0 || set.durationSec > 0 || set.distanceM > 0);
}

/** Reps compete with sets at least as heavy, and only at a weight that was lifted before. */
function listComparableSets(type, set, earlierSets, exercise) {
  if (type !== 'reps') return earlierSets;
  const getExcessKg = (other) => getLoadKg(other, exercise) - getLoadKg(set, exercise);
  const comparableSets = earlierSets.filter((other) => getExcessKg(other) > -TOLERANCE);
  return comparableSets.some((other) => getExcessKg(other) < TOLERANCE) ? comparableSets : [];
}

function findSetRecords(set, earlierSets, exercise) {
  return Object.entries(MEASURES).flatMap(([type, measureSet]) => {
    const value = measureSet(set, exercise);
    const comparableSets = listComparableSets(type, set, earlierSets, exercise);
    const previousValue = max(comparableSets.map((other) => measureSet(other, exercise)));
    const isRecord = value !== null && value > previousValue + TOLERANCE;
    return isRecord ? { type, exercise, set, value, previousValue } : [];
  });
}

/**
 * Returns the records that one session's `sets` of `exercise` broke, in order. The first session
 * of an exercise, which has no `earlierSets`, breaks none.
 *
 * @returns {PersonalRecord[]}
 */
export function findPersonalRecords(sets, earlierSets, exercise) {
  if (earlierSets.length === 0) return [];
  const candidates = sets.filter(isRecordCandidate);
  return candidates.flatMap((set, index) =>
    findSetRecords(set, [...earlierSets, ...candidates.slice(0, index)], exercise),
  );
}

/** Returns the records that `session` broke when it took place. */
export function findSessionRecords({ session, sets }, trainingSummary, exercisesById) {
  return Object.entries(groupBy(sets, 'exerciseId')).flatMap(([exerciseId, exerciseSets]) => {
    const earlierSets = (trainingSummary[exerciseId]?.bestSets ?? []).filter(
      ({ startedAt }) => startedAt < session.startedAt,
    );
    return findPersonalRecords(exerciseSets, earlierSets, getExercise(exercisesById, exerciseId));
  });
}

/** Merges the `records` of one type and exercise, where a session broke it more than once. */
export function mergeRepeatedRecords(records) {
  const groups = groupBy(records, ({ type, exercise, set }) =>
    [exercise.id, type, type === 'reps' && set.weightKg].join(),
  );
  return Object.values(groups).map((group) => ({
    ...group.at(-1),
    previousValue: group[0].previousValue,
  }));
}

/** Returns the current record of each type among `sets`. The earliest set wins a tie. */
export function listCurrentRecords(sets, exercise) {
  return Object.entries(MEASURES).flatMap(([type, measureSet]) => {
    const set = maxBy(sets, (candidate) => measureSet(candidate, exercise));
    const value = set && measureSet(set, exercise);
    return value ? { type, exercise, set, value } : [];
  });
}
