import { Button, Sheet, Text } from '../../../../shared/components';
import { useWorkout, useWorkoutStore } from '../../hooks/useWorkoutStore';
import { getWorkoutAccent } from '../../utils/labels';
import { getLastSetTimeMs, hasCompletedSets } from '../../utils/selectors';

/** Asks what to do with the workout in progress before another one starts. */
export function ActiveWorkoutSheet({ onResume, onEnded, onClose }) {
  const { finishWorkout, discardWorkout } = useWorkoutStore();
  const workout = useWorkout();
  if (!workout) return null;

  const shouldSave = hasCompletedSets(workout);

  async function endWorkout() {
    const result = shouldSave ? finishWorkout(getLastSetTimeMs(workout)) : discardWorkout();
    if (await result) onEnded();
  }

  return (
    <Sheet label="In progress" title={workout.title} onClose={onClose}>
      <Text>
        {shouldSave
          ? 'Go back to this workout, or save the sets you logged and start the new one.'
          : "You haven't logged a set in this workout yet."}
      </Text>
      <Button label="Resume workout" color={getWorkoutAccent(workout)} onPress={onResume} />
      <Button
        label={shouldSave ? 'Save it and start new' : 'Discard it and start new'}
        variant="outline"
        onPress={endWorkout}
      />
    </Sheet>
  );
}
