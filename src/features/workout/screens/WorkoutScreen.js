import { useKeepAwake } from 'expo-keep-awake';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useRef, useState } from 'react';
import { EmptyState, Screen, Skeleton } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { IdleWorkoutSheet } from '../components/sheets/IdleWorkoutSheet';
import { WorkoutSheets } from '../components/sheets/WorkoutSheets';
import { WorkoutContent } from '../components/WorkoutContent';
import { WorkoutFooter } from '../components/WorkoutFooter';
import { WorkoutHeader } from '../components/WorkoutHeader';
import { useEndWorkout } from '../hooks/useEndWorkout';
import { useWorkoutContext } from '../hooks/useWorkoutContext';
import { useWorkoutState, useWorkoutStore } from '../hooks/useWorkoutStore';
import { findPendingSetId, hasCompletedSets } from '../utils/selectors';

/** Each part subscribes to the workout itself, so that logging a set does not re-render the frame. */
function ActiveWorkout({ context }) {
  const { getState } = useWorkoutStore();
  const { finishWorkout } = useEndWorkout();
  const [sheet, setSheet] = useState(null);
  const scrollRef = useRef(null);

  function requestFinish() {
    const { workout } = getState();
    const isComplete = hasCompletedSets(workout) && !findPendingSetId(workout.items);
    return isComplete ? finishWorkout() : setSheet({ name: 'finish' });
  }

  const partProps = { context, onOpenSheet: setSheet };
  return (
    <Screen
      header={<WorkoutHeader onOpenMenu={() => setSheet({ name: 'workoutMenu' })} />}
      footer={<WorkoutFooter onFinish={requestFinish} {...partProps} />}
      scrollRef={scrollRef}
    >
      <WorkoutContent scrollRef={scrollRef} {...partProps} />
      {sheet && <WorkoutSheets sheet={sheet} onFinish={requestFinish} {...partProps} />}
      <IdleWorkoutSheet />
    </Screen>
  );
}

export function WorkoutScreen({ navigation }) {
  const isLoaded = useWorkoutState((state) => state.isLoaded);
  const hasWorkout = useWorkoutState((state) => state.workout !== null);
  const { updateWorkout } = useWorkoutStore();
  const context = useWorkoutContext();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    if (isLoaded) updateWorkout({ isMinimized: false });
    return navigation.addListener('beforeRemove', () => updateWorkout({ isMinimized: true }));
  }, [isLoaded, navigation, updateWorkout]);

  if (hasWorkout && context) return <ActiveWorkout context={context} />;
  return (
    <Screen header={<WorkoutHeader />}>
      {isLoaded && !hasWorkout ? (
        <EmptyState
          icon={CircleCheck}
          color={colors.green}
          title="Workout ended"
          message="Finished workouts are in your history."
        />
      ) : (
        <Skeleton heights={[132, 380]} />
      )}
    </Screen>
  );
}
