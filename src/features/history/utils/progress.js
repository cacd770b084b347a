import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import { addDays } from '../../../shared/utils/days';
import { canEstimateOneRepMax, estimateOneRepMax, getExercise, isCountedSet } from '../../sessions';

const DAYS_PER_WEEK = 7;

/** Returns the totals of `weekCount` weeks, oldest first, up to the one from `lastWeekStart`. */
export function sumWeeks(sessions, lastWeekStart, weekCount) {
  return Array.from({ length: weekCount }, (_, index) => {
    const weekStart = addDays(lastWeekStart, (index + 1 - weekCount) * DAYS_PER_WEEK);
    const nextWeekStart = addDays(weekStart, DAYS_PER_WEEK);
    const weekSessions = sessions.filter(({ date }) => date >= weekStart && date < nextWeekStart);
    return {
      weekStart,
      volumeKg: sumBy(weekSessions, 'volumeKg'),
      sessionCount: weekSessions.length,
    };
  });
}

function listDailyEstimates(sets) {
  return Object.entries(groupBy(sets, 'date'))
    .map(([day, daySets]) => ({ day, oneRepMaxKg: max(daySets.map(estimateOneRepMax)) }))
    .filter(({ oneRepMaxKg }) => oneRepMaxKg > 0);
}

/**
 * Returns `{ exercise, estimates }` for each lift in `sets`, which are oldest first. An estimate is
 * a day's best one-rep max. The most often trained lifts come first, and of those the heaviest.
 */
export function listLiftTrends(sets, exercisesById) {
  const trends = Object.entries(groupBy(sets.filter(isCountedSet), 'exerciseId'))
    .map(([id, liftSets]) => ({
      exercise: getExercise(exercisesById, id),
      estimates: listDailyEstimates(liftSets),
    }))
    .filter(({ exercise, estimates }) => canEstimateOneRepMax(exercise) && estimates.length > 0);
  return orderBy(
    trends,
    [({ estimates }) => estimates.length, ({ estimates }) => estimates.at(-1).oneRepMaxKg],
    ['desc', 'desc'],
  );
}
