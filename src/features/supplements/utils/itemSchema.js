import { z } from 'zod';
import {
  createNumberSchema,
  createTextSchema,
  toFieldText,
} from '../../../shared/utils/fieldSchemas';
import { LIMITS } from '../../../shared/utils/limits';
import { roundTo } from '../../../shared/utils/numbers';
import { TIMES_OF_DAY } from './options';

const DOSE_LIMIT = { ...LIMITS.dose, min: 0.01 };

export const itemSchema = z.object({
  name: createTextSchema(LIMITS.name, { requiredMessage: 'Enter a name' }),
  dose: createNumberSchema(DOSE_LIMIT).refine(
    (dose) => dose === roundTo(dose, 2),
    'Use at most two decimals, or a smaller unit',
  ),
  unit: z.string(),
  times: z
    .array(z.string())
    .min(1, 'Choose at least one time')
    .transform((times) => TIMES_OF_DAY.filter((time) => times.includes(time))),
  startDate: z.string(),
});

export function toItemFormValues({ name = '', dose, unit = 'mg', times = ['morning'] }, today) {
  return { name, dose: toFieldText(dose), unit, times, startDate: today };
}
