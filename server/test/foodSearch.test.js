import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { seedFoods } from '../src/modules/foods/seedFoods.js';
import { formatUsdaName } from '../src/modules/foods/usda/formatUsdaName.js';
import { createTestServer } from './support/createTestServer.js';
import { buildCustomFood, importTestProducts } from './support/foods.js';

const server = await createTestServer();
const { api } = await server.createUser();
await importTestProducts(server.database, [
  { code: '1000001', product_name: 'Egg', unique_scans_n: 9000 },
  { code: '1000002', product_name: 'Bananna' },
  { code: '1000003', product_name: 'Pâte à tartiner', brands: 'Bovetti' },
  { code: '1000004', product_name: 'Skyr', brands: 'Rare' },
  { code: '1000005', product_name: 'Skyr', brands: 'Popular', unique_scans_n: 400 },
  { code: '1000006', product_name: 'Skyr', brands: 'Rare' },
]);

async function searchFoods(query, client = api) {
  return (await client.get('/foods').query({ query }).expect(200)).body.items;
}

async function getTopNames(query, client) {
  return (await searchFoods(query, client)).slice(0, 3).map(({ name }) => name);
}

test.each([
  ['egg', 'Egg'],
  ['rice', 'Rice, white, cooked'],
  ['milk', 'Milk, whole'],
  ['chicken breast', 'Chicken breast, cooked'],
  ['oats', 'Oats, rolled, dry'],
  ['apple', 'Apple'],
  ['bananna', 'Banana'],
  ['chicken', 'Chicken, roasted, with skin'],
  ['steak', 'Beef steak, sirloin, cooked'],
  ['mlik', 'Milk, whole'],
  ['brocoli', 'Broccoli, raw'],
  ['tomatoes', 'Tomato'],
  ['strawberry', 'Strawberries'],
  ['breast chicken', 'Chicken breast, cooked'],
  ['  BROWN   rice ', 'Rice, brown, cooked'],
  ['raw banana', 'Banana'],
  ['avoc', 'Avocado'],
  ['courgette', 'Zucchini'],
  ['jalapeño', 'Peppers, jalapeno, raw'],
  ['homemade organic hummus', 'Hummus'],
])('the first result for "%s" is %s', async (query, expectedName) => {
  expect((await searchFoods(query))[0]).toMatchObject({ name: expectedName, source: 'usda' });
});

test.each([
  ['duck', 'Duck, meat only, roasted'],
  ['haddock', 'Haddock, raw'],
  ['mussels', 'Mussel, blue, cooked'],
  ['papaya', 'Papayas, raw'],
  ['radish', 'Radishes, raw'],
  ['barley', 'Barley, pearled, cooked'],
  ['ricotta', 'Cheese, ricotta, whole milk'],
  ['blue cheese', 'Cheese, blue'],
  ['macadamia', 'Macadamia nuts, raw'],
  ['cinamon', 'Cinnamon, ground'],
  ['mcdonalds big mac', "McDonald's, Big Mac"],
])('outside the common foods, the first three for "%s" include %s', async (query, expectedName) => {
  expect(await getTopNames(query)).toContain(expectedName);
});

test.each(['pate a tartiner', 'bovetti'])('"%s" finds the product', async (query) => {
  expect(await getTopNames(query)).toContain('Pâte à tartiner');
});

test('lists the frequently scanned product first, and a repeated product once', async () => {
  const foods = (await searchFoods('skyr')).filter(({ name }) => name === 'Skyr');

  expect(foods.map(({ brand }) => brand)).toEqual(['Popular', 'Rare']);
});

test.each(['', ' ', 'with', '%&!', 'xqzzyv'])('"%s" has no results', async (query) => {
  expect(await searchFoods(query)).toEqual([]);
});

test('answers any text', async () => {
  const queryArbitrary = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));

  await fc.assert(
    fc.asyncProperty(queryArbitrary, async (query) => Array.isArray(await searchFoods(query))),
    { seed: 1, numRuns: 60 },
  );
});

test("a user's food comes first for that user, and is hidden from others", async () => {
  const owner = await server.createUser();

  await owner.api.put(`/foods/${randomUUID()}`).send(buildCustomFood({ name: 'Nana’s crêpes' }));

  expect((await getTopNames("nana's crepe", owner.api))[0]).toBe('Nana’s crêpes');
  expect(await getTopNames("nana's crepe")).not.toContain('Nana’s crêpes');
});

test('the common foods have a usual portion and USDA nutrients', async () => {
  const { items } = (await api.get('/foods/common')).body;

  expect(items).toHaveLength(293);
  expect(items[1]).toMatchObject({
    name: 'Banana',
    per100g: { kcal: 89, protein: 1.09, carbs: 22.84, fat: 0.33 },
    portions: [
      { label: '1 medium', grams: 118 },
      { label: '1 cup, mashed', grams: 225 },
      { label: '1 cup, sliced', grams: 150 },
    ],
  });
});

test('seeding again adds no food', async () => {
  await seedFoods(server.database);

  expect(await server.database('foods').where({ source: 'usda' }).count()).toEqual([
    { count: 8789 },
  ]);
});

test.each([
  ['Fish, haddock, cooked, dry heat', 'Haddock, cooked'],
  [
    'Chicken, broilers or fryers, leg, meat only, cooked, roasted',
    'Chicken, leg, meat only, roasted',
  ],
  [
    'Beef, flank, steak, separable lean only, trimmed to 0" fat, all grades, raw',
    'Beef, flank, steak, lean, raw',
  ],
  ["McDONALD'S, Chicken McNUGGETS", "McDonald's, Chicken McNuggets"],
  ['Fast foods, nachos, with cheese', 'Nachos, with cheese, fast food'],
  ['Artichokes, (globe or french), raw', 'Artichokes (globe or french), raw'],
])('shows "%s" as "%s"', (description, expectedName) => {
  expect(formatUsdaName(description)).toBe(expectedName);
});
