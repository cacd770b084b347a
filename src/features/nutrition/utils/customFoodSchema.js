import { z } from 'zod';
import {
  createNumberSchema,
  createTextSchema,
  toFieldText,
} from '../../../shared/utils/fieldSchemas';
import { LIMITS } from '../../../shared/utils/limits';
import { formatNumber } from '../../../shared/utils/numbers';
import { BARCODE_MESSAGE, parseBarcode } from './barcodes';
import { getFoodBasis } from './mealDrafts';
import { createNutrientSchemas } from './mealSchema';
import { formatGrams, mapNutrients, NUTRIENTS, scaleNutrients } from './nutrients';

const SERVING_LABEL = '1 serving';

/** Returns `[field, message]` for each nutrient that exceeds what `basis.grams` can hold. */
function listExcessErrors(basis) {
  return Object.entries(NUTRIENTS).flatMap(([field, { unit }]) => {
    const { max } = field === 'kcal' ? LIMITS.kcalPer100g : LIMITS.macroPer100g;
    const maxAmount = (max * basis.grams) / 100;
    const message = `At most ${formatNumber(maxAmount, 1)} ${unit} in ${formatGrams(basis.grams)}`;
    return basis[field] > maxAmount ? [[field, message]] : [];
  });
}

function toCustomFood({ name, barcode, isPerServing, servingGrams, ...nutrients }, context) {
  const basis = { ...nutrients, grams: isPerServing ? servingGrams : 100 };
  const errors = basis.grams
    ? listExcessErrors(basis)
    : [['servingGrams', 'Enter the weight of one serving']];
  for (const [field, message] of errors)
    context.addIssue({ code: 'custom', path: [field], message });
  if (errors.length > 0) return z.NEVER;

  const { kcal, proteinG, carbsG, fatG } = scaleNutrients(basis, 100);
  return {
    name,
    barcode: parseBarcode(barcode),
    per100g: { kcal, protein: proteinG, carbs: carbsG, fat: fatG },
    portions: servingGrams ? [{ label: SERVING_LABEL, grams: servingGrams }] : [],
  };
}

export const customFoodSchema = z
  .object({
    name: createTextSchema(LIMITS.foodName, { requiredMessage: 'Enter a name' }),
    barcode: z.string().refine((text) => text.trim() === '' || parseBarcode(text), BARCODE_MESSAGE),
    isPerServing: z.boolean(),
    servingGrams: createNumberSchema(LIMITS.grams, { unit: 'g', isOptional: true }),
    ...createNutrientSchemas(),
  })
  .transform(toCustomFood);

/** Returns the form's values for `food`, which may hold only a name or a barcode. */
export function toCustomFoodFormValues(food) {
  const basis = food.per100g ? getFoodBasis(food) : {};
  return {
    name: food.name ?? '',
    barcode: food.barcode ?? '',
    isPerServing: false,
    servingGrams: toFieldText(food.portions?.[0]?.grams),
    ...mapNutrients((field) => toFieldText(basis[field])),
  };
}
