const SEX_CONSTANTS_KCAL = { male: 5, female: -161, other: -78 };
const ACTIVITY_FACTORS = {
  sedentary: 1.2,
  light: 1.375,
  moderate: 1.55,
  active: 1.725,
  very_active: 1.9,
};
const GOAL_ADJUSTMENTS = { fat_loss: -0.2, muscle_gain: 0.1, strength: 0, general_fitness: 0 };
const KCAL_PER_GRAM = { protein: 4, carbs: 4, fat: 9 };
export const PROTEIN_G_PER_KG = 1.8;
export const FAT_ENERGY_FRACTION = 0.25;
export const MIN_TARGET_KCAL = 1200;
const MIN_DEFICIT_AGE_YEARS = 18;
const MIN_DEFICIT_BMI = 18.5;

export const SAFEGUARD_MESSAGES = {
  minor: "You're still growing, so Tercet doesn't set a calorie deficit under 18.",
  underweight:
    "Your weight is already low for your height, so Tercet doesn't set a calorie deficit.",
  minimumKcal: 'Tercet never calculates a target below 1,200 kcal.',
};

function findDeficitSafeguard({ goal, ageYears, heightCm, weightKg }) {
  if (GOAL_ADJUSTMENTS[goal] >= 0) return null;
  if (ageYears < MIN_DEFICIT_AGE_YEARS) return 'minor';
  return weightKg / (heightCm / 100) ** 2 < MIN_DEFICIT_BMI ? 'underweight' : null;
}

/**
 * Returns the daily `target`, the intermediate figures, and the `safeguards` that changed it
 * (keys of SAFEGUARD_MESSAGES). The basal rate is Mifflin-St Jeor's.
 */
export function calculateTargets(inputs) {
  const { sex, ageYears, heightCm, weightKg, activityLevel, goal } = inputs;
  const basalKcal = 10 * weightKg + 6.25 * heightCm - 5 * ageYears + SEX_CONSTANTS_KCAL[sex];
  const activityFactor = ACTIVITY_FACTORS[activityLevel];
  const maintenanceKcal = basalKcal * activityFactor;
  const deficitSafeguard = findDeficitSafeguard(inputs);
  const goalAdjustment = deficitSafeguard ? 0 : GOAL_ADJUSTMENTS[goal];
  const adjustedKcal = maintenanceKcal * (1 + goalAdjustment);

  const kcal = Math.max(adjustedKcal, MIN_TARGET_KCAL);
  const proteinG = PROTEIN_G_PER_KG * weightKg;
  const fatKcal = kcal * FAT_ENERGY_FRACTION;
  const carbsKcal = Math.max(0, kcal - fatKcal - proteinG * KCAL_PER_GRAM.protein);

  return {
    target: {
      kcal: Math.round(kcal),
      proteinG: Math.round(proteinG),
      carbsG: Math.round(carbsKcal / KCAL_PER_GRAM.carbs),
      fatG: Math.round(fatKcal / KCAL_PER_GRAM.fat),
    },
    basalKcal,
    activityFactor,
    maintenanceKcal,
    goalAdjustment,
    safeguards: [deficitSafeguard, adjustedKcal < MIN_TARGET_KCAL && 'minimumKcal'].filter(Boolean),
  };
}

/** Returns the kcal that each macro supplies, keyed by its field. */
export function calculateMacroKcal({ proteinG, carbsG, fatG }) {
  return {
    proteinG: proteinG * KCAL_PER_GRAM.protein,
    carbsG: carbsG * KCAL_PER_GRAM.carbs,
    fatG: fatG * KCAL_PER_GRAM.fat,
  };
}
