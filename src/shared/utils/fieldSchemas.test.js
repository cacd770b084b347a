import range from 'lodash/range';
import { cleanText, parseNumberField } from './fieldSchemas';
import { LIMITS } from './limits';
import { fromMetric, toMetric } from './units';

test.each([
  ['82,5', 'weightKg', 82.5],
  [' 82.5 ', 'weightKg', 82.5],
  [',5', 'weightKg', 0.5],
  ['82.', 'weightKg', 82],
  ['８２', 'weightKg', 82],
  ['1.250', 'weightKg', 1.25],
  ['1,200', 'mealKcal', 1200],
  ['1.200,5', 'mealKcal', 1200.5],
  ['1 200', 'grams', 1200],
])('reads %j as a %s of %d', (text, limitName, value) => {
  expect(parseNumberField(text, LIMITS[limitName])).toEqual({ value });
});

test.each([
  ['', 'weightKg', 'Enter a number'],
  ['1e2', 'weightKg', 'Enter a number'],
  ['8,2,5', 'weightKg', 'Enter a number'],
  ['8.5', 'reps', 'Enter a whole number'],
  ['6,000', 'grams', 'Enter 1 to 5,000'],
])('refuses %j as a %s', (text, limitName, errorMessage) => {
  expect(parseNumberField(text, LIMITS[limitName])).toEqual({ errorMessage });
});

test("states a limit in the field's unit", () => {
  expect(parseNumberField('1103', LIMITS.weightKg, 'lb').errorMessage).toBe(
    'Enter 0 to 1,102.3 lb',
  );
});

test('every quarter pound round-trips through storage', () => {
  const pounds = range(0, 1102, 0.25);

  expect(pounds.map((value) => fromMetric(toMetric(value, 'lb'), 'lb'))).toEqual(pounds);
});

test('cleaning text keeps emoji and drops what cannot be stored', () => {
  expect(cleanText(' a\u0000\u{1F4AA}\ud800 ')).toBe('a\u{1F4AA}');
});
