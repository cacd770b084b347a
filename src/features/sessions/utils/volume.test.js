import keyBy from 'lodash/keyBy';
import { buildSet, EXERCISES } from '../../../../test/trainingFactories';
import { calculateVolumeKg } from './volume';

test.each([
  ['a barbell set as weight × reps', {}, 500],
  ['nothing for a warm-up', { type: 'warm_up' }, 0],
  ['a drop set', { type: 'drop' }, 500],
  ['both dumbbells', { exerciseId: 'dumbbell-curl', weightKg: 10 }, 100],
  ['only the added weight of a pull-up', { exerciseId: 'pull-up', weightKg: 10 }, 50],
  ['nothing for assistance', { exerciseId: 'assisted-pull-up' }, 0],
  ['an unknown exercise by its weight', { exerciseId: 'unknown' }, 500],
])('volume counts %s', (_description, fields, expectedVolumeKg) => {
  expect(calculateVolumeKg([buildSet(fields)], keyBy(EXERCISES, 'id'))).toBe(expectedVolumeKg);
});
