import { calculateTargets } from './calculateTargets';

function buildInputs(fields) {
  return {
    sex: 'male',
    ageYears: 30,
    heightCm: 180,
    weightKg: 80,
    activityLevel: 'moderate',
    goal: 'fat_loss',
    ...fields,
  };
}

test('calculates kcal and macros for fat loss', () => {
  expect(calculateTargets(buildInputs()).target).toEqual({
    kcal: 2207,
    proteinG: 144,
    fatG: 61,
    carbsG: 270,
  });
});

test('uses the midpoint constant for a sex other than male or female', () => {
  expect(calculateTargets(buildInputs({ sex: 'other' })).basalKcal).toBe(1697);
});

test('adds 10% for muscle gain', () => {
  expect(calculateTargets(buildInputs({ goal: 'muscle_gain' })).target.kcal).toBe(3035);
});

test('keeps carbs at 0 when protein and fat exceed the kcal', () => {
  const inputs = buildInputs({
    sex: 'female',
    ageYears: 110,
    heightCm: 90,
    weightKg: 400,
    activityLevel: 'sedentary',
  });

  expect(calculateTargets(inputs).target.carbsG).toBe(0);
});

test('never goes below 1,200 kcal', () => {
  const inputs = buildInputs({
    sex: 'female',
    ageYears: 70,
    heightCm: 150,
    weightKg: 48,
    activityLevel: 'sedentary',
  });

  expect(calculateTargets(inputs)).toMatchObject({
    target: { kcal: 1200 },
    safeguards: ['minimumKcal'],
  });
});

test.each([
  ['minor', { ageYears: 17 }],
  ['underweight', { weightKg: 59 }],
])('gives no deficit to a user who is %s', (safeguard, fields) => {
  expect(calculateTargets(buildInputs(fields))).toMatchObject({
    goalAdjustment: 0,
    safeguards: [safeguard],
  });
});
