import { attempt } from 'lodash-es';
import moment from 'moment-timezone';
import { z } from 'zod';
import { HttpError } from '../../http/HttpError.js';

const mappingsSchema = z.array(z.object({ name: z.string(), exerciseId: z.string().nullable() }));

/** Validates what OpenAPI cannot express about the multipart `fields`, and applies defaults. */
export function parseImportOptions(fields) {
  const { timeZone, weightUnit, dateOrder, exerciseMappings = '[]' } = fields;
  if (!moment.tz.names().includes(timeZone)) {
    throw new HttpError(
      400,
      'invalid_request',
      `timeZone must be an IANA zone, received ${timeZone}`,
    );
  }
  const mappings = mappingsSchema.safeParse(attempt(JSON.parse, exerciseMappings));
  if (!mappings.success) {
    throw new HttpError(
      400,
      'invalid_request',
      'exerciseMappings must be a JSON array of { name, exerciseId }',
    );
  }
  return {
    timeZone,
    dateOrder,
    defaultUnits: {
      weightUnit,
      distanceUnit: fields.distanceUnit ?? (weightUnit === 'lb' ? 'mi' : 'km'),
    },
    exerciseMappings: mappings.data,
    hasPairWeights: fields.dumbbellWeight === 'pair',
    isDryRun: fields.isDryRun === 'true',
  };
}
