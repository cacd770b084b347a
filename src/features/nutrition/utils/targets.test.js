import { findSignificantWeightChangeKg, findTargetForDay } from './targets';

const TARGETS = [
  { id: '2027-01-08', kcal: 2400 },
  { id: '2027-01-01', kcal: 2600 },
];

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
  ['calculated', undefined, null],
  ['manual', 70, null],
])('for a %s target set at 80.1 kg, %s kg is a change of %s', (method, weightKg, expectedKg) => {
  expect(findSignificantWeightChangeKg({ method, weightKg: 80.1 }, weightKg)).toBe(expectedKg);
});
