import { buildProgramItem } from '../../../../test/programFactories';
import { readExerciseCatalog } from '../../../../test/readExerciseCatalog';
import { createItem, moveItem, removeItem, swapItemExercise, toggleSuperset } from './programItems';

const getExercise = (id) => readExerciseCatalog([id])[0];
const buildItems = (groups) => groups.map((supersetGroup) => buildProgramItem({ supersetGroup }));
const listGroups = (items) => items.map(({ supersetGroup }) => supersetGroup);

test.each([
  ['bench-press', 3, '8-12'],
  ['plank', 3, '45s'],
  ['cat-cow', 1, '45s'],
  ['elliptical', 1, '20 min'],
  ['running', 1, '2000m'],
])('%s starts at %i × %s', (id, sets, repsTarget) => {
  expect(createItem(getExercise(id))).toMatchObject({ sets, repsTarget });
});

test.each([
  ['front-squat', '5'],
  ['wall-sit', '45s'],
])('swapping five squats for %s gives the target %s', (id, repsTarget) => {
  const item = swapItemExercise(buildProgramItem(), getExercise('back-squat'), getExercise(id));

  expect(item).toMatchObject({ exerciseId: id, repsTarget });
});

test('adjacent supersets get different groups', () => {
  expect(listGroups(toggleSuperset(buildItems([1, 1, null, null]), 2))).toEqual([1, 1, 2, 2]);
});

test('splitting a superset of three leaves a pair', () => {
  expect(listGroups(toggleSuperset(buildItems([0, 0, 0]), 0))).toEqual([null, 1, 1]);
});

test('removing one of a pair ends the superset', () => {
  expect(listGroups(removeItem(buildItems([1, 1]), 0))).toEqual([null]);
});

test('moving an item between a pair ends the superset', () => {
  expect(listGroups(moveItem(buildItems([1, 1, null]), 2, -1))).toEqual([null, null, null]);
});

test('keeps the minutes when one steady cardio exercise replaces another', () => {
  const item = buildProgramItem({ exerciseId: 'walking', repsTarget: '25 min' });

  const swappedItem = swapItemExercise(item, getExercise('walking'), getExercise('running'));

  expect(swappedItem).toMatchObject({ exerciseId: 'running', repsTarget: '25 min' });
});
