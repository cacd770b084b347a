import capitalize from 'lodash/capitalize';

export const CATEGORY_LABELS = {
  chest: 'Chest',
  back: 'Back',
  legs: 'Legs',
  shoulders: 'Shoulders',
  arms: 'Arms',
  core: 'Core',
  cardio: 'Cardio',
  mobility: 'Mobility',
};

export const MUSCLE_LABELS = {
  chest: 'Chest',
  upper_back: 'Upper back',
  lats: 'Lats',
  lower_back: 'Lower back',
  traps: 'Traps',
  shoulders: 'Shoulders',
  biceps: 'Biceps',
  triceps: 'Triceps',
  forearms: 'Forearms',
  abs: 'Abs',
  obliques: 'Obliques',
  glutes: 'Glutes',
  quads: 'Quads',
  hamstrings: 'Hamstrings',
  adductors: 'Adductors',
  calves: 'Calves',
};

export function toOptions(labels) {
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}

/** Returns "Quads, glutes". */
export function formatMuscles(muscles) {
  return capitalize(muscles.map((muscle) => MUSCLE_LABELS[muscle]).join(', '));
}
