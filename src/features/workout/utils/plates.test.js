import { calculatePlates } from './plates';

const KG_LOADING = { barWeight: 20, plates: [25, 20, 15, 10, 5, 2.5, 1.25] };

test.each([
  [102.5, [25, 15, 1.25], 0],
  [20, [], 0],
  [101, [25, 15], 1],
  [15, [], -5],
])('loads %d kg with %j a side and a remainder of %d', (weight, platesPerSide, remainder) => {
  expect(calculatePlates(weight, KG_LOADING)).toEqual({ platesPerSide, remainder });
});

test('finds a combination that taking the heaviest plate first would miss', () => {
  expect(calculatePlates(80, { barWeight: 20, plates: [25, 15] }).platesPerSide).toEqual([15, 15]);
});
