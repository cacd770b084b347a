import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, AppState, Vibration } from 'react-native';
import { playHaptic } from '../../../shared/components';
import { useOnResume } from '../../../shared/hooks/useOnResume';
import { useServices } from '../../../shared/hooks/useServices';
import { useExercises } from '../../exercises';
import { formatSetPosition, getWorkoutAccent } from '../utils/labels';
import { findItemOfSet, findSet, isTimerRunning } from '../utils/selectors';
import { selectDueSet } from '../utils/setTransitions';
import { elapseTimer } from '../utils/timerTransitions';
import { useNotificationPermission } from './useNotificationPermission';
import { useWorkoutStore } from './useWorkoutStore';

const REST_TEXTS = { title: 'Resting', alertTitle: 'Rest over' };
const COUNTDOWN_TEXTS = { title: 'Timed set', alertTitle: "Time's up" };

function getTimerTexts(timer) {
  return timer?.completion ? COUNTDOWN_TEXTS : REST_TEXTS;
}

function describeUpcomingSet(workout, exercisesById) {
  const isCurrentPending = findSet(workout, workout.currentSetId)?.status === 'pending';
  const { currentSetId } = isCurrentPending ? workout : selectDueSet(workout);
  const item = findItemOfSet(workout, currentSetId);
  const exercise = exercisesById[item?.exerciseId];
  if (!exercise) return workout.title;
  return `${exercise.name} · ${formatSetPosition(findSet(workout, currentSetId), item)}`;
}

/** Ends `timer` at its deadline with a vibration. In the background the notification does that. */
export function useTimerDeadline(timer) {
  const { applyTransition } = useWorkoutStore();
  const endsAtMs = isTimerRunning(timer) ? timer.endsAtMs : null;

  function endTimer() {
    applyTransition(elapseTimer);
    AccessibilityInfo.announceForAccessibility(getTimerTexts(timer).alertTitle);
  }

  const handleDeadline = useEffectEvent((wasRunning) => {
    if (AppState.currentState === 'background') return;
    endTimer();
    if (!wasRunning) return;
    playHaptic('warning');
    // A haptic alone is too faint for a phone that lies on the floor.
    Vibration.vibrate();
  });

  useOnResume(() => {
    if (endsAtMs !== null && endsAtMs <= Date.now()) endTimer();
  });

  useEffect(() => {
    if (endsAtMs === null) return undefined;
    const delayMs = endsAtMs - Date.now();
    const timeout = setTimeout(() => handleDeadline(delayMs > 0), Math.max(0, delayMs));
    return () => clearTimeout(timeout);
  }, [endsAtMs]);
}

/** Keeps the lock-screen timer and its alert in agreement with the workout's timer. */
export function useTimerNotification(workout) {
  const { notifications, crashReporter } = useServices();
  const { exercisesById } = useExercises();
  const { startedAtMs, endsAtMs } = isTimerRunning(workout.timer) ? workout.timer : {};
  const { title, alertTitle } = getTimerTexts(workout.timer);
  const body = endsAtMs && describeUpcomingSet(workout, exercisesById);
  const color = getWorkoutAccent(workout);
  const { status: permissionStatus } = useNotificationPermission();

  // A timer that started before the permission was granted is scheduled again.
  useEffect(() => {
    const result = endsAtMs
      ? notifications.startRestTimer({ startedAtMs, endsAtMs, title, alertTitle, body, color })
      : notifications.stopRestTimer();
    result.catch(crashReporter.reportError);
  }, [
    notifications,
    crashReporter,
    permissionStatus,
    startedAtMs,
    endsAtMs,
    title,
    alertTitle,
    body,
    color,
  ]);

  useEffect(
    () => () => notifications.stopRestTimer().catch(crashReporter.reportError),
    [notifications, crashReporter],
  );
}
