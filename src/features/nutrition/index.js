export { TodayNutritionCard } from './components/TodayNutritionCard';
export { useSaveNutritionTarget } from './hooks/useNutritionTarget';
export { usePendingPhotos } from './hooks/usePendingPhotos';
export { calculateTargets, SAFEGUARD_MESSAGES } from './utils/calculateTargets';
export { NUTRIENTS } from './utils/nutrients';
