import fc from 'fast-check';
import { buildMeal } from '../../../../test/nutritionFactories';
import { QUICK_ADD_DRAFT } from './mealDrafts';
import { createMealSchema, toMealFormValues } from './mealSchema';

function parseForm(meal, values) {
  return createMealSchema(meal).safeParse({ ...toMealFormValues(meal), ...values });
}

const editMeal = (meal, values) => ({ ...meal, ...parseForm(meal, values).data });
const getErrorMessage = (meal, values) => parseForm(meal, values).error.issues[0].message;

test('halves kcal and macros when the portion is halved', () => {
  const meal = buildMeal({ grams: 300, kcal: 450, proteinG: 34 });

  expect(editMeal(meal, { amount: '150' })).toMatchObject({ grams: 150, kcal: 225, proteinG: 17 });
});

test('returns to the original nutrients after any series of portion edits', () => {
  const meal = buildMeal({ grams: 310, kcal: 457, fatG: 0.7 });

  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 5000 })), (amounts) => {
      const editedMeal = [...amounts, 310].reduce(
        (previousMeal, amount) => editMeal(previousMeal, { amount: String(amount) }),
        meal,
      );

      expect(editedMeal).toMatchObject({ grams: 310, kcal: 457, fatG: 0.7 });
    }),
    { seed: 1 },
  );
});

test('converts a count of a household portion, typed with a comma, to grams', () => {
  const values = { amount: '1,5', portion: { label: '1 medium', grams: 118 } };

  expect(editMeal(buildMeal(), values).grams).toBe(177);
});

test.each([
  ['0', 'Enter 1 to 5,000 g'],
  ['5001', 'Enter 1 to 5,000 g'],
  ['', 'Enter a number'],
])('refuses the amount "%s"', (amount, expectedMessage) => {
  expect(getErrorMessage(buildMeal(), { amount })).toBe(expectedMessage);
});

test('refuses an amount whose kcal a meal cannot store', () => {
  const meal = buildMeal({ grams: 1, kcal: 500, proteinG: 0, carbsG: 0, fatG: 0 });

  expect(getErrorMessage(meal, { amount: '101' })).toBe('Enter 1 to 100 g');
});

test('a quick add needs only kcal', () => {
  expect(editMeal(QUICK_ADD_DRAFT, { kcal: '1,200' })).toMatchObject({
    name: 'Quick add',
    kcal: 1200,
    proteinG: 0,
  });
});

test('refuses a quick add without kcal', () => {
  expect(getErrorMessage(QUICK_ADD_DRAFT, { proteinG: '20' })).toBe('Enter a number');
});
