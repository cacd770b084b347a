import mapValues from 'lodash/mapValues';
import sumBy from 'lodash/sumBy';
import { colors } from '../../../shared/theme';
import { formatCount, formatNumber, roundTo } from '../../../shared/utils/numbers';

export const NUTRIENTS = {
  kcal: { label: 'Calories', unit: 'kcal', color: colors.red },
  proteinG: { label: 'Protein', unit: 'g', color: colors.blue },
  carbsG: { label: 'Carbs', unit: 'g', color: colors.amber },
  fatG: { label: 'Fat', unit: 'g', color: colors.violet },
};

export const MACRO_FIELDS = ['proteinG', 'carbsG', 'fatG'];

/** Returns `{ kcal, proteinG, carbsG, fatG }` with the values of `getValue(field)`. */
export function mapNutrients(getValue) {
  return mapValues(NUTRIENTS, (_nutrient, field) => getValue(field));
}

export function sumNutrients(meals) {
  return mapNutrients((field) => sumBy(meals, field));
}

/** Returns `grams` with its nutrients, in proportion to `basis`: `{ grams, kcal, proteinG, … }`. */
export function scaleNutrients(basis, grams) {
  return { grams, ...mapNutrients((field) => roundTo((basis[field] * grams) / basis.grams, 2)) };
}

export function formatGrams(grams) {
  return `${formatNumber(grams, 1)} g`;
}

/** Returns "80 g · P 11 · C 46 · F 6". It wraps only between the parts. */
export function formatMealDetails(meal) {
  const macroTexts = MACRO_FIELDS.map(
    (field) => `${NUTRIENTS[field].label[0]} ${formatNumber(meal[field])}`,
  );
  const parts = meal.grams ? [formatGrams(meal.grams), ...macroTexts] : macroTexts;
  return parts.map((part) => part.replace(' ', '\u00a0')).join('\u00a0· ');
}

/** Returns "2 foods · 520 kcal". */
export function summarizeMeals(meals) {
  return `${formatCount(meals.length, 'food')} · ${formatNumber(sumNutrients(meals).kcal)} kcal`;
}
