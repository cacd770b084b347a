import { z } from 'zod';
import { createNumberSchema } from '../../../shared/utils/fieldSchemas';
import { LIMITS } from '../../../shared/utils/limits';
import { mapNutrients, NUTRIENTS } from './nutrients';

export const manualTargetSchema = z.object(
  mapNutrients((field) =>
    createNumberSchema(field === 'kcal' ? LIMITS.targetKcal : LIMITS.targetMacroG, {
      unit: NUTRIENTS[field].unit,
    }),
  ),
);
