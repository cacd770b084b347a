import { randomUUID } from 'expo-crypto';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import { Button, Chip, EmptyState, Row, Stack, Text } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { useWorkoutStore } from '../hooks/useWorkoutStore';
import { formatSetPosition, getWorkoutAccent } from '../utils/labels';
import { findAdjacentSet, findItemOfSet, findLatestSet } from '../utils/selectors';
import { addSet, selectSet } from '../utils/setTransitions';
import { clearTimer } from '../utils/timerTransitions';
import { SetActions } from './SetActions';
import { SetCard } from './SetCard';
import { SetPager } from './SetPager';
import { TimerDial } from './TimerDial';
import { UpNextCard } from './UpNextCard';

function SetStage({ workout, resolvedSet, ...cardProps }) {
  const { applyTransition } = useWorkoutStore();
  return (
    <>
      <SetPager
        hasPrevious={Boolean(findAdjacentSet(workout, -1))}
        hasNext={Boolean(findAdjacentSet(workout, 1))}
        onSwipe={(offset) => applyTransition(selectSet, findAdjacentSet(workout, offset).id)}
      >
        <SetCard
          resolvedSet={resolvedSet}
          hasRestEnded={workout.timer?.status === 'elapsed'}
          {...cardProps}
        />
      </SetPager>
      <SetActions resolvedSet={resolvedSet} />
    </>
  );
}

function CountdownStage({ workout, resolvedSet: { set, item, exercise }, accent }) {
  const { applyTransition } = useWorkoutStore();
  return (
    <>
      <Stack gap="none" align="center">
        <Text variant="label" color={accent}>
          {formatSetPosition(set, item)}
        </Text>
        <Text variant="headline" align="center">
          {exercise.name}
        </Text>
      </Stack>
      <TimerDial timer={workout.timer} accent={accent} />
      <Button label="Cancel timer" variant="plain" onPress={() => applyTransition(clearTimer)} />
    </>
  );
}

function ExtendWorkoutActions({ workout, onOpenSheet }) {
  const { applyTransition } = useWorkoutStore();
  const item = findItemOfSet(workout, findLatestSet(workout)?.id) ?? workout.items.at(-1);
  return (
    <Row gap="sm" justify="center" canWrap>
      <Chip
        label="Add set"
        icon={Plus}
        onPress={() => applyTransition(addSet, item.id, randomUUID())}
      />
      <Chip label="Add exercise" icon={Plus} onPress={() => onOpenSheet({ name: 'addExercise' })} />
    </Row>
  );
}

function RestStage({ workout, resolvedSet, accent, isCompact, onOpenSheet }) {
  return (
    <>
      <TimerDial timer={workout.timer} accent={accent} />
      {resolvedSet ? (
        <UpNextCard resolvedSet={resolvedSet} accent={accent} isCompact={isCompact} />
      ) : (
        <ExtendWorkoutActions workout={workout} onOpenSheet={onOpenSheet} />
      )}
    </>
  );
}

function FinishStage({ workout, onOpenSheet }) {
  return (
    <EmptyState
      icon={CircleCheck}
      color={colors.green}
      title="No sets left"
      message="Finish to see your summary, or keep going."
    >
      <ExtendWorkoutActions workout={workout} onOpenSheet={onOpenSheet} />
    </EmptyState>
  );
}

/** The centre of the workout screen: the current set, a timer, or the end of the plan. */
export function WorkoutStage(props) {
  const { workout, resolvedSet } = props;
  const stageProps = { ...props, accent: getWorkoutAccent(workout) };
  if (workout.timer?.completion) return <CountdownStage {...stageProps} />;
  if (workout.timer?.status === 'expanded') return <RestStage {...stageProps} />;
  return resolvedSet ? <SetStage {...stageProps} /> : <FinishStage {...stageProps} />;
}
