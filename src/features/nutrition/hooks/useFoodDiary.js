import groupBy from 'lodash/groupBy';
import { addDays, getWeekStart, listDays } from '../../../shared/utils/days';
import { useRecordQuery } from '../../../storage';
import { listFrequentFoods, sortMeals } from '../utils/mealHistory';
import { sumNutrients } from '../utils/nutrients';
import { SLOTS } from '../utils/slots';
import { findTargetForDay } from '../utils/targets';

const FREQUENT_FOOD_DAY_COUNT = 28;

async function readDiary(recordStore, date) {
  const weekStart = getWeekStart(date);
  const weekEnd = addDays(weekStart, 6);
  const [meals, targets] = await Promise.all([
    recordStore.getRecords('meals', { from: addDays(date, -FREQUENT_FOOD_DAY_COUNT), to: weekEnd }),
    recordStore.getRecords('nutritionTargets'),
  ]);
  const mealsByDay = groupBy(meals, 'date');
  const dayMeals = sortMeals(mealsByDay[date]);
  const summarizeDay = (day) => ({
    date: day,
    totals: sumNutrients(mealsByDay[day]),
    target: findTargetForDay(targets, day),
  });

  return {
    ...summarizeDay(date),
    meals: dayMeals,
    previousDayMeals: sortMeals(mealsByDay[addDays(date, -1)]),
    week: listDays(weekStart, weekEnd).map(summarizeDay),
    slots: SLOTS.map((slot) => ({
      slot,
      meals: dayMeals.filter((meal) => meal.slot === slot),
      frequentFoods: listFrequentFoods(meals, { date, slot }),
    })),
  };
}

/** Queries everything that the Food tab shows for `date`. The previous day's data stays meanwhile. */
export function useFoodDiary(date) {
  return useRecordQuery({
    queryKey: ['foodDiary', date],
    collections: ['meals', 'nutritionTargets'],
    readData: (recordStore) => readDiary(recordStore, date),
    placeholderData: (previousData) => previousData,
  });
}
