import { buildProgramDay, buildProgramItem } from '../../../../test/programFactories';
import { readExerciseCatalog } from '../../../../test/readExerciseCatalog';
import { swapInRemainingDays } from './swapInRemainingDays';

const catalog = readExerciseCatalog();
const findExercise = (exerciseId) => catalog.find(({ id }) => id === exerciseId);

function swapById(days, exerciseId, replacementId) {
  const progress = { program: { days }, statusByDayId: { w1d1: 'done' } };
  return swapInRemainingDays(progress, findExercise(exerciseId), findExercise(replacementId));
}

test('leaves a done day as it was', () => {
  const days = swapById([buildProgramDay(1, 1), buildProgramDay(2, 1)], 'back-squat', 'leg-press');

  expect(days.map(({ items }) => items[0].exerciseId)).toEqual(['back-squat', 'leg-press']);
});

test('returns null when only done days have the exercise', () => {
  expect(swapById([buildProgramDay(1, 1)], 'back-squat', 'leg-press')).toBeNull();
});

test('never puts an exercise in a day twice', () => {
  const items = [buildProgramItem(), buildProgramItem({ exerciseId: 'leg-press' })];

  expect(swapById([buildProgramDay(2, 1, { items })], 'back-squat', 'leg-press')).toBeNull();
});

test('a cardio swap keeps the planned time', () => {
  const items = [buildProgramItem({ exerciseId: 'stationary-bike', repsTarget: '25 min' })];

  const [day] = swapById([buildProgramDay(2, 1, { items })], 'stationary-bike', 'running');

  expect(day.items[0]).toMatchObject({ exerciseId: 'running', repsTarget: '25 min' });
});
