import {
  buildWorkout,
  completeCurrentSet,
  START_TIME_MS,
} from '../../../../test/trainingFactories';
import { findSet, getPrimaryAction } from './selectors';
import { adjustTimer, elapseTimer, startCountdown, stopCountdown } from './timerTransitions';

const workout = buildWorkout([{ exerciseId: 'plank', sets: 2 }]);
const restingWorkout = completeCurrentSet(workout);
const countingWorkout = startCountdown(
  workout,
  { setId: 'plank1', values: { durationSec: 45 }, restSec: 60 },
  START_TIME_MS,
);

test('adding 15 seconds moves the deadline', () => {
  expect(adjustTimer(restingWorkout, 15, START_TIME_MS).timer.endsAtMs).toBe(
    START_TIME_MS + 105_000,
  );
});

test('subtracting more than is left ends the rest now', () => {
  const nowMs = START_TIME_MS + 85_000;

  expect(adjustTimer(restingWorkout, -15, nowMs).timer.endsAtMs).toBe(nowMs);
});

test('the next set is one press away when the rest ends', () => {
  expect(getPrimaryAction(elapseTimer(restingWorkout))).toBe('completeSet');
});

test('a countdown that ends starts the rest from its deadline', () => {
  expect(elapseTimer(countingWorkout).timer.endsAtMs).toBe(START_TIME_MS + 105_000);
});

test('a countdown stopped early logs the time that it ran', () => {
  const stoppedWorkout = stopCountdown(countingWorkout, START_TIME_MS + 31_000);

  expect(findSet(stoppedWorkout, 'plank1').values.durationSec).toBe(31);
});
