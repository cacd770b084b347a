import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { importProducts } from '../src/modules/foods/open-food-facts/importProducts.js';
import { parseProduct } from '../src/modules/foods/open-food-facts/parseProduct.js';
import { readLines } from '../src/modules/foods/open-food-facts/readLines.js';
import { createTestServer } from './support/createTestServer.js';
import {
  buildCustomFood,
  buildNutriments,
  buildProduct,
  importTestProducts,
} from './support/foods.js';

const { database, config, createUser } = await createTestServer();
const { api } = await createUser();

const getFood = async (barcode, client = api) =>
  (await client.get(`/foods/barcode/${barcode}`)).body;

async function importCompressedDump(bytes) {
  const path = join(config.mediaDirectory, `${randomUUID()}.jsonl.gz`);
  await writeFile(path, bytes);
  return importProducts(database, readLines(path));
}

test('returns an imported product by its barcode', async () => {
  await importTestProducts(database, [{ brands: 'Mill, Mill AG', serving_quantity: '40' }]);

  expect(await getFood('4001234567890')).toMatchObject({
    barcode: '4001234567890',
    name: 'Oat flakes',
    brand: 'Mill',
    per100g: { kcal: 372, protein: 13.5, carbs: 58, fat: 7 },
    portions: [{ label: '1 serving', grams: 40 }],
  });
});

test.each([
  ['EAN-13', '0036000291452', 'UPC-A', '036000291452'],
  ['UPC-A without its zero', '12345678905', 'EAN-13', '0012345678905'],
  ['padded EAN-8', '0000096385074', 'EAN-8', '96385074'],
  ['UPC-A', '052000000436', 'UPC-E', '05204306'],
  ['UPC-E', '04252614', 'UPC-A', '042100005264'],
  ['UPC-E', '01234531', 'UPC-A', '012300000451'],
  ['UPC-E', '01234543', 'UPC-A', '012340000053'],
  ['UPC-E', '01234565', 'EAN-13', '0012345000065'],
])('finds the %s %s by the %s %s', async (_storedFormat, code, _scannedFormat, scannedCode) => {
  await importTestProducts(database, [{ code }]);

  expect((await getFood(scannedCode)).barcode).toBe(code);
});

test('answers 404 for an unknown barcode', async () => {
  expect(await getFood('5000000000001')).toMatchObject({ status: 404, code: 'not_found' });
});

test("a user's food replaces the product for that user only", async () => {
  const owner = await createUser();
  await importTestProducts(database, [{ code: '0070000000017' }]);

  await owner.api.put(`/foods/${randomUUID()}`).send(buildCustomFood({ barcode: '070000000017' }));

  expect((await getFood('0070000000017', owner.api)).name).toBe('Flapjack');
  expect((await getFood('0070000000017')).name).toBe('Oat flakes');
});

test('a rerun updates a product, and the last of a repeated barcode wins', async () => {
  await importTestProducts(database, [{ code: '2000001' }]);

  await importTestProducts(database, [
    { code: '2000001', product_name: 'Older name' },
    { code: '02000001', product_name: 'Newer name' },
  ]);

  expect((await getFood('2000001')).name).toBe('Newer name');
});

test('reports the skipped rows of a compressed dump by reason', async () => {
  const products = [
    { code: '3000001', product_name: 'Line\u2028break\0 \ud800' },
    { code: 'none' },
    { product_name: ' ' },
    { nutriments: buildNutriments({ fat_100g: '' }) },
    { nutriments: buildNutriments({ 'energy-kcal_100g': 903 }) },
    { nutriments: buildNutriments({ fat_100g: 60 }) },
  ];
  const lines = [...products.map((fields) => JSON.stringify(buildProduct(fields))), '', '{"code":'];

  const report = await importCompressedDump(gzipSync(lines.join('\r\n')));

  expect(report).toEqual({
    lineCount: 7,
    importedCount: 1,
    skippedCounts: {
      invalid_barcode: 1,
      missing_name: 1,
      missing_nutrients: 1,
      implausible_nutrients: 2,
      invalid_json: 1,
    },
  });
});

test('rejects a truncated download', async () => {
  const bytes = gzipSync(JSON.stringify(buildProduct())).subarray(0, 40);

  await expect(importCompressedDump(bytes)).rejects.toMatchObject({ code: 'Z_BUF_ERROR' });
});

test('converts energy that is given only in kJ', () => {
  const nutriments = buildNutriments({ 'energy-kcal_100g': undefined, energy_100g: '1046' });

  expect(parseProduct(buildProduct({ nutriments })).food.per100g.kcal).toBe(250);
});

test('reads the newer nutrition layout', () => {
  const nutrients = {
    'energy-kcal': { value: 140.5 },
    proteins: { value: 4.5 },
    carbohydrates: { value: 10.5 },
    fat: { value: 8.5 },
  };
  const nutrition = { aggregated_set: { per: '100g', nutrients } };

  const { food } = parseProduct(buildProduct({ nutriments: undefined, nutrition }));

  expect(food.per100g).toEqual({ kcal: 140.5, protein: 4.5, carbs: 10.5, fat: 8.5 });
});
