import { buildMeal } from '../../../../test/nutritionFactories';
import { listFrequentFoods, listRecentFoods, sortMeals } from './mealHistory';

const DESTINATION = { date: '2027-01-08', slot: 'lunch' };

test('orders meals by log time and then id, whatever their last edit', () => {
  const meals = [
    buildMeal({ id: 'b', loggedAt: '2027-01-08T12:05:00.000Z' }),
    buildMeal({ id: 'a', loggedAt: '2027-01-08T12:05:00.000Z' }),
    buildMeal({
      id: 'c',
      loggedAt: '2027-01-08T12:00:00.000Z',
      updatedAt: '2027-01-09T00:00:00.000Z',
    }),
  ];

  expect(sortMeals(meals).map(({ id }) => id)).toEqual(['c', 'a', 'b']);
});

test("lists the slot's most frequent food first, at its last portion", () => {
  const meals = [
    buildMeal({ name: 'Rice', date: '2027-01-06', grams: 250 }),
    buildMeal({ name: 'Rice', date: '2027-01-05', grams: 100 }),
    buildMeal({ name: 'Soup', date: '2027-01-07' }),
    buildMeal({ name: 'Oats', date: '2027-01-07', slot: 'breakfast' }),
  ];

  expect(listFrequentFoods(meals, DESTINATION)).toMatchObject([
    { name: 'Rice', grams: 250 },
    { name: 'Soup' },
  ]);
});

test('does not suggest a food that is already in the slot', () => {
  const meals = [buildMeal({ date: '2027-01-07' }), buildMeal({ date: '2027-01-08' })];

  expect(listFrequentFoods(meals, DESTINATION)).toEqual([]);
});

test('an unnamed quick add is not a recent food', () => {
  expect(listRecentFoods([buildMeal({ name: 'Quick add' })])).toEqual([]);
});

test('a recent food has neither the id nor the photo of its meal', () => {
  const [draft] = listRecentFoods([buildMeal({ id: 'a', photoKey: 'b' })]);

  expect([draft.id, draft.photoKey]).toEqual([undefined, undefined]);
});
