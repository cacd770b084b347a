import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { memo, useDeferredValue, useEffect, useState } from 'react';
import { EmptyState } from '../../../shared/components';
import { useWorkoutLayout } from '../hooks/useWorkoutLayout';
import { useWorkout } from '../hooks/useWorkoutStore';
import { getWorkoutAccent } from '../utils/labels';
import { resolveSet } from '../utils/resolveItem';
import { CompletedSetBanner } from './CompletedSetBanner';
import { ExerciseChecklist } from './ExerciseChecklist';
import { RestAlertPrompt } from './RestAlertPrompt';
import { WorkoutStage } from './WorkoutStage';

const isRestShown = ({ timer }) => timer?.status === 'expanded' && !timer.completion;

const WorkoutSections = memo(function WorkoutSections({
  workout,
  deferredWorkout,
  context,
  onOpenSheet,
}) {
  const { checklistRowCount, isCompact } = useWorkoutLayout();
  const [mountedAtMs] = useState(Date.now);

  if (workout.items.length === 0) {
    return (
      <EmptyState
        icon={Dumbbell}
        color={getWorkoutAccent(workout)}
        title="What's first?"
        message="Add exercises now or as you go. Each one starts from what you did last time."
      />
    );
  }

  const isResting = isRestShown(workout);
  const announcedSet = resolveSet(workout, workout.announcedSetId, context);
  const bannerRowCount = announcedSet && !isResting ? 1 : 0;
  const checklist = (
    <ExerciseChecklist
      workout={deferredWorkout}
      exercisesById={context.exercisesById}
      maxRowCount={isCompact ? Infinity : checklistRowCount - bannerRowCount}
      onOpenSheet={onOpenSheet}
    />
  );

  return (
    <>
      {!isCompact && checklist}
      {announcedSet && (
        <CompletedSetBanner
          resolvedSet={announcedSet}
          isNew={announcedSet.set.completedAtMs >= mountedAtMs}
          isCompact={isCompact}
        />
      )}
      <WorkoutStage
        workout={workout}
        resolvedSet={resolveSet(workout, workout.currentSetId, context)}
        isCompact={isCompact}
        onOpenSheet={onOpenSheet}
      />
      <RestAlertPrompt isResting={isResting} />
      {isCompact && checklist}
    </>
  );
});

export function WorkoutContent({ scrollRef, ...props }) {
  const workout = useWorkout();
  // After Done, the footer answers first. The rest timer and the checklist follow its paint.
  const deferredWorkout = useDeferredValue(workout);
  const isEnteringRest = isRestShown(workout) && !isRestShown(deferredWorkout);

  useEffect(() => {
    const frame = requestAnimationFrame(() => scrollRef.current?.scrollTo({ y: 0 }));
    return () => cancelAnimationFrame(frame);
  }, [scrollRef, deferredWorkout.currentSetId]);

  return (
    <WorkoutSections
      workout={isEnteringRest ? deferredWorkout : workout}
      deferredWorkout={deferredWorkout}
      {...props}
    />
  );
}
