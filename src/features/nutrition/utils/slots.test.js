import { getSlotForHour } from './slots';

test.each([
  [0, 'snack'],
  [4, 'breakfast'],
  [10, 'breakfast'],
  [11, 'lunch'],
  [16, 'snack'],
  [19, 'dinner'],
  [23, 'snack'],
])('hour %i defaults to %s', (hour, expectedSlot) => {
  expect(getSlotForHour(hour)).toBe(expectedSlot);
});
