import { swapItemExercise } from './programItems';

const isSteadyCardio = ({ movementPattern }) => movementPattern === 'steady_cardio';

/** Returns `day` with `nextExercise` in place of `previousExercise`. Cardio keeps its time. */
export function swapDayExercise(day, previousExercise, nextExercise) {
  const isCardioSwap = [previousExercise, nextExercise].every(isSteadyCardio);
  const items = day.items.map((item) => {
    if (item.exerciseId !== previousExercise.id) return item;
    return isCardioSwap && item.repsTarget.endsWith('min')
      ? { ...item, exerciseId: nextExercise.id }
      : swapItemExercise(item, previousExercise, nextExercise);
  });
  return { ...day, items };
}
