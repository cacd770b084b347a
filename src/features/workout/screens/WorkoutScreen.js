import { useKeepAwake } from 'expo-keep-awake';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useEffect, useState } from 'react';
import { DetailHeader, EmptyState, IconButton, Screen, Skeleton } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { ElapsedTime } from '../components/ClockTexts';
import { IdleWorkoutSheet } from '../components/sheets/IdleWorkoutSheet';
import { WorkoutSheets } from '../components/sheets/WorkoutSheets';
import { WorkoutContent } from '../components/WorkoutContent';
import { WorkoutFooter } from '../components/WorkoutFooter';
import { useEndWorkout } from '../hooks/useEndWorkout';
import { useWorkoutContext } from '../hooks/useWorkoutContext';
import { useWorkoutState, useWorkoutStore } from '../hooks/useWorkoutStore';
import { resolveSet } from '../utils/resolveItem';
import { findPendingSetId, hasCompletedSets } from '../utils/selectors';

function ActiveWorkout({ workout, context, onMinimize }) {
  const { finishWorkout } = useEndWorkout();
  const [sheet, setSheet] = useState(null);
  const resolvedSet = resolveSet(workout, workout.currentSetId, context);

  function requestFinish() {
    const isComplete = hasCompletedSets(workout) && !findPendingSetId(workout.items);
    return isComplete ? finishWorkout() : setSheet({ name: 'finish' });
  }

  const header = (
    <DetailHeader
      title={workout.title}
      subtitle={<ElapsedTime startedAtMs={workout.startedAtMs} />}
      backIcon={ChevronDown}
      backLabel="Minimise"
      onBack={onMinimize}
    >
      <IconButton
        icon={Ellipsis}
        label="Workout options"
        onPress={() => setSheet({ name: 'workoutMenu' })}
      />
    </DetailHeader>
  );
  const footer = (
    <WorkoutFooter
      workout={workout}
      resolvedSet={resolvedSet}
      onAddExercise={() => setSheet({ name: 'addExercise' })}
      onFinish={requestFinish}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <WorkoutContent
        workout={workout}
        resolvedSet={resolvedSet}
        context={context}
        onOpenSheet={setSheet}
      />
      {sheet && (
        <WorkoutSheets
          sheet={sheet}
          workout={workout}
          context={context}
          onOpenSheet={setSheet}
          onFinish={requestFinish}
        />
      )}
      <IdleWorkoutSheet workout={workout} />
    </Screen>
  );
}

export function WorkoutScreen({ navigation }) {
  const { workout, isLoaded } = useWorkoutState();
  const { updateWorkout } = useWorkoutStore();
  const context = useWorkoutContext();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    if (isLoaded) updateWorkout({ isMinimized: false });
    return navigation.addListener('beforeRemove', () => updateWorkout({ isMinimized: true }));
  }, [isLoaded, navigation, updateWorkout]);

  if (workout && context) {
    return <ActiveWorkout workout={workout} context={context} onMinimize={navigation.popToTop} />;
  }
  return (
    <Screen header={<DetailHeader backIcon={ChevronDown} backLabel="Minimise" />}>
      {isLoaded && !workout ? (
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
