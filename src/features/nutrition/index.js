export { TodayNutritionCard } from './components/TodayNutritionCard';
export { useNutritionTarget, useSaveNutritionTarget } from './hooks/useNutritionTarget';
export { usePendingPhotos } from './hooks/usePendingPhotos';
export { calculateTargets, SAFEGUARD_MESSAGES } from './utils/calculateTargets';
export { NUTRIENTS } from './utils/nutrients';
