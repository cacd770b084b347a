import { ConfirmSheet } from '../../../../shared/components';
import { formatCount } from '../../../../shared/utils/numbers';
import { useEndWorkout } from '../../hooks/useEndWorkout';
import { getWorkoutAccent } from '../../utils/labels';
import { hasCompletedSets, isCompleted, isPending, listSets } from '../../utils/selectors';

export function DiscardSheet({ workout, onClose }) {
  const { discardWorkout } = useEndWorkout();
  const completedCount = listSets(workout).filter(isCompleted).length;
  return (
    <ConfirmSheet
      title="Discard this workout?"
      message={
        completedCount > 0
          ? `This deletes the ${formatCount(completedCount, 'set')} you logged. It can't be undone.`
          : "You haven't logged a set, so there is nothing to save."
      }
      confirmLabel="Discard workout"
      cancelLabel="Keep training"
      onConfirm={discardWorkout}
      onClose={onClose}
    />
  );
}

export function FinishSheet({ workout, onClose }) {
  const { finishWorkout } = useEndWorkout();
  if (!hasCompletedSets(workout)) return <DiscardSheet workout={workout} onClose={onClose} />;

  const pendingCount = listSets(workout).filter(isPending).length;
  return (
    <ConfirmSheet
      title={`Finish with ${formatCount(pendingCount, 'set')} left?`}
      message="The sets you logged are saved. The others are left out."
      confirmLabel="Finish workout"
      cancelLabel="Keep training"
      color={getWorkoutAccent(workout)}
      onConfirm={finishWorkout}
      onClose={onClose}
    />
  );
}
