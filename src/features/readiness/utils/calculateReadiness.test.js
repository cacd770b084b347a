import * as fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import { buildCheckIn } from '../../../../test/readinessFactories';
import { getReadinessBand } from './bands';
import { calculateReadiness, RATING_FIELDS } from './calculateReadiness';
import { describeMainCauses } from './explainReadiness';

const BASELINE_DAYS = ['2027-01-01', '2027-01-04', '2027-01-07'];

const buildBaseline = (fields, days = BASELINE_DAYS) =>
  days.map((date) => buildCheckIn({ date, hrvMs: 50, ...fields }));
const getScore = (fields, previousCheckIns = []) =>
  calculateReadiness(buildCheckIn(fields), previousCheckIns).score;

test('the best ratings score 100', () => {
  expect(getScore({ sleepQuality: 5, energy: 5, soreness: 1, stress: 1, mood: 5 })).toBe(100);
});

test.each([
  [null, 50],
  [6, 50],
  [5.99, 40],
  [0, 40],
])('%p hours of sleep with neutral ratings score %i', (sleepHours, expectedScore) => {
  expect(getScore({ sleepHours })).toBe(expectedScore);
});

test.each([
  [55, 50, 60],
  [54.9, 50, 50],
  [45, 50, 40],
  [45.1, 50, 50],
  [36.3, 33, 60],
  [29.7, 33, 40],
  [0, 50, 50],
])('an HRV of %d against a baseline of %d scores %i', (hrvMs, baselineMs, expectedScore) => {
  expect(getScore({ hrvMs }, buildBaseline({ hrvMs: baselineMs }))).toBe(expectedScore);
});

test.each([
  ['two readings', buildBaseline({}, ['2027-01-06', '2027-01-07'])],
  ['a third reading eight days old', buildBaseline({}, ['2026-12-31', '2027-01-06', '2027-01-07'])],
  [
    'a third reading on the same day',
    buildBaseline({}, ['2027-01-06', '2027-01-07', '2027-01-08']),
  ],
  ['readings of another metric', buildBaseline({ hrvMetric: 'rmssd' })],
  ['readings of 0', buildBaseline({ hrvMs: 0 })],
])('HRV has no baseline with %s', (_description, previousCheckIns) => {
  expect(getScore({ hrvMs: 90 }, previousCheckIns)).toBe(50);
});

test.each([
  [39, 'Run down'],
  [40, 'Steady'],
  [69, 'Steady'],
  [70, 'Primed'],
])('a score of %i is %s', (score, expectedLabel) => {
  expect(getReadinessBand(score).label).toBe(expectedLabel);
});

test.each([
  [{}, 'Everything feels about normal.'],
  [{ sleepQuality: 5, soreness: 4 }, 'You slept well, but you feel sore.'],
  [{ sleepHours: 5.333, soreness: 5, mood: 4 }, 'You got 5h 20m of sleep and you feel sore.'],
])('names the main causes of %j', (fields, expectedSentence) => {
  const checkIn = buildCheckIn(fields);

  expect(describeMainCauses({ ...checkIn, ...calculateReadiness(checkIn) })).toBe(expectedSentence);
});

describe('for any check-in', () => {
  const anyCheckIn = fc
    .record({
      ...Object.fromEntries(RATING_FIELDS.map((field) => [field, fc.integer({ min: 1, max: 5 })])),
      sleepHours: fc.option(fc.integer({ min: 0, max: 12 })),
      hrvMs: fc.option(fc.integer({ min: 0, max: 100 })),
    })
    .map(buildCheckIn);
  const assertProperty = (...property) =>
    fc.assert(fc.property(anyCheckIn, ...property), { seed: 1, numRuns: 500 });

  test('the score is between 0 and 100', () => {
    assertProperty((checkIn) => {
      const score = getScore(checkIn, buildBaseline());

      expect(score).toBeGreaterThanOrEqual(0);
      expect(score).toBeLessThanOrEqual(100);
    });
  });

  test('the contributions add up to the score', () => {
    assertProperty((checkIn) => {
      const { score, contributions } = calculateReadiness(checkIn, buildBaseline());

      expect(50 + sumBy(contributions, 'points')).toBe(score);
    });
  });

  test('a better rating never lowers the score', () => {
    assertProperty(fc.constantFrom(...RATING_FIELDS), (checkIn, field) => {
      const betterRating = ['soreness', 'stress'].includes(field)
        ? Math.max(1, checkIn[field] - 1)
        : Math.min(5, checkIn[field] + 1);

      const betterScore = getScore({ ...checkIn, [field]: betterRating }, buildBaseline());

      expect(betterScore).toBeGreaterThanOrEqual(getScore(checkIn, buildBaseline()));
    });
  });
});
