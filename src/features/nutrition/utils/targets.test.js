import { findSignificantWeightChangeKg, findTargetForDay } from './targets';

const TARGETS = [
  { id: '2027-01-08', kcal: 2400 },
  { id: '2027-01-01', kcal: 2600 },
];
const CALCULATED_TARGET = { id: '2027-01-08', method: 'calculated', weightKg: 80.1 };

test.each([
  ['2026-12-31', 2600],
  ['2027-01-07', 2600],
  ['2027-01-08', 2400],
])('the target on %s is %i kcal', (day, expectedKcal) => {
  expect(findTargetForDay(TARGETS, day).kcal).toBe(expectedKcal);
});

test.each([
  ['calculated', 78.1, -2],
  ['calculated', 78.2, null],
  ['manual', 70, null],
])('for a %s target set at 80.1 kg, %s kg is a change of %s', (method, weightKg, expectedKg) => {
  const reading = { day: '2027-01-20', value: weightKg };

  expect(findSignificantWeightChangeKg({ ...CALCULATED_TARGET, method }, reading)).toBe(expectedKg);
});

test('finds no weight change without a reading', () => {
  expect(findSignificantWeightChangeKg(CALCULATED_TARGET, undefined)).toBeNull();
});

test('ignores a reading from before the target was calculated', () => {
  const reading = { day: '2027-01-07', value: 75 };

  expect(findSignificantWeightChangeKg(CALCULATED_TARGET, reading)).toBeNull();
});
