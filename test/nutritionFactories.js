import { randomUUID } from 'node:crypto';

export function buildMeal(fields) {
  return {
    date: '2027-01-08',
    slot: 'lunch',
    name: 'Rice',
    grams: 200,
    kcal: 260,
    proteinG: 5.4,
    carbsG: 56,
    fatG: 0.6,
    source: 'search',
    ...fields,
  };
}

export function buildFood(fields) {
  return {
    id: randomUUID(),
    name: 'Oat flakes',
    per100g: { kcal: 372, protein: 13.5, carbs: 58, fat: 7 },
    portions: [],
    ...fields,
  };
}
