import {
  ASSISTED_PULL_UP,
  BACK_SQUAT,
  buildSession,
  buildSet,
  DUMBBELL_CURL,
  PLANK,
  PULL_UP,
  RUNNING,
} from '../../../../test/trainingFactories';
import { UNITS_BY_SYSTEM } from '../../../shared/utils/units';
import { formatSessionTotals, formatSet, getExerciseUnits } from './formatting';

test.each([
  ['102.5 kg × 5 @ 8', BACK_SQUAT, { weightKg: 102.5, rpe: 8 }],
  ['1 rep', PULL_UP, { weightKg: 0, reps: 1 }],
  ['+10 kg × 5', PULL_UP, { weightKg: 10 }],
  ['−20 kg × 5', ASSISTED_PULL_UP, { weightKg: 20 }],
  ['0:45', PLANK, { weightKg: 0, reps: 0, durationSec: 45 }],
  ['5 km in 25:30', RUNNING, { weightKg: 0, reps: 0, distanceM: 5000, durationSec: 1530 }],
])('formats a set as %s', (expectedText, exercise, fields) => {
  expect(formatSet(buildSet(fields), exercise, UNITS_BY_SYSTEM.metric)).toBe(expectedText);
});

test("formats a weight in the exercise's own unit", () => {
  const units = getExerciseUnits(UNITS_BY_SYSTEM.metric, { weightUnit: 'lb' });

  expect(formatSet(buildSet({ weightKg: 10.2058 }), DUMBBELL_CURL, units)).toBe('22.5 lb × 5');
});

test.each([
  [{ setCount: 18, volumeKg: 6420 }, '1h · 18 sets · 6,420 kg'],
  [{ setCount: 1, volumeKg: 0, endedAt: null }, '1 set'],
])('formats the session totals %j as "%s"', (fields, expectedText) => {
  expect(formatSessionTotals(buildSession(fields), UNITS_BY_SYSTEM.metric)).toBe(expectedText);
});
