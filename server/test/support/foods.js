import { importProducts } from '../../src/modules/foods/open-food-facts/importProducts.js';

export function buildNutriments(fields) {
  return {
    'energy-kcal_100g': 372,
    proteins_100g: 13.5,
    carbohydrates_100g: 58,
    fat_100g: 7,
    ...fields,
  };
}

/** Returns a record of an Open Food Facts dump. */
export function buildProduct(fields) {
  return {
    code: '4001234567890',
    product_name: 'Oat flakes',
    nutriments: buildNutriments(),
    ...fields,
  };
}

export function importTestProducts(database, productFields) {
  const lines = productFields.map((fields) => JSON.stringify(buildProduct(fields)));
  return importProducts(database, lines);
}

export function buildCustomFood(fields) {
  return {
    name: 'Flapjack',
    per100g: { kcal: 450, protein: 6, carbs: 60, fat: 20 },
    updatedAt: '2027-01-08T10:00:00.000Z',
    ...fields,
  };
}
