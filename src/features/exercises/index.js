export { ExercisePicker } from './components/ExercisePicker';
export { LIFT_RANGE_OPTIONS } from './components/liftRangeOptions';
export { MuscleMap } from './components/MuscleMap';
export { MuscleSetsCard } from './components/MuscleSetsCard';
export { useExercises } from './hooks/useExercises';
export { formatMuscles } from './utils/labels';
export { CatalogDownloadState } from './components/CatalogDownloadState';
