import { isTimerRunning } from './selectors';
import { completeSet } from './setTransitions';

export function clearTimer(workout) {
  return { ...workout, timer: null, announcedSetId: null };
}

export function expandTimer(workout) {
  return { ...workout, timer: { ...workout.timer, status: 'expanded' } };
}

/** Moves the deadline by `offsetSec`, but not into the past. */
export function adjustTimer(workout, offsetSec, nowMs) {
  const { timer } = workout;
  if (!isTimerRunning(timer)) return workout;
  const endsAtMs = Math.max(nowMs, timer.endsAtMs + offsetSec * 1000);
  return { ...workout, timer: { ...timer, endsAtMs } };
}

/** Counts a timed set down from its duration. `completion` is the argument of `completeSet`. */
export function startCountdown(workout, completion, nowMs) {
  const endsAtMs = nowMs + completion.values.durationSec * 1000;
  const timer = { startedAtMs: nowMs, endsAtMs, status: 'expanded', completion };
  return { ...workout, timer, announcedSetId: null };
}

/** Logs the timed set with the time that its countdown ran. */
export function stopCountdown(workout, nowMs) {
  const { completion, startedAtMs, endsAtMs } = workout.timer ?? {};
  if (!completion) return workout;

  const stoppedAtMs = Math.min(nowMs, endsAtMs);
  const durationSec = Math.max(0, Math.round((stoppedAtMs - startedAtMs) / 1000));
  const values = { ...completion.values, durationSec };
  return completeSet(clearTimer(workout), { ...completion, values }, stoppedAtMs);
}

/** Applies the timer's deadline, however long ago it passed. */
export function elapseTimer(workout) {
  const { timer } = workout;
  if (!isTimerRunning(timer)) return workout;
  if (timer.completion) return stopCountdown(workout, timer.endsAtMs);
  return { ...workout, timer: { ...timer, status: 'elapsed' }, announcedSetId: null };
}
