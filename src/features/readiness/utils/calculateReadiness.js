import clamp from 'lodash/clamp';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import { addDays } from '../../../shared/utils/days';

export const NEUTRAL_SCORE = 50;
export const NEUTRAL_RATING = 3;
export const HRV_BASELINE_DAY_COUNT = 7;
export const MIN_HRV_READING_COUNT = 3;

const POINTS_PER_STEP = 5;
const RATING_DIRECTIONS = { sleepQuality: 1, energy: 1, soreness: -1, stress: -1, mood: 1 };
const HRV_POINTS = 10;
const HRV_THRESHOLD_FRACTION = 0.1;
// Far below any sensor's resolution, and far above floating-point error: exactly 10% counts.
const HRV_TOLERANCE = 1e-9;
const SHORT_SLEEP_HOURS = 6;
const SHORT_SLEEP_POINTS = -10;

export const RATING_FIELDS = Object.keys(RATING_DIRECTIONS);

export function getRatingPoints(field, rating) {
  if (rating === NEUTRAL_RATING) return 0;
  return (rating - NEUTRAL_RATING) * RATING_DIRECTIONS[field] * POINTS_PER_STEP;
}

function listBaselineReadings(checkIn, previousCheckIns) {
  const firstDay = addDays(checkIn.date, -HRV_BASELINE_DAY_COUNT);
  return previousCheckIns
    .filter(({ date }) => date >= firstDay && date < checkIn.date)
    .filter(({ hrvMs, hrvMetric = null }) => hrvMs > 0 && hrvMetric === (checkIn.hrvMetric ?? null))
    .map(({ hrvMs }) => hrvMs);
}

/** `deviation` is the fraction by which HRV differs from its baseline, or null without one. */
function getHrvContribution(checkIn, previousCheckIns) {
  const readings = listBaselineReadings(checkIn, previousCheckIns);
  const readingCount = readings.length;
  if (readingCount < MIN_HRV_READING_COUNT)
    return { factor: 'hrv', points: 0, deviation: null, readingCount };

  const deviation = checkIn.hrvMs / (sum(readings) / readingCount) - 1;
  const isOutsideBand = Math.abs(deviation) >= HRV_THRESHOLD_FRACTION - HRV_TOLERANCE;
  return {
    factor: 'hrv',
    points: isOutsideBand ? Math.sign(deviation) * HRV_POINTS : 0,
    deviation,
    readingCount,
  };
}

/**
 * Returns `{ score, contributions }`. Each contribution is `{ factor, points }`, and NEUTRAL_SCORE
 * plus all points equals `score`. A missing measurement has no contribution.
 */
export function calculateReadiness(checkIn, previousCheckIns = []) {
  const contributions = RATING_FIELDS.map((factor) => ({
    factor,
    points: getRatingPoints(factor, checkIn[factor]),
  }));
  if (checkIn.hrvMs > 0) contributions.push(getHrvContribution(checkIn, previousCheckIns));
  if (typeof checkIn.sleepHours === 'number') {
    contributions.push({
      factor: 'sleepHours',
      points: checkIn.sleepHours < SHORT_SLEEP_HOURS ? SHORT_SLEEP_POINTS : 0,
    });
  }

  const unclampedScore = NEUTRAL_SCORE + sumBy(contributions, 'points');
  const score = clamp(unclampedScore, 0, 100);
  if (score !== unclampedScore)
    contributions.push({ factor: 'clamp', points: score - unclampedScore });
  return { score, contributions };
}
