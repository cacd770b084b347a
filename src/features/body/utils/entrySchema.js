import mapValues from 'lodash/mapValues';
import { z } from 'zod';
import { createNumberSchema, toFieldText } from '../../../shared/utils/fieldSchemas';
import { getMeasurementUnit, listMeasuredFields, MEASUREMENTS } from './measurements';

export function createEntrySchema(units) {
  const fieldSchemas = mapValues(MEASUREMENTS, ({ limit }, field) =>
    createNumberSchema(limit, { unit: getMeasurementUnit(field, units), isOptional: true }),
  );
  return z
    .object({ date: z.string(), ...fieldSchemas })
    .refine((entry) => listMeasuredFields(entry).length > 0, {
      path: ['weightKg'],
      message: 'Enter at least one measurement',
    });
}

export function toEntryFormValues(entry, units) {
  const fieldTexts = mapValues(MEASUREMENTS, (_measurement, field) =>
    toFieldText(entry[field], getMeasurementUnit(field, units)),
  );
  return { date: entry.date, ...fieldTexts };
}
