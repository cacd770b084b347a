import { buildProgramItem } from '../../../../test/programFactories';
import { estimateDurationMinutes } from './estimateDurationMinutes';

test('adds setup, sets and the rests between them', () => {
  expect(estimateDurationMinutes([buildProgramItem({ sets: 5, restSec: 180 })])).toBe(20);
});

test('a superset rests once a round', () => {
  const item = buildProgramItem({ sets: 5, restSec: 180, supersetGroup: 1 });

  expect(estimateDurationMinutes([item, item])).toBe(25);
});

test('a timed set takes its target time', () => {
  expect(estimateDurationMinutes([buildProgramItem({ sets: 1, repsTarget: '28 min' })])).toBe(30);
});
