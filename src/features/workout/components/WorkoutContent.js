import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { useDeferredValue, useEffect } from 'react';
import { EmptyState } from '../../../shared/components';
import { useWorkoutLayout } from '../hooks/useWorkoutLayout';
import { useWorkout } from '../hooks/useWorkoutStore';
import { getWorkoutAccent } from '../utils/labels';
import { resolveSet } from '../utils/resolveItem';
import { CompletedSetBanner } from './CompletedSetBanner';
import { ExerciseChecklist } from './ExerciseChecklist';
import { RestAlertPrompt } from './RestAlertPrompt';
import { WorkoutStage } from './WorkoutStage';

export function WorkoutContent({ context, scrollRef, onOpenSheet }) {
  const { checklistRowCount, isCompact } = useWorkoutLayout();
  const workout = useWorkout();
  // The checklist follows after the card or the timer has been painted.
  const deferredWorkout = useDeferredValue(workout);

  useEffect(() => {
    const frame = requestAnimationFrame(() => scrollRef.current?.scrollTo({ y: 0 }));
    return () => cancelAnimationFrame(frame);
  }, [scrollRef, deferredWorkout.currentSetId]);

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

  const isResting = workout.timer?.status === 'expanded' && !workout.timer.completion;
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
      {announcedSet && <CompletedSetBanner resolvedSet={announcedSet} isCompact={isCompact} />}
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
}
