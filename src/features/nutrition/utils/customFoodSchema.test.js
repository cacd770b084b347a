import { customFoodSchema, toCustomFoodFormValues } from './customFoodSchema';

function parseForm(values) {
  return customFoodSchema.safeParse({
    ...toCustomFoodFormValues({ name: 'Bar' }),
    kcal: '180',
    ...values,
  });
}

test('converts values per serving to 100 g, and keeps the serving as a portion', () => {
  const { data } = parseForm({ isPerServing: true, servingGrams: '40', proteinG: '4,2' });

  expect(data).toEqual({
    name: 'Bar',
    barcode: null,
    per100g: { kcal: 450, protein: 10.5, carbs: 0, fat: 0 },
    portions: [{ label: '1 serving', grams: 40 }],
  });
});

test('stores a barcode typed with spaces as digits', () => {
  expect(parseForm({ barcode: '4 001234 567890' }).data.barcode).toBe('4001234567890');
});

test.each([
  [{ isPerServing: true }, 'servingGrams', 'Enter the weight of one serving'],
  [{ kcal: '1600' }, 'kcal', 'At most 902 kcal in 100 g'],
  [{ isPerServing: true, servingGrams: '40', fatG: '41' }, 'fatG', 'At most 40 g in 40 g'],
  [{ barcode: '12x' }, 'barcode', 'Enter the 8 to 14 digits under the barcode'],
  [{ name: ' ' }, 'name', 'Enter a name'],
])('refuses %o at the field %s', (values, field, message) => {
  expect(parseForm(values).error.issues).toMatchObject([{ path: [field], message }]);
});
