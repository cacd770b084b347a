// These equal the constants of the app's calculateTargets; a test compares the results.
const SEX_CONSTANTS_KCAL = { male: 5, female: -161, other: -78 };
const ACTIVITY_FACTORS = {
  sedentary: 1.2,
  light: 1.375,
  moderate: 1.55,
  active: 1.725,
  very_active: 1.9,
};
const MIN_TARGET_KCAL = 1200;
const MIN_DEFICIT_AGE_YEARS = 18;
const MIN_DEFICIT_BMI = 18.5;

/** Returns the lowest target to propose: maintenance for minors and the underweight. */
export function calculateMinKcal({ sex, ageYears, heightCm, weightKg, activityLevel }) {
  const bodyMassIndex = weightKg / (heightCm / 100) ** 2;
  if (ageYears >= MIN_DEFICIT_AGE_YEARS && bodyMassIndex >= MIN_DEFICIT_BMI) return MIN_TARGET_KCAL;

  const basalKcal = 10 * weightKg + 6.25 * heightCm - 5 * ageYears + SEX_CONSTANTS_KCAL[sex];
  return Math.max(MIN_TARGET_KCAL, Math.round(basalKcal * ACTIVITY_FACTORS[activityLevel]));
}
