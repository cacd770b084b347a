import { mapValues, range, round } from 'lodash-es';
import { meals } from '../../src/modules/nutrition/collections.js';
import { HISTORY_DAY_COUNT } from './createDemoContext.js';

const SLOT_HOURS = { breakfast: '07', lunch: '12', snack: '16', dinner: '19' };
const SLOTS_LOGGED_TODAY = ['breakfast', 'lunch'];

/** The menus of each slot. A food is [name, grams, kcal, proteinG, carbsG, fatG, source]. */
const MENUS = {
  breakfast: [
    [
      ['Oat flakes', 80, 298, 10.8, 46.4, 5.6, 'barcode'],
      ['Greek yogurt', 300, 222, 30, 12, 6],
    ],
    [
      ['Egg, scrambled', 180, 268, 18, 2.9, 19.8],
      ['Bread, whole wheat', 95, 239, 11.8, 40.6, 3.3],
      ['Orange juice', 250, 113, 1.8, 26, 0.5],
    ],
    [
      ['Oat flakes', 80, 298, 10.8, 46.4, 5.6, 'barcode'],
      ['Milk, whole', 250, 153, 7.9, 12, 8.1],
      ['Banana', 120, 107, 1.3, 27.4, 0.4],
    ],
  ],
  lunch: [
    [['Chicken rice bowl', 560, 900, 63, 94, 32, 'photo']],
    [
      ['Turkey sandwich', 320, 690, 42, 82, 21],
      ['Apple', 180, 94, 0.5, 24.9, 0.3],
    ],
    [['Tuna pasta salad', 480, 810, 48, 104, 22, 'photo']],
    [['Burrito, bean and cheese', 370, 759, 27.2, 115.6, 22.4]],
  ],
  snack: [
    [
      ['Whey protein powder', 30, 108, 17.4, 8.7, 0.3],
      ['Banana', 120, 107, 1.3, 27.4, 0.4],
      ['Almonds', 30, 174, 6.3, 6.5, 15],
    ],
    [
      ['Cottage cheese', 200, 196, 22.2, 6.8, 8.6],
      ['Grapes', 200, 138, 1.4, 36.2, 0.3],
    ],
  ],
  dinner: [
    [['Lentil curry with rice', 600, 820, 32, 134, 17, 'photo']],
    [['Salmon and potatoes', 560, 830, 48, 92, 29]],
    [
      ['Chicken breast, cooked', 180, 297, 55.8, 0, 6.4],
      ['Rice, white, cooked', 350, 455, 9.4, 98.6, 1],
      ['Broccoli, cooked', 150, 53, 3.6, 10.8, 0.6],
    ],
    [['Spaghetti bolognese', 550, 870, 46, 112, 26, 'photo']],
    [['Salmon and potatoes', 560, 830, 48, 92, 29]],
  ],
};

function buildMeal([name, grams, kcal, proteinG, carbsG, fatG, source = 'search'], scale) {
  const basis = { grams, kcal, proteinG, carbsG, fatG };
  const eatenGrams = round(grams * scale, -1);
  return {
    ...mapValues(basis, (amount) => round((amount * eatenGrams) / grams, 1)),
    name,
    source,
    basis,
    aiEstimated: source === 'photo',
  };
}

/** Writes rotating menus near the demo target, ending with today's breakfast and lunch. */
export async function seedNutrition({ getDay, getRandomNumber, saveRecords }) {
  function buildSlotMeals(daysAgo, slot) {
    const date = getDay(daysAgo);
    return MENUS[slot][daysAgo % MENUS[slot].length].map((food, index) => ({
      ...buildMeal(food, daysAgo === 0 ? 1 : getRandomNumber(0.85, 1.2)),
      date,
      slot,
      loggedAt: new Date(`${date}T${SLOT_HOURS[slot]}:0${index}`).toISOString(),
    }));
  }

  const records = range(HISTORY_DAY_COUNT).flatMap((daysAgo) => {
    const slots = daysAgo === 0 ? SLOTS_LOGGED_TODAY : Object.keys(MENUS);
    return slots.flatMap((slot) => buildSlotMeals(daysAgo, slot));
  });
  await saveRecords(meals, records);
}
