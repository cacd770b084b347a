import groupBy from 'lodash/groupBy';
import mean from 'lodash/mean';
import meanBy from 'lodash/meanBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { addDays } from '../../../shared/utils/days';
import { getReadinessBand } from './bands';

export const MIN_USUAL_RANGE_COUNT = 14;
export const MIN_COMPARED_SESSION_COUNT = 8;
const MIN_LOW_STREAK_DAYS = 3;

function getQuantile(values, fraction) {
  return sortBy(values)[Math.round((values.length - 1) * fraction)];
}

/** Returns the interquartile range of the scores as `{ min, max }`, or null with too few. */
export function calculateUsualRange(scoredCheckIns) {
  if (scoredCheckIns.length < MIN_USUAL_RANGE_COUNT) return null;
  const scores = scoredCheckIns.map(({ score }) => score);
  return { min: getQuantile(scores, 0.25), max: getQuantile(scores, 0.75) };
}

/** Returns whether `day` and the days just before it all scored in the low band. */
export function hasLowStreak(scoredCheckIns, day) {
  const firstDay = addDays(day, 1 - MIN_LOW_STREAK_DAYS);
  const lowCheckIns = scoredCheckIns.filter(
    ({ date, score }) => date >= firstDay && date <= day && getReadinessBand(score).name === 'low',
  );
  return lowCheckIns.length === MIN_LOW_STREAK_DAYS;
}

/** Returns each session's volume as a fraction of the mean for sessions with the same title. */
function listRelativeVolumes(sessions) {
  // A reduced-load session has less volume by design, which says nothing about performance.
  const fullSessions = sessions.filter(
    ({ status, isReducedLoad, volumeKg }) =>
      status === 'completed' && !isReducedLoad && volumeKg > 0,
  );
  const repeatedWorkouts = Object.values(groupBy(fullSessions, 'title')).filter(
    (group) => group.length > 1,
  );
  return repeatedWorkouts.flatMap((group) =>
    group.map(({ date, volumeKg }) => ({
      date,
      relativeVolume: volumeKg / meanBy(group, 'volumeKg'),
    })),
  );
}

/**
 * Compares sessions on days above the mean training-day score with the others. Returns
 * `{ higher, lower }`, each `{ sessionCount, volumeChangePct }`, or null with too few on a side.
 */
export function comparePerformance(scoredCheckIns, sessions) {
  const scoresByDay = new Map(scoredCheckIns.map(({ date, score }) => [date, score]));
  const results = listRelativeVolumes(sessions).filter(({ date }) => scoresByDay.has(date));
  const meanScore = mean(results.map(({ date }) => scoresByDay.get(date)));
  const sides = partition(results, ({ date }) => scoresByDay.get(date) > meanScore);
  if (sides.some((side) => side.length < MIN_COMPARED_SESSION_COUNT)) return null;

  const [higher, lower] = sides.map((side) => ({
    sessionCount: side.length,
    volumeChangePct: (meanBy(side, 'relativeVolume') - 1) * 100,
  }));
  return { higher, lower };
}
