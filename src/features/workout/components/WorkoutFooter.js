import { Keyboard, StyleSheet } from 'react-native';
import { Button, playHaptic, ProgressBar, Row, Text, Touchable } from '../../../shared/components';
import { spacing } from '../../../shared/theme';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { useWorkoutStore } from '../hooks/useWorkoutStore';
import { getWorkoutAccent } from '../utils/labels';
import { buildCompletion } from '../utils/resolveItem';
import { getLastSetTimeMs, getPrimaryAction, getProgress } from '../utils/selectors';
import { completeSet, correctSet, selectDueSet } from '../utils/setTransitions';
import { clearTimer, expandTimer, stopCountdown } from '../utils/timerTransitions';
import { TimerStatus } from './TimerStatus';

export const DOUBLE_TAP_INTERVAL_MS = 400;

function WorkoutProgress({ workout }) {
  const { applyTransition } = useWorkoutStore();
  const { completedCount, totalCount } = getProgress(workout);
  const { timer } = workout;
  return (
    <Row style={styles.progress}>
      {timer?.status === 'elapsed' && <TimerStatus timer={timer} />}
      {timer?.status === 'collapsed' && (
        <Touchable
          label="Show rest timer"
          hitSlop={spacing.md}
          onPress={() => applyTransition(expandTimer)}
        >
          <TimerStatus timer={timer} />
        </Touchable>
      )}
      <ProgressBar
        label="Sets done"
        progress={completedCount / totalCount}
        color={getWorkoutAccent(workout)}
        height={4}
        style={styles.progressBar}
      />
      <Text variant="metric">
        {completedCount}/{totalCount}
      </Text>
    </Row>
  );
}

/** The progress bar and the one primary button. */
export function WorkoutFooter({ workout, resolvedSet, onAddExercise, onFinish }) {
  const { applyTransition } = useWorkoutStore();
  const actionName = getPrimaryAction(workout);
  // The button changes its meaning under the thumb, so it ignores presses just after a change.
  const actionKey = `${actionName}/${getLastSetTimeMs(workout)}`;
  const isSettled = useDebouncedValue(actionKey, DOUBLE_TAP_INTERVAL_MS) === actionKey;

  function submitSet(transition) {
    Keyboard.dismiss();
    if (resolvedSet.isValid) applyTransition(transition, buildCompletion(resolvedSet), Date.now());
    else playHaptic('warning');
  }

  const color = getWorkoutAccent(workout);
  const buttonProps = {
    addExercise: { label: 'Add exercise', color, onPress: onAddExercise },
    completeSet: { label: 'Done', color, onPress: () => submitSet(completeSet) },
    correctSet: { label: 'Save set', color, onPress: () => submitSet(correctSet) },
    stopCountdown: {
      label: 'Stop and log',
      color,
      onPress: () => applyTransition(stopCountdown, Date.now()),
    },
    finishWorkout: { label: 'Finish workout', color, onPress: onFinish },
    skipRest: {
      label: 'Skip rest',
      variant: 'outline',
      onPress: () => applyTransition(clearTimer),
    },
    continueWorkout: {
      label: 'Continue workout',
      variant: 'outline',
      onPress: () => applyTransition(selectDueSet),
    },
  };

  return (
    <>
      {workout.items.length > 0 && <WorkoutProgress workout={workout} />}
      <Button disabled={!isSettled && actionName !== 'correctSet'} {...buttonProps[actionName]} />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: 21, marginTop: -spacing.xs },
  progressBar: { flex: 1 },
});
