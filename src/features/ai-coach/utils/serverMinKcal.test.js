import { calculateMinKcal } from '../../../../test/serverRules';
import { calculateTargets } from '../../nutrition';

const ATHLETE = {
  sex: 'female',
  ageYears: 30,
  heightCm: 170,
  weightKg: 65,
  activityLevel: 'moderate',
  goal: 'fat_loss',
};

test.each([
  ['a minor', { ageYears: 17, sex: 'male', activityLevel: 'active' }],
  ['an underweight adult', { weightKg: 53 }],
  ['a small sedentary adult', { heightCm: 150, weightKg: 45, activityLevel: 'sedentary' }],
])(
  "the coach's lowest proposal for %s is the calculator's safeguarded target",
  (_description, fields) => {
    const athlete = { ...ATHLETE, ...fields };

    expect(calculateMinKcal(athlete)).toBe(calculateTargets(athlete).target.kcal);
  },
);
