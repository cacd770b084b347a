import { listExercises } from '../exercises/repository.js';

const RULE_FIELDS = [
  'id',
  'category',
  'equipment',
  'primaryMuscles',
  'movementPattern',
  'difficulty',
  'popularity',
  'trackingType',
];

/** Returns the catalog with only the fields that the rules read; its texts are slow to load. */
export function listRuleExercises(database) {
  return listExercises(database).select(RULE_FIELDS);
}
