import fc from 'fast-check';
import { readExerciseCatalog } from '../../../../test/readExerciseCatalog';
import { toExercise } from './mergeExercises';
import { createExerciseSearch } from './searchExercises';

const catalog = readExerciseCatalog();
const searchExercises = createExerciseSearch(catalog);

test.each([
  ['rdl', 'romanian-deadlift'],
  ['db row', 'dumbbell-row'],
  ['ohp', 'overhead-press'],
  ['bench pres', 'bench-press'],
  ['  BENCH   Press ', 'bench-press'],
  ['squats', 'back-squat'],
  ['pullups', 'pull-up'],
  ['lat pull down', 'lat-pulldown'],
  ['dead lift', 'deadlift'],
  ['incline db', 'incline-dumbbell-press'],
  ['curl hammer', 'hammer-curl'],
  ['kb swing', 'kettlebell-swing'],
  ['dumbbell flyes', 'dumbbell-fly'],
  ['farmer’s walk', 'farmers-carry'],
  ['Squat (Barbell)', 'back-squat'],
  ['sqaut', 'back-squat'],
  ['deadlfit', 'deadlift'],
  ['dumbell curl', 'dumbbell-curl'],
  ['romainian deadlift', 'romanian-deadlift'],
  ['lateral rase', 'lateral-raise'],
  ['bulgarain', 'bulgarian-split-squat'],
])('"%s" puts %s first', (query, expectedId) => {
  expect(searchExercises(query)[0].id).toBe(expectedId);
});

test('every exercise is the first result for its own name', () => {
  const misplacedExercises = catalog.filter(({ id, name }) => searchExercises(name)[0].id !== id);

  expect(misplacedExercises).toEqual([]);
});

test('a typo gives the same results as the intended word', () => {
  expect(searchExercises('sqaut')).toEqual(searchExercises('squat'));
});

test('finds an exercise by its muscle and equipment', () => {
  const ids = searchExercises('glutes cable').map(({ id }) => id);

  expect(ids).toContain('cable-pull-through');
});

test('finds nothing for an unrelated word', () => {
  expect(searchExercises('xylophone')).toEqual([]);
});

test('finds a custom exercise named in another script', () => {
  const exercise = toExercise({
    name: 'Жим лёжа',
    category: 'chest',
    equipment: [],
    primaryMuscles: [],
  });

  const results = createExerciseSearch([...catalog, exercise])('жим');

  expect(results).toEqual([exercise]);
});

test('lists no exercise twice for any query', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), (query) => {
    const results = searchExercises(query);
    return new Set(results).size === results.length;
  });

  fc.assert(property, { seed: 1, numRuns: 50 });
});
