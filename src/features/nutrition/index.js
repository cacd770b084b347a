export { calculateTargets, SAFEGUARD_MESSAGES } from './utils/calculateTargets';
export const TodayNutritionCard = () => null;
