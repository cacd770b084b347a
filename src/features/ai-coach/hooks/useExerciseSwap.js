import { showToast } from '../../../shared/components';
import { useExercises } from '../../exercises';
import { useProgramActions, useProgramProgress } from '../../programs';
import { getExercise } from '../../sessions';
import { swapInRemainingDays } from '../utils/swapInRemainingDays';

/** Resolves an exercise_swap Proposal on this phone. `applySwap` resolves to null when it fails. */
export function useExerciseSwap({ programId, exerciseId, replacementId }) {
  const { exercisesById, hasCatalog } = useExercises();
  const { data: progress, isPending } = useProgramProgress(programId);
  const { saveProgram } = useProgramActions();
  const exercise = getExercise(exercisesById, exerciseId);
  const replacement = getExercise(exercisesById, replacementId);

  async function applySwap() {
    const days = progress && swapInRemainingDays(progress, exercise, replacement);
    if (days) return saveProgram(progress.program, { days });
    showToast({ message: `No workout is left to swap ${exercise.name} in`, isError: true });
    return null;
  }

  return { exercise, replacement, applySwap, isPending: isPending || !hasCatalog };
}
