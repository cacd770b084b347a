import { Keyboard, StyleSheet } from 'react-native';
import {
  Button,
  playHaptic,
  ProgressBar,
  Row,
  showToast,
  Text,
  Touchable,
} from '../../../shared/components';
import { spacing } from '../../../shared/theme';
import { useDoubleTapGuard } from '../hooks/useDoubleTapGuard';
import { useWorkoutLayout } from '../hooks/useWorkoutLayout';
import { useWorkout, useWorkoutStore } from '../hooks/useWorkoutStore';
import { getWorkoutAccent } from '../utils/labels';
import { buildCompletion, isEmptySet, resolveSet } from '../utils/resolveItem';
import { getLastSetTimeMs, getPrimaryAction, getProgress } from '../utils/selectors';
import { completeSet, correctSet, selectDueSet } from '../utils/setTransitions';
import { clearTimer, expandTimer, stopCountdown } from '../utils/timerTransitions';
import { TimerStatus } from './TimerStatus';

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
export function WorkoutFooter({ context, onOpenSheet, onFinish }) {
  const workout = useWorkout();
  const { applyTransition } = useWorkoutStore();
  const actionName = getPrimaryAction(workout);
  const isGuarded = useDoubleTapGuard(`${actionName}/${getLastSetTimeMs(workout)}`);
  const { isCompact } = useWorkoutLayout();
  const shouldShowProgress =
    getProgress(workout).totalCount > 0 && (!isCompact || workout.timer !== null);

  function submitSet(transition) {
    Keyboard.dismiss();
    const resolvedSet = resolveSet(workout, workout.currentSetId, context);
    if (!resolvedSet.isValid) {
      playHaptic('warning');
    } else if (isEmptySet(resolvedSet)) {
      showToast({ message: 'Enter how far or how long you went', isError: true });
    } else {
      applyTransition(transition, buildCompletion(resolvedSet), Date.now());
    }
  }

  const color = getWorkoutAccent(workout);
  const buttonProps = {
    addExercise: {
      label: 'Add exercise',
      color,
      onPress: () => onOpenSheet({ name: 'addExercise' }),
    },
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
      {shouldShowProgress && <WorkoutProgress workout={workout} />}
      <Button disabled={isGuarded && actionName !== 'correctSet'} {...buttonProps[actionName]} />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: 21, marginTop: -spacing.xs },
  progressBar: { flex: 1 },
});
