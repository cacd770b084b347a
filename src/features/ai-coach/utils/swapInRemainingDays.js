import { swapDayExercise } from '../../programs';

const hasExercise = (day, { id }) => day.items.some(({ exerciseId }) => exerciseId === id);

/**
 * Returns the days of a ProgramProgress after the swap, or null when none would change. A day that
 * is done, or already has `replacement`, stays as it is.
 */
export function swapInRemainingDays({ program, statusByDayId }, exercise, replacement) {
  const canSwap = (day) =>
    statusByDayId[day.id] !== 'done' &&
    hasExercise(day, exercise) &&
    !hasExercise(day, replacement);
  if (!program.days.some(canSwap)) return null;
  return program.days.map((day) =>
    canSwap(day) ? swapDayExercise(day, exercise, replacement) : day,
  );
}
