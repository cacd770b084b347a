import { itemSchema } from './itemSchema';

function parseItem(fields) {
  return itemSchema.safeParse({
    name: 'Zinc',
    dose: '15',
    unit: 'mg',
    times: ['morning'],
    startDate: '2027-01-08',
    ...fields,
  });
}

test.each([
  ['2,5', 2.5],
  ['2,000', 2000],
  [' 5 ', 5],
])('reads the dose "%s" as %d', (dose, expectedDose) => {
  expect(parseItem({ dose }).data.dose).toBe(expectedDose);
});

test.each([
  [{ name: ' ' }, 'Enter a name'],
  [{ dose: '' }, 'Enter a number'],
  [{ dose: '0' }, 'Enter 0.01 to 1,000,000'],
  [{ dose: '0.125' }, 'Use at most two decimals, or a smaller unit'],
  [{ times: [] }, 'Choose at least one time'],
])('refuses %j', (fields, expectedMessage) => {
  expect(parseItem(fields).error.issues[0].message).toBe(expectedMessage);
});

test('stores times in the order of the day', () => {
  expect(parseItem({ times: ['bedtime', 'midday'] }).data.times).toEqual(['midday', 'bedtime']);
});
