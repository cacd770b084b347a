import { formatExpiry, formatWeekAdherence, getInitials } from './formatting';

test.each([
  ['Maya', 'M'],
  [' ana de la cruz ', 'AC'],
  ['𠮷田 花', '𠮷花'],
])('the initials of %j are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test.each([
  ['2027-01-15T09:59:00Z', 'Expires in 7 days'],
  ['2027-01-08T12:00:00Z', 'Expires soon'],
  ['2027-01-08T10:00:00Z', null],
])('an expiry at %s reads %j', (expiresAt, expected) => {
  expect(formatExpiry(expiresAt, Date.parse('2027-01-08T10:00:00Z'))).toBe(expected);
});

test.each([
  [2, 4, '2 of 4 this week'],
  [5, 1, '5 workouts this week'],
  [0, null, '0 workouts this week'],
])('%i sessions of %s planned read as "%s"', (doneCount, plannedCount, expectedText) => {
  expect(formatWeekAdherence({ doneCount, plannedCount })).toBe(expectedText);
});
