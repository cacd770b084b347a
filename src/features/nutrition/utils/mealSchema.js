import { z } from 'zod';
import {
  createNumberSchema,
  createTextSchema,
  parseNumberField,
  toFieldText,
} from '../../../shared/utils/fieldSchemas';
import { LIMITS } from '../../../shared/utils/limits';
import { roundTo } from '../../../shared/utils/numbers';
import { QUICK_ADD_NAME } from './mealDrafts';
import { mapNutrients, NUTRIENTS, scaleNutrients } from './nutrients';

export const GRAM_PORTION = { label: 'g', grams: 1 };

export const isGramPortion = ({ label }) => label === GRAM_PORTION.label;

const getMealLimit = (field) => (field === 'kcal' ? LIMITS.mealKcal : LIMITS.macroG);

/** Returns the amounts from which the portion of `meal` is scaled. */
export function getMealBasis(meal) {
  return meal.basis ?? scaleNutrients(meal, meal.grams);
}

/** Returns the range of counts of `portion` whose grams and nutrients a meal can store. */
export function getAmountLimit(basis, portion) {
  const gramLimits = mapNutrients(
    (field) => (getMealLimit(field).max * basis.grams) / basis[field],
  );
  const maxGrams = Math.floor(Math.min(LIMITS.grams.max, ...Object.values(gramLimits)));
  return {
    min: Math.ceil((LIMITS.grams.min / portion.grams) * 100) / 100,
    max: Math.floor((maxGrams / portion.grams) * 100) / 100,
  };
}

/** Parses the typed `amount` of `portion`. Returns `{ grams }` or `{ errorMessage }`. */
export function parseAmount(basis, { amount, portion }) {
  const unit = isGramPortion(portion) ? 'g' : '';
  const { value, errorMessage } = parseNumberField(amount, getAmountLimit(basis, portion), unit);
  return errorMessage ? { errorMessage } : { grams: roundTo(value * portion.grams, 2) };
}

function createPortionSchema(basis) {
  return z
    .looseObject({ name: createTextSchema(LIMITS.foodName, { requiredMessage: 'Enter a name' }) })
    .transform(({ amount, portion, ...values }, context) => {
      const { grams, errorMessage } = parseAmount(basis, { amount, portion });
      if (!errorMessage) return { ...values, ...scaleNutrients(basis, grams), basis };
      context.addIssue({ code: 'custom', path: ['amount'], message: errorMessage });
      return z.NEVER;
    });
}

/** Returns the schemas of the four nutrient fields. Only kcal is required; an empty macro is 0. */
export function createNutrientSchemas() {
  return mapNutrients((field) =>
    createNumberSchema(getMealLimit(field), {
      unit: NUTRIENTS[field].unit,
      isOptional: field !== 'kcal',
    }).transform((value) => value ?? 0),
  );
}

function createQuickAddSchema() {
  return z.looseObject({
    name: createTextSchema(LIMITS.foodName).transform((name) => name || QUICK_ADD_NAME),
    ...createNutrientSchemas(),
  });
}

/** A meal with a weight is edited by its portion, and any other by its nutrients. */
export function createMealSchema(meal) {
  return meal.grams ? createPortionSchema(getMealBasis(meal)) : createQuickAddSchema();
}

export function toMealFormValues(meal) {
  const { name, date, slot, grams } = meal;
  const amountValues = grams
    ? { amount: toFieldText(grams), portion: GRAM_PORTION }
    : mapNutrients((field) => toFieldText(meal[field]));
  return { name, date, slot, ...amountValues };
}
