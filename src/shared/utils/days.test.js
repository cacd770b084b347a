import { addDays, formatRelativeDay, getLocalDay, getWeekStart } from './days';

test("an instant belongs to its day in the phone's zone", () => {
  expect(getLocalDay('2027-01-08T00:10:00+13:00')).toBe('2027-01-08');
});

test('adds days across a daylight-saving change', () => {
  expect(addDays('2026-09-26', 2)).toBe('2026-09-28');
});

test('a Sunday belongs to the week that began on Monday', () => {
  expect(getWeekStart('2027-01-10')).toBe('2027-01-04');
});

test.each([
  ['2027-01-07', 'Yesterday'],
  ['2027-01-01', 'Fri 1 Jan'],
  ['2026-12-31', '31 Dec 2026'],
])('formats %s as %s', (day, expectedText) => {
  expect(formatRelativeDay(day, '2027-01-08')).toBe(expectedText);
});
