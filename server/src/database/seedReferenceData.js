import { seedExercises } from '../modules/exercises/seedExercises.js';
import { seedFoods } from '../modules/foods/seedFoods.js';

/** Loads the exercise catalog and the generic foods. Idempotent. */
export async function seedReferenceData(database) {
  await seedExercises(database);
  await seedFoods(database);
}
