import groupBy from 'lodash/groupBy';
import property from 'lodash/property';
import union from 'lodash/union';
import { getMonth } from '../../../shared/utils/days';
import { estimateOneRepMax } from './estimateOneRepMax';
import { isRecordCandidate } from './personalRecords';
import { joinCompletedSessions } from './sets';

const MAX_RECENT_MONTH_COUNT = 12;
const VALUE_NAMES = ['weightKg', 'reps', 'rpe', 'durationSec', 'distanceM'];

// A set of more than 12 reps has no one-rep max, so more reps do not imply a better estimate.
const SET_MEASURES = [
  property('reps'),
  property('durationSec'),
  property('distanceM'),
  estimateOneRepMax,
];

/**
 * What one exercise's completed sessions reduce to.
 *
 * @typedef {object} ExerciseSummary
 * @property {object[]} lastSets The working sets that the next suggestion starts from.
 * @property {object[]} bestSets Each set that beat all earlier ones at its weight, with its
 *   session's `startedAt`. The records at any past time follow from these alone.
 * @property {string[]} recentMonths The latest months that contain the exercise.
 */
export const EMPTY_EXERCISE_SUMMARY = { lastSets: [], bestSets: [], recentMonths: [] };

function pickValues(set) {
  const names = VALUE_NAMES.filter((name) => set[name] !== null);
  return Object.fromEntries(names.map((name) => [name, set[name]]));
}

function isBestAtWeight(set, bestSets) {
  const sameWeightSets = bestSets.filter(({ weightKg }) => weightKg === set.weightKg);
  return SET_MEASURES.some((measureSet) =>
    sameWeightSets.every((other) => measureSet(set) > (measureSet(other) ?? 0)),
  );
}

function addSession(summary, { date, startedAt, isReducedLoad }, sets) {
  const bestSets = [...summary.bestSets];
  for (const set of sets) {
    if (isBestAtWeight(set, bestSets)) bestSets.push({ ...pickValues(set), startedAt });
  }

  const workingSets = sets.filter(({ type }) => type !== 'drop');
  // A reduced-load session must not lower the next suggestion.
  const shouldKeepLastSets =
    workingSets.length === 0 || (isReducedLoad && summary.lastSets.length > 0);
  return {
    lastSets: shouldKeepLastSets ? summary.lastSets : workingSets.map(pickValues),
    bestSets,
    recentMonths: union(summary.recentMonths, [getMonth(date)]).slice(-MAX_RECENT_MONTH_COUNT),
  };
}

/** A monthly summary whose value maps each exercise id to its ExerciseSummary. */
export const TRAINING_SUMMARY = {
  name: 'training',
  collections: ['sessions', 'setEntries'],
  initialValue: {},
  reduceMonth(previousSummaries, { sessions, setEntries }) {
    const summaries = { ...previousSummaries };
    for (const { session, sets } of joinCompletedSessions(sessions, setEntries)) {
      const setsByExerciseId = groupBy(sets.filter(isRecordCandidate), 'exerciseId');
      for (const [id, exerciseSets] of Object.entries(setsByExerciseId)) {
        summaries[id] = addSession(summaries[id] ?? EMPTY_EXERCISE_SUMMARY, session, exerciseSets);
      }
    }
    return summaries;
  },
};
