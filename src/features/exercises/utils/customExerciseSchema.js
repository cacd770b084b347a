import difference from 'lodash/difference';
import findKey from 'lodash/findKey';
import pick from 'lodash/pick';
import { z } from 'zod';
import { DEFAULT_REST_SEC } from '../../../shared/utils/exerciseRules';
import { createNumberSchema, createTextSchema } from '../../../shared/utils/fieldSchemas';
import { LIMITS } from '../../../shared/utils/limits';

/** The combinations of `trackingType` and `loadType` that the form offers. */
export const LOGGING_MODES = {
  weight: { label: 'Weight and reps', trackingType: 'weight_reps', loadType: 'total' },
  dumbbells: {
    label: 'Weight per dumbbell',
    trackingType: 'weight_reps',
    loadType: 'per_dumbbell',
  },
  bodyweight: { label: 'Bodyweight', trackingType: 'bodyweight_reps', loadType: 'added' },
  assisted: { label: 'Assisted', trackingType: 'bodyweight_reps', loadType: 'assistance' },
  duration: { label: 'Time', trackingType: 'duration', loadType: 'none' },
  distance: { label: 'Distance', trackingType: 'distance', loadType: 'none' },
};

function normalizeName(name) {
  return name.toLowerCase().replace(/[\s-]+/g, ' ');
}

function findClosestLoggingMode({ trackingType = 'weight_reps', loadType }) {
  return (
    findKey(LOGGING_MODES, { trackingType, loadType }) ?? findKey(LOGGING_MODES, { trackingType })
  );
}

/** An import can store a combination that the form does not offer, such as a weighted carry. */
function getLoggingTypes(exercise, loggingMode) {
  const isUnchanged = exercise.loadType && loggingMode === findClosestLoggingMode(exercise);
  return pick(isUnchanged ? exercise : LOGGING_MODES[loggingMode], ['trackingType', 'loadType']);
}

/** Returns the schema from form values to the record of `exercise`, which needs an unused name. */
export function createCustomExerciseSchema(usedNames, exercise) {
  const isNameUnused = (name) => !usedNames.map(normalizeName).includes(normalizeName(name));
  return z
    .object({
      name: createTextSchema(LIMITS.name, { requiredMessage: 'Enter a name' }).refine(
        isNameUnused,
        'An exercise with this name already exists',
      ),
      category: z.string('Choose a category'),
      loggingMode: z.string(),
      equipment: z.array(z.string()),
      primaryMuscles: z.array(z.string()),
      secondaryMuscles: z.array(z.string()),
      defaultRestSec: createNumberSchema(LIMITS.restSec, { unit: 'seconds' }),
      instructions: createTextSchema(LIMITS.notes),
    })
    .transform(({ loggingMode, ...fields }) => ({
      ...fields,
      secondaryMuscles: difference(fields.secondaryMuscles, fields.primaryMuscles),
      ...getLoggingTypes(exercise, loggingMode),
      isArchived: exercise.isArchived ?? false,
    }));
}

export function toCustomExerciseFormValues(exercise) {
  return {
    name: exercise.name,
    category: exercise.category ?? null,
    loggingMode: findClosestLoggingMode(exercise),
    equipment: exercise.equipment ?? [],
    primaryMuscles: exercise.primaryMuscles ?? [],
    secondaryMuscles: exercise.secondaryMuscles ?? [],
    defaultRestSec: String(exercise.defaultRestSec ?? DEFAULT_REST_SEC),
    instructions: exercise.instructions ?? '',
  };
}
