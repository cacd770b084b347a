import { scaleNutrients } from './nutrients';

// A meal draft is a meal that has no id, date or slot yet.

export const QUICK_ADD_NAME = 'Quick add';

export const QUICK_ADD_DRAFT = { name: '', source: 'manual' };

export function getFoodBasis({ per100g: { kcal, protein, carbs, fat } }) {
  return { grams: 100, kcal, proteinG: protein, carbsG: carbs, fatG: fat };
}

function formatFoodName({ name, brand }) {
  const hasBrand = !brand || name.toLowerCase().includes(brand.toLowerCase());
  return hasBrand ? name : `${name} (${brand})`;
}

/** Returns a draft of `food` at its first portion, or at 100 g. */
export function createFoodDraft(food, source) {
  const basis = getFoodBasis(food);
  return {
    ...scaleNutrients(basis, food.portions[0]?.grams ?? basis.grams),
    name: formatFoodName(food),
    portions: food.portions,
    basis,
    source,
  };
}

/** Returns the fields for logging `meal` again. The photo stays with the original. */
export function copyMeal({ id: _id, updatedAt: _updatedAt, photoKey: _photoKey, ...fields }) {
  return fields;
}
