import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../../shared/components';
import { getWorkoutAccent } from '../utils/labels';
import { resolveSet } from '../utils/resolveItem';
import { CompletedSetBanner } from './CompletedSetBanner';
import { CHECKLIST_ROW_HEIGHT, ExerciseChecklist } from './ExerciseChecklist';
import { RestAlertPrompt } from './RestAlertPrompt';
import { WorkoutStage } from './WorkoutStage';

// The header, a barbell lift's card with its actions, and the footer.
const RESERVED_HEIGHT = 650;

/** The checklist gets the height that the card leaves. On a short phone it follows the card. */
export function WorkoutContent({ workout, resolvedSet, context, onOpenSheet }) {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();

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

  const spareHeight = height - insets.top - insets.bottom - RESERVED_HEIGHT;
  const isCompact = spareHeight < 1.5 * CHECKLIST_ROW_HEIGHT;
  const isResting = workout.timer?.status === 'expanded' && !workout.timer.completion;
  const announcedSet = resolveSet(workout, workout.announcedSetId, context);
  const bannerHeight = announcedSet && !isResting ? CHECKLIST_ROW_HEIGHT : 0;
  const checklist = (
    <ExerciseChecklist
      workout={workout}
      exercisesById={context.exercisesById}
      maxHeight={isCompact ? undefined : Math.max(CHECKLIST_ROW_HEIGHT, spareHeight - bannerHeight)}
      onOpenSheet={onOpenSheet}
    />
  );

  return (
    <>
      {!isCompact && checklist}
      {announcedSet && <CompletedSetBanner resolvedSet={announcedSet} isCompact={isCompact} />}
      <WorkoutStage
        workout={workout}
        resolvedSet={resolvedSet}
        isCompact={isCompact}
        onOpenSheet={onOpenSheet}
      />
      <RestAlertPrompt isResting={isResting} />
      {isCompact && checklist}
    </>
  );
}
