import { randomUUID } from 'expo-crypto';
import { ExercisePicker } from '../../../exercises';
import { useWorkoutStore } from '../../hooks/useWorkoutStore';
import { createItem } from '../../utils/createWorkout';
import { insertItems, swapExercise } from '../../utils/itemTransitions';
import { toPlanItem } from '../../utils/plans';

const DEFAULT_SET_COUNT = 3;

export function AddExerciseSheet({ context, onClose }) {
  const { applyTransition } = useWorkoutStore();

  function createExerciseItem({ id, category }) {
    const lastSetCount = context.summariesById[id]?.lastSets.length;
    const setCount = lastSetCount || (category === 'cardio' ? 1 : DEFAULT_SET_COUNT);
    return createItem(toPlanItem({ exerciseId: id, sets: setCount }), randomUUID);
  }

  function addExercises(exercises) {
    applyTransition(insertItems, exercises.map(createExerciseItem));
    onClose();
  }

  return <ExercisePicker canSelectMany onSelect={addExercises} onClose={onClose} />;
}

export function SwapExerciseSheet({ resolvedItem: { item, exercise }, onClose }) {
  const { applyTransition } = useWorkoutStore();

  function replaceExercise([replacement]) {
    applyTransition(swapExercise, item.id, replacement.id, randomUUID);
    onClose();
  }

  return (
    <ExercisePicker replacedExercise={exercise} onSelect={replaceExercise} onClose={onClose} />
  );
}
