import { formatQuantity, toMetric } from './units';

test.each([
  [100, 'kg', 'lb', '220.5 lb'],
  [20, 'lb', 'kg', '9.1 kg'],
  [84, 'cm', 'in', '33.1 in'],
])('shows %d %s in %s with one decimal', (value, typedUnit, unit, expectedText) => {
  expect(formatQuantity(toMetric(value, typedUnit), unit)).toBe(expectedText);
});

test.each(['kg', 'lb'])('keeps two decimals that were typed in %s', (unit) => {
  expect(formatQuantity(toMetric(61.25, unit), unit)).toBe(`61.25 ${unit}`);
});

test('keeps two decimals of a converted distance', () => {
  expect(formatQuantity(2000, 'mi')).toBe('1.24 mi');
});

test('rounds once to a requested digit count', () => {
  expect(formatQuantity(100, 'lb', 0)).toBe('220 lb');
});
