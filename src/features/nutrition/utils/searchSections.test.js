import { buildFood } from '../../../../test/nutritionFactories';
import { createFoodDraft } from './mealDrafts';
import { buildSearchSections, listLocalResults } from './searchSections';

const COMMON_FOODS = [
  ...[
    'Eggplant',
    'Egg',
    'Banana',
    'Strawberries',
    'Chicken breast, cooked',
    'Crème fraîche',
    'Rice cake',
    'Rice, white',
  ].map((name) => buildFood({ name })),
  buildFood({ name: 'Zucchini', aliases: 'courgette' }),
];

function searchNames(query, { serverFoods, ...ownFoods } = {}) {
  const localResults = listLocalResults({
    recentFoods: [],
    customFoods: [],
    commonFoods: COMMON_FOODS,
    ...ownFoods,
  });
  const sections = buildSearchSections({ query, localResults, serverFoods });
  return Object.fromEntries(
    sections.map(({ title, results }) => [title, results.map(({ draft }) => draft.name)]),
  );
}

test.each([
  ['egg', 'Egg'],
  ['eggs', 'Egg'],
  ['rice', 'Rice, white'],
  ['strawberry', 'Strawberries'],
  ['bananna', 'Banana'],
  ['BREAST  chick', 'Chicken breast, cooked'],
  ['creme fraiche', 'Crème fraîche'],
  ['courgette', 'Zucchini'],
])('offline, the first result for "%s" is %s', (query, expectedName) => {
  expect(searchNames(query).Foods[0]).toBe(expectedName);
});

test('has no sections when nothing matches', () => {
  expect(searchNames('xqzzyv')).toEqual({});
});

test('server results replace the cached common foods, and show their brand', () => {
  const serverFoods = [buildFood({ name: 'Banana chips', brand: 'Mill' })];

  expect(searchNames('banana', { serverFoods })).toEqual({ Foods: ['Banana chips (Mill)'] });
});

test('lists a recently logged food once', () => {
  const recentFoods = [createFoodDraft(buildFood({ name: 'Banana' }), 'search')];

  expect(searchNames('banana', { recentFoods })).toEqual({ Recent: ['Banana'] });
});

test("lists the user's own food once when the server also returns it", () => {
  const food = buildFood({ name: 'Flapjack' });

  const names = searchNames('flap', {
    customFoods: [food],
    serverFoods: [{ ...food, ownerId: 'user' }],
  });

  expect(names).toEqual({ 'Your foods': ['Flapjack'] });
});
