import fc from 'fast-check';
import {
  ASSISTED_PULL_UP,
  BACK_SQUAT,
  DUMBBELL_CURL,
  PLANK,
  PULL_UP,
} from '../../../../test/trainingFactories';
import { fromMetric, toMetric } from '../../../shared/utils/units';
import { suggestDropWeightKg, suggestWarmUpSets } from './derivedSets';
import { getLoading } from './loading';
import { parseRepsTarget } from './parseRepsTarget';
import { suggestSet } from './suggestSet';

const BARBELL_LOADING = getLoading(BACK_SQUAT, 'kg');

function getSuggestion(
  lastSets,
  { exercise = BACK_SQUAT, unit = 'kg', target = '4-6', ...options } = {},
) {
  return suggestSet({
    exercise,
    target: parseRepsTarget(target),
    rpeTarget: 8,
    lastSets,
    setIndex: 0,
    loading: getLoading(exercise, unit),
    loadFactor: 1,
    ...options,
  });
}

test('starts a new barbell lift with the empty bar', () => {
  expect(getSuggestion([])).toMatchObject({ weightKg: 20, reps: 4 });
});

test('adds one step after every set reached the top of the range', () => {
  expect(getSuggestion([{ weightKg: 100, reps: 6 }])).toMatchObject({
    weightKg: 102.5,
    reps: 4,
    reason: 'A step up: you hit every rep last time',
  });
});

test('adds a rep to the set that fell short of the range', () => {
  const lastSets = [
    { weightKg: 100, reps: 6 },
    { weightKg: 100, reps: 4 },
  ];

  expect(getSuggestion(lastSets, { setIndex: 1 })).toMatchObject({ weightKg: 100, reps: 5 });
});

test('holds weight and reps after an RPE well above the target', () => {
  expect(getSuggestion([{ weightKg: 100, reps: 6, rpe: 9.5 }])).toMatchObject({
    weightKg: 100,
    reps: 6,
  });
});

test('adds weight early after an RPE well below the target', () => {
  expect(getSuggestion([{ weightKg: 100, reps: 5, rpe: 6 }]).weightKg).toBe(102.5);
});

test('lowers the weight for a higher rep range', () => {
  expect(getSuggestion([{ weightKg: 100, reps: 5 }], { target: '10-12' })).toMatchObject({
    weightKg: 87.5,
    reps: 10,
  });
});

test('repeats 22.5 lb exactly without a target', () => {
  const lastSets = [{ weightKg: toMetric(22.5, 'lb'), reps: 10 }];

  const { weightKg } = getSuggestion(lastSets, {
    exercise: DUMBBELL_CURL,
    unit: 'lb',
    target: null,
  });

  expect(fromMetric(weightKg, 'lb')).toBe(22.5);
});

test('rounds a weight lifted in kilograms to pound plates', () => {
  const { weightKg } = getSuggestion([{ weightKg: 100, reps: 5 }], { unit: 'lb' });

  expect(fromMetric(weightKg, 'lb')).toBe(220);
});

test('progresses an assisted exercise by removing assistance', () => {
  expect(getSuggestion([{ weightKg: 20, reps: 6 }], { exercise: ASSISTED_PULL_UP }).weightKg).toBe(
    17.5,
  );
});

test('adds no weight to an exercise done with body weight alone', () => {
  expect(getSuggestion([{ weightKg: 0, reps: 6 }], { exercise: PULL_UP }).weightKg).toBe(0);
});

test('suggests the target time for a timed exercise', () => {
  expect(getSuggestion([], { exercise: PLANK, target: '45s' })).toMatchObject({
    weightKg: 0,
    reps: 0,
    durationSec: 45,
  });
});

test('never suggests an RPE', () => {
  expect(getSuggestion([{ weightKg: 100, reps: 5, rpe: 8 }], { target: null })).not.toHaveProperty(
    'rpe',
  );
});

test('reduces the weight on a reduced-load day', () => {
  expect(getSuggestion([{ weightKg: 100, reps: 6 }], { loadFactor: 0.95 }).weightKg).toBe(97.5);
});

test('removes a rep on a reduced-load day when the next dumbbell is much lighter', () => {
  const options = { exercise: DUMBBELL_CURL, target: null, loadFactor: 0.95 };

  expect(getSuggestion([{ weightKg: 10, reps: 10 }], options)).toMatchObject({
    weightKg: 10,
    reps: 9,
  });
});

test('a reduced-load day is never heavier than last time in the same rep range', () => {
  const options = { exercise: DUMBBELL_CURL, loadFactor: 0.95 };

  expect(getSuggestion([{ weightKg: 10, reps: 6 }], options).weightKg).toBe(10);
});

test('every barbell suggestion is loadable and within the limits', () => {
  const lastSetArbitrary = fc.record({
    weightKg: fc.integer({ min: 8, max: 200 }).map((stepCount) => stepCount * 2.5),
    reps: fc.integer({ min: 1, max: 100 }),
    rpe: fc.constantFrom(undefined, 6, 8, 10),
  });
  const optionsArbitrary = fc.record({
    target: fc.constantFrom('1', '4-6', '100', null),
    loadFactor: fc.constantFrom(1, 0.95),
  });

  fc.assert(
    fc.property(fc.array(lastSetArbitrary), optionsArbitrary, (lastSets, options) => {
      const { weightKg, reps } = getSuggestion(lastSets, options);
      return weightKg % 2.5 === 0 && weightKg >= 20 && weightKg <= 500 && reps >= 1 && reps <= 100;
    }),
    { seed: 1 },
  );
});

test('ramps warm-ups from the empty bar', () => {
  expect(suggestWarmUpSets({ weightKg: 100, reps: 5 }, BACK_SQUAT, BARBELL_LOADING)).toEqual([
    { weightKg: 20, reps: 10 },
    { weightKg: 50, reps: 8 },
    { weightKg: 70, reps: 5 },
    { weightKg: 85, reps: 2 },
  ]);
});

test('shortens the ramp for a light working weight', () => {
  const sets = suggestWarmUpSets({ weightKg: 30, reps: 5 }, BACK_SQUAT, BARBELL_LOADING);

  expect(sets.map(({ weightKg }) => weightKg)).toEqual([20, 25]);
});

test('drops to a loadable 80% for a drop set', () => {
  expect(suggestDropWeightKg(102.5, BACK_SQUAT, BARBELL_LOADING)).toBe(82.5);
});

test.each([
  ['plank', PLANK, { weightKg: 0, reps: 0, durationSec: 45, distanceM: null }],
  ['squat', BACK_SQUAT, { weightKg: 40, reps: 8, durationSec: null, distanceM: null }],
])('carries over only the values that a %s tracks', (_name, exercise, expectedValues) => {
  const lastSets = [{ weightKg: 40, reps: 8, durationSec: 45, distanceM: 100 }];

  expect(getSuggestion(lastSets, { exercise, target: null })).toMatchObject(expectedValues);
});
