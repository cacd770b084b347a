import { createCustomExerciseSchema, toCustomExerciseFormValues } from './customExerciseSchema';

const WEIGHTED_CARRY = {
  name: 'Keg Carry',
  category: 'core',
  trackingType: 'distance',
  loadType: 'total',
};

function submitForm(exercise, changes) {
  const values = { ...toCustomExerciseFormValues(exercise), ...changes };
  return createCustomExerciseSchema([], exercise).parse(values);
}

test('renaming an imported weighted carry keeps its weight', () => {
  expect(submitForm(WEIGHTED_CARRY, { name: 'Keg Walk' }).loadType).toBe('total');
});

test('another logging mode replaces both types', () => {
  expect(submitForm(WEIGHTED_CARRY, { loggingMode: 'duration' })).toMatchObject({
    trackingType: 'duration',
    loadType: 'none',
  });
});

test('editing an archived exercise keeps it archived', () => {
  const exercise = { ...WEIGHTED_CARRY, isArchived: true };

  expect(submitForm(exercise, { name: 'Keg Walk' }).isArchived).toBe(true);
});
