import meanBy from 'lodash/meanBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { addDays, countDaysBetween, toDayNumber } from '../../../shared/utils/days';

const TREND_TIME_CONSTANT_DAYS = 7;
const RATE_WINDOW_DAYS = 28;
const MIN_RATE_SPAN_DAYS = 7;

/** Returns `{ day, value }` for each day on which `field` was measured. A day's last entry counts. */
export function listReadings(entries, field) {
  const measuredEntries = sortBy(
    entries.filter((entry) => entry[field] !== null),
    ['date', 'updatedAt'],
  );
  const valuesByDay = new Map(measuredEntries.map((entry) => [entry.date, entry[field]]));
  return [...valuesByDay].map(([day, value]) => ({ day, value }));
}

/** An exponential moving average of `trend` that weights a point by its gap in days. */
function smoothTrend(points) {
  const smoothedPoints = [];
  for (const point of points) {
    const previous = smoothedPoints.at(-1) ?? point;
    const gapDays = Math.abs(countDaysBetween(previous.day, point.day));
    const weight = 1 - Math.exp(-gapDays / TREND_TIME_CONSTANT_DAYS);
    smoothedPoints.push({
      ...point,
      trend: previous.trend + weight * (point.trend - previous.trend),
    });
  }
  return smoothedPoints;
}

/** Adds `trend` to each reading. Smoothing forwards and then backwards cancels the lag. */
export function addTrend(readings) {
  const forwardPoints = smoothTrend(
    readings.map((reading) => ({ ...reading, trend: reading.value })),
  );
  return smoothTrend(forwardPoints.reverse()).reverse();
}

/** Returns the least-squares change per week over the last four weeks, or null under one week. */
export function calculateWeeklyRate(readings) {
  const lastDay = readings.at(-1).day;
  const windowStart = addDays(lastDay, -RATE_WINDOW_DAYS);
  const recentReadings = readings.filter(({ day }) => day >= windowStart);
  if (countDaysBetween(recentReadings[0].day, lastDay) < MIN_RATE_SPAN_DAYS) return null;

  const meanDayNumber = meanBy(recentReadings, ({ day }) => toDayNumber(day));
  const getDayOffset = ({ day }) => toDayNumber(day) - meanDayNumber;
  const covariance = sumBy(recentReadings, (reading) => getDayOffset(reading) * reading.value);
  const variance = sumBy(recentReadings, (reading) => getDayOffset(reading) ** 2);
  return (7 * covariance) / variance;
}

/** Returns at most `maxCount` evenly spaced points, always including the last. */
export function downsamplePoints(points, maxCount) {
  const stride = Math.ceil(points.length / maxCount);
  return points.filter((_point, index) => (points.length - 1 - index) % stride === 0);
}
