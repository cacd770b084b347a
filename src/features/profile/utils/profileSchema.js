import { z } from 'zod';
import {
  createNumberSchema,
  createTextSchema,
  toFieldText,
} from '../../../shared/utils/fieldSchemas';
import { LIMITS } from '../../../shared/utils/limits';
import { roundTo } from '../../../shared/utils/numbers';
import { fromMetric, toMetric } from '../../../shared/utils/units';

const MIN_AGE_YEARS = 13;
const MAX_AGE_YEARS = 110;
const INCHES_PER_FOOT = 12;

const choiceSchema = z.string('Choose one to continue');

const HEIGHT_SCHEMAS = {
  metric: { heightCm: createNumberSchema(LIMITS.heightCm, { unit: 'cm' }) },
  imperial: {
    heightFeet: createNumberSchema({ min: 3, max: 7, isInteger: true }),
    heightInches: createNumberSchema({ min: 0, max: 11.99 }, { isOptional: true }),
  },
};

function combineHeight({ heightFeet, heightInches, ...values }) {
  return {
    ...values,
    heightCm: values.heightCm ?? toMetric(heightFeet * INCHES_PER_FOOT + (heightInches ?? 0), 'in'),
  };
}

/** Returns the schema from the profile form's values in `units` to the stored fields. */
export function createProfileSchema({ units, currentYear, extraFields }) {
  return z
    .object({
      name: createTextSchema(LIMITS.name, { requiredMessage: 'Enter your name' }),
      sex: choiceSchema,
      birthYear: z
        .string()
        .transform(Number)
        .refine(
          (year) =>
            Number.isInteger(year) && year >= currentYear - MAX_AGE_YEARS && year <= currentYear,
          { message: 'Enter a year, like 1995', abort: true },
        )
        .refine(
          (year) => year <= currentYear - MIN_AGE_YEARS,
          `You need to be at least ${MIN_AGE_YEARS} to use Tercet`,
        ),
      goal: choiceSchema,
      experience: choiceSchema,
      equipment: z.array(z.string()),
      activityLevel: choiceSchema,
      ...HEIGHT_SCHEMAS[units],
      ...extraFields,
    })
    .transform(combineHeight);
}

/** Returns the form's values for `profile`, which may be empty. */
export function toProfileFormValues({
  name = '',
  equipment = [],
  birthYear,
  heightCm,
  ...choices
}) {
  const totalInches = heightCm && fromMetric(heightCm, 'in');
  return {
    ...choices,
    name,
    equipment,
    birthYear: toFieldText(birthYear),
    heightCm: toFieldText(heightCm),
    heightFeet: toFieldText(totalInches && Math.floor(totalInches / INCHES_PER_FOOT)),
    heightInches: toFieldText(totalInches && roundTo(totalInches % INCHES_PER_FOOT, 2)),
  };
}
