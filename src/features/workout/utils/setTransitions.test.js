import {
  buildWorkout,
  completeCurrentSet,
  START_TIME_MS,
} from '../../../../test/trainingFactories';
import { getPrimaryAction, getProgress, isIdle } from './selectors';
import {
  addSet,
  addWarmUpSets,
  changeSetType,
  completeSet,
  correctSet,
  removeSet,
  reopenSet,
  selectSet,
  skipSet,
} from './setTransitions';

const HOUR_MS = 3_600_000;

const workout = buildWorkout([
  { exerciseId: 'squat', sets: 2 },
  { exerciseId: 'curl', sets: 1 },
]);
const superset = buildWorkout([
  { exerciseId: 'squat', sets: 3, supersetGroup: 0 },
  { exerciseId: 'curl', sets: 2, supersetGroup: 0 },
  { exerciseId: 'plank', sets: 1 },
]);

function listCompletionOrder(initialWorkout) {
  const setIds = [];
  for (let state = initialWorkout; state.currentSetId; state = completeCurrentSet(state)) {
    setIds.push(state.currentSetId);
  }
  return setIds;
}

test('completing a set starts the rest and selects the next set', () => {
  expect(completeCurrentSet(workout)).toMatchObject({
    currentSetId: 'squat2',
    timer: { endsAtMs: START_TIME_MS + 90_000 },
  });
});

test('completing the same set again changes nothing', () => {
  const restingWorkout = completeCurrentSet(workout);

  expect(completeSet(restingWorkout, { setId: 'squat1' }, START_TIME_MS)).toBe(restingWorkout);
});

test('a rest of zero seconds starts no timer', () => {
  expect(completeSet(workout, { setId: 'squat1', restSec: 0 }, START_TIME_MS).timer).toBeNull();
});

test('a superset alternates until its shorter exercise runs out', () => {
  expect(listCompletionOrder(superset)).toEqual([
    'squat1',
    'curl1',
    'squat2',
    'curl2',
    'squat3',
    'plank1',
  ]);
});

test('a superset has no rest inside a round', () => {
  expect(completeCurrentSet(superset).timer).toBeNull();
});

test('warm-ups come before the first round of a superset', () => {
  const order = listCompletionOrder(addWarmUpSets(superset, 'squat', ['warmUp1', 'warmUp2']));

  expect(order.slice(0, 4)).toEqual(['warmUp1', 'warmUp2', 'squat1', 'curl1']);
});

test('the rest after a warm-up lasts at most a minute', () => {
  const { timer } = completeCurrentSet(addWarmUpSets(workout, 'squat', ['warmUp']));

  expect(timer.endsAtMs - timer.startedAtMs).toBe(60_000);
});

test('a drop set follows without rest', () => {
  expect(completeCurrentSet(changeSetType(workout, 'squat2', 'drop')).timer).toBeNull();
});

test('an exercise that was jumped over is due at the end', () => {
  expect(listCompletionOrder(selectSet(workout, 'curl1'))).toEqual(['curl1', 'squat1', 'squat2']);
});

test('a skipped set leaves the progress total', () => {
  expect(getProgress(skipSet(workout, 'squat1'))).toEqual({ completedCount: 0, totalCount: 2 });
});

test('removing the current set selects the next one', () => {
  expect(removeSet(workout, 'squat1').currentSetId).toBe('squat2');
});

test('undoing the latest set cancels its rest', () => {
  expect(reopenSet(completeCurrentSet(workout), 'squat1', {})).toMatchObject({
    currentSetId: 'squat1',
    timer: null,
  });
});

test('undoing an earlier set keeps the current rest running', () => {
  const restingWorkout = completeCurrentSet(completeCurrentSet(workout), START_TIME_MS + 1000);

  expect(reopenSet(restingWorkout, 'squat1', {}).timer.status).toBe('collapsed');
});

test('correcting a set returns to the set that is due', () => {
  const correctingWorkout = selectSet(completeCurrentSet(superset), 'squat1');

  expect(correctSet(correctingWorkout, { setId: 'squat1' }).currentSetId).toBe('curl1');
});

test('a set added after the last one becomes the primary action', () => {
  const finishedWorkout = completeCurrentSet(buildWorkout([{ exerciseId: 'squat', sets: 1 }]));

  expect(getPrimaryAction(addSet(finishedWorkout, 'squat', 'extra'))).toBe('completeSet');
});

test.each([
  [1, false],
  [9, true],
])('%i hours after the last set, isIdle is %s', (hourCount, isExpectedIdle) => {
  expect(isIdle(completeCurrentSet(workout), START_TIME_MS + hourCount * HOUR_MS)).toBe(
    isExpectedIdle,
  );
});
