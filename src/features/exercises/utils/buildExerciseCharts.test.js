import { UNITS_BY_SYSTEM } from '../../../shared/utils/units';
import { buildExerciseCharts } from './buildExerciseCharts';

const BARBELL_LIFT = { trackingType: 'weight_reps', loadType: 'total' };

function getValuesByTitle(sets, { exercise = BARBELL_LIFT, system = 'metric' } = {}) {
  const history = [{ session: { date: '2027-01-04' }, sets }];
  const charts = buildExerciseCharts(exercise, history, UNITS_BY_SYSTEM[system]);
  return Object.fromEntries(charts.map(({ title, points }) => [title, points[0].value]));
}

test('charts the best set of a day without warm-ups', () => {
  const sets = [
    { type: 'warm_up', weightKg: 140, reps: 1 },
    { weightKg: 100, reps: 6, romPct: null },
  ];

  expect(getValuesByTitle(sets)).toEqual({ 'Estimated 1RM': 120, 'Top weight': 100 });
});

test('charts range of motion where a set has it', () => {
  const sets = [
    { weightKg: 100, reps: 5, romPct: 94 },
    { weightKg: 100, reps: 5, romPct: null },
  ];

  expect(getValuesByTitle(sets)['Range of motion']).toBe(94);
});

test('charts 22.5 lb as 22.5', () => {
  const values = getValuesByTitle([{ weightKg: 10.2058, reps: 15 }], { system: 'imperial' });

  expect(values).toEqual({ 'Top weight': 22.5 });
});

test('the best assisted set has the least assistance', () => {
  const exercise = { trackingType: 'bodyweight_reps', loadType: 'assistance' };
  const sets = [
    { weightKg: 30, reps: 8 },
    { weightKg: 20, reps: 5 },
  ];

  expect(getValuesByTitle(sets, { exercise }).Assistance).toBe(20);
});

test('charts a carry in metres, as its sets are entered', () => {
  const exercise = { category: 'core', trackingType: 'distance', loadType: 'per_dumbbell' };

  expect(getValuesByTitle([{ weightKg: 24, distanceM: 40 }], { exercise }).Distance).toBe(40);
});
