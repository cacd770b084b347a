import { addDays, getToday } from '../../../shared/utils/days';
import { listRecentFoods } from '../utils/mealHistory';

const RECENT_DAY_COUNT = 90;

/** Reads the user's `customFoods`, and drafts of the `recentFoods` that they logged. */
export async function readOwnFoods(recordStore) {
  const [meals, customFoods] = await Promise.all([
    recordStore.getRecords('meals', { from: addDays(getToday(), -RECENT_DAY_COUNT) }),
    recordStore.getRecords('customFoods'),
  ]);
  return { recentFoods: listRecentFoods(meals), customFoods };
}
