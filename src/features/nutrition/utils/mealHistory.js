import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { copyMeal, QUICK_ADD_NAME } from './mealDrafts';

const MAX_FREQUENT_FOOD_COUNT = 3;

export function getFoodKey({ name }) {
  return name.toLowerCase();
}

/** Sorts by fields that an edit does not change, so that every phone shows the same order. */
export function sortMeals(meals) {
  return sortBy(meals, ['date', 'loggedAt', 'id']);
}

/** Returns a draft of each food in `meals` at its last portion, latest first. */
export function listRecentFoods(meals) {
  const namedMeals = meals.filter(({ name }) => name !== QUICK_ADD_NAME);
  return uniqBy(sortMeals(namedMeals).reverse(), getFoodKey).map(copyMeal);
}

/** Returns drafts of the foods most often logged in `slot`, except those in it on `date`. */
export function listFrequentFoods(meals, { date, slot }) {
  const slotMeals = meals.filter((meal) => meal.slot === slot);
  const countsByKey = countBy(slotMeals, getFoodKey);
  const loggedKeys = slotMeals.filter((meal) => meal.date === date).map(getFoodKey);
  const drafts = listRecentFoods(slotMeals).filter(
    (draft) => !loggedKeys.includes(getFoodKey(draft)),
  );
  return sortBy(drafts, (draft) => -countsByKey[getFoodKey(draft)]).slice(
    0,
    MAX_FREQUENT_FOOD_COUNT,
  );
}
