import { LIMITS } from '../../../shared/utils/limits';
import { useExercises } from '../../exercises';
import { FormCheckView } from '../../form-check';
import { useWorkoutStore } from '../hooks/useWorkoutStore';
import { changeDraft } from '../utils/setTransitions';

/** Runs form check for the set `setId`. The set card has checked the tier. */
export function FormCheckScreen({ navigation, route }) {
  const { setId, exerciseId } = route.params;
  const { applyTransition } = useWorkoutStore();
  const exercise = useExercises().exercisesById[exerciseId];

  function writeResult({ formReps, romPct }) {
    const reps = Math.min(formReps, LIMITS.reps.max);
    applyTransition(changeDraft, setId, { reps: String(reps), formReps: reps, romPct });
  }

  if (!exercise) return null;
  return <FormCheckView exercise={exercise} onResult={writeResult} onClose={navigation.goBack} />;
}
