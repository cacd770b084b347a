import { swapItemExercise } from './programItems';

/** Returns `day` with `nextExercise` in place of `previousExercise`. */
export function swapDayExercise(day, previousExercise, nextExercise) {
  const items = day.items.map((item) =>
    item.exerciseId === previousExercise.id
      ? swapItemExercise(item, previousExercise, nextExercise)
      : item,
  );
  return { ...day, items };
}
