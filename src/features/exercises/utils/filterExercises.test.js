import { readExerciseCatalog } from '../../../../test/readExerciseCatalog';
import { filterExercises, suggestSwaps } from './filterExercises';

const catalog = readExerciseCatalog();
const getExercise = (exerciseId) => catalog.find(({ id }) => id === exerciseId);
const listIds = (exercises) => exercises.map(({ id }) => id);

test.each([
  [{ category: 'chest', equipment: 'any' }, ['bench-press', 'push-up']],
  [{ category: null, equipment: 'barbell' }, ['bench-press', 'back-squat']],
  [{ category: null, equipment: 'none' }, ['push-up']],
  [{ category: null, equipment: 'available' }, ['push-up', 'back-squat']],
])('the filters %j keep %j for a user with only a barbell', (filters, expectedIds) => {
  const exercises = ['bench-press', 'push-up', 'back-squat'].map(getExercise);

  const matches = filterExercises(exercises, filters, ['barbell']);

  expect(listIds(matches)).toEqual(expectedIds);
});

test('the first swap has the same movement with the available equipment', () => {
  const swaps = suggestSwaps(catalog, getExercise('romanian-deadlift'), ['dumbbell']);

  expect(swaps[0].id).toBe('dumbbell-romanian-deadlift');
});

test('swaps need no equipment for a user without any', () => {
  const swaps = suggestSwaps(catalog, getExercise('barbell-row'), []);

  expect(swaps.flatMap(({ equipment }) => equipment)).toEqual([]);
});

test('a stretch is swapped only for mobility work', () => {
  const swaps = suggestSwaps(catalog, getExercise('hip-flexor-stretch'), ['barbell']);

  expect(new Set(swaps.map(({ category }) => category))).toEqual(new Set(['mobility']));
});

test('an exercise is not its own swap', () => {
  expect(listIds(suggestSwaps(catalog, getExercise('push-up'), []))).not.toContain('push-up');
});
