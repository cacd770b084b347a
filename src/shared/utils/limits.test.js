import { readApiSchemas } from '../../../test/readApiSchemas';
import { LIMITS } from './limits';

const API_FIELDS = {
  weightKg: 'SetEntry.weightKg',
  reps: 'SetEntry.reps',
  rpe: 'SetEntry.rpe',
  durationSec: 'SetEntry.durationSec',
  distanceM: 'SetEntry.distanceM',
  restSec: 'ProgramItem.restSec',
  programSets: 'ProgramItem.sets',
  programWeeks: 'Program.weeks',
  programDaysPerWeek: 'Program.daysPerWeek',
  programItems: 'ProgramDay.items',
  designWeeks: 'ProgramDesignRequest.weeks',
  designDaysPerWeek: 'ProgramDesignRequest.daysPerWeek',
  preferenceText: 'ProgramDesignRequest.preferenceText',
  chatQuestion: 'ChatQuestion.text',
  grams: 'Meal.grams',
  mealKcal: 'Meal.kcal',
  macroG: 'Meal.proteinG',
  kcalPer100g: 'Per100g.kcal',
  macroPer100g: 'Per100g.protein',
  targetKcal: 'NutritionTarget.kcal',
  targetMacroG: 'NutritionTarget.proteinG',
  bodyWeightKg: 'BodyEntry.weightKg',
  bodyFatPct: 'BodyEntry.bodyFatPct',
  girthCm: 'BodyEntry.waistCm',
  heightCm: 'Profile.heightCm',
  sleepHours: 'CheckIn.sleepHours',
  hrvMs: 'CheckIn.hrvMs',
  dose: 'SupplementItem.dose',
  name: 'Profile.name',
  foodName: 'Meal.name',
  notes: 'Session.notes',
  email: 'SignUpRequest.email',
  password: 'SignUpRequest.password',
};

const schemas = readApiSchemas();

function getFieldSchema(path) {
  const [schemaName, field] = path.split('.');
  const schema = schemas[schemaName].properties[field];
  return schema.$ref ? schemas[schema.$ref.split('/').at(-1)] : schema;
}

test.each(Object.entries(LIMITS))('the limit %s agrees with openapi.yaml', (name, limit) => {
  const schema = getFieldSchema(API_FIELDS[name]);

  expect(limit.max ?? limit.maxLength ?? limit.maxCount).toBe(
    schema.maximum ?? schema.maxLength ?? schema.maxItems,
  );
  expect(limit.min ?? 0).toBeGreaterThanOrEqual(schema.minimum ?? 0);
  expect(limit.isInteger ?? false).toBe(schema.type === 'integer');
});
