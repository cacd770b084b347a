import { parseRepsTarget } from './parseRepsTarget';

test.each([
  ['5', 'reps', 5, 5],
  ['8-12', 'reps', 8, 12],
  [' 8 – 12 Reps', 'reps', 8, 12],
  ['12 to 8', 'reps', 8, 12],
  ['30-45s', 'durationSec', 30, 45],
  ['1,5 min', 'durationSec', 90, 90],
  ['2,000m', 'distanceM', 2000, 2000],
  ['2.3 km', 'distanceM', 2300, 2300],
])('parses %j', (text, field, min, max) => {
  expect(parseRepsTarget(text)).toEqual({ field, min, max });
});

test.each([null, '', 'AMRAP', '0', '101', '5.5', '5 kg', '8-'])('returns null for %j', (text) => {
  expect(parseRepsTarget(text)).toBeNull();
});
