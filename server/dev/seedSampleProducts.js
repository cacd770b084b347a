import { importProducts } from '../src/modules/foods/open-food-facts/importProducts.js';

const OAT_FLAKES = {
  code: '4001234567890',
  product_name: 'Oat flakes',
  nutriments: { 'energy-kcal_100g': 372, proteins_100g: 13.5, carbohydrates_100g: 58, fat_100g: 7 },
};

/** Adds a product to scan, for a database without an Open Food Facts import. */
export async function seedSampleProducts(database) {
  await importProducts(database, [JSON.stringify(OAT_FLAKES)]);
}
