import uniqueId from 'lodash/uniqueId';
import { buildWorkout, completeCurrentSet } from '../../../../test/trainingFactories';
import { moveItem, removeItem, swapExercise } from './itemTransitions';

const workout = buildWorkout([
  { exerciseId: 'squat', sets: 3, supersetGroup: 0 },
  { exerciseId: 'curl', sets: 1, supersetGroup: 0 },
  { exerciseId: 'plank', sets: 1 },
]);

const describeItems = ({ items }) =>
  items.map(({ exerciseId, sets }) => `${sets.length} ${exerciseId}`);

test('swapping an unstarted exercise replaces it', () => {
  expect(describeItems(swapExercise(workout, 'squat', 'lunge', uniqueId))).toEqual([
    '3 lunge',
    '1 curl',
    '1 plank',
  ]);
});

test('swapping keeps completed sets with the original exercise', () => {
  const swappedWorkout = swapExercise(completeCurrentSet(workout), 'squat', 'lunge', uniqueId);

  expect(describeItems(swappedWorkout)).toEqual(['1 squat', '2 lunge', '1 curl', '1 plank']);
});

test('a superset moves as one', () => {
  expect(describeItems(moveItem(workout, 'squat', 1))).toEqual(['1 plank', '3 squat', '1 curl']);
});

test('removing the current exercise selects the next pending set', () => {
  expect(removeItem(workout, 'squat').currentSetId).toBe('curl1');
});

test("removing a superset's last exercise does not link the following one", () => {
  expect(removeItem(workout, 'curl').items[0].isLinkedToNext).toBe(false);
});
