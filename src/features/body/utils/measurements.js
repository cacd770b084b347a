import { LIMITS } from '../../../shared/utils/limits';

/** The fields of a body entry. `unitKey` selects the unit from `useUnits()`; none means percent. */
export const MEASUREMENTS = {
  weightKg: { label: 'Weight', unitKey: 'weightUnit', limit: LIMITS.bodyWeightKg },
  bodyFatPct: { label: 'Body fat', limit: LIMITS.bodyFatPct },
  muscleMassKg: { label: 'Muscle', unitKey: 'weightUnit', limit: LIMITS.bodyWeightKg },
  waistCm: { label: 'Waist', unitKey: 'lengthUnit', limit: LIMITS.girthCm },
  hipsCm: { label: 'Hips', unitKey: 'lengthUnit', limit: LIMITS.girthCm },
  chestCm: { label: 'Chest', unitKey: 'lengthUnit', limit: LIMITS.girthCm },
  armCm: { label: 'Arm', unitKey: 'lengthUnit', limit: LIMITS.girthCm },
  thighCm: { label: 'Thigh', unitKey: 'lengthUnit', limit: LIMITS.girthCm },
};

export const MEASUREMENT_FIELDS = Object.keys(MEASUREMENTS);

export const GIRTH_FIELDS = MEASUREMENT_FIELDS.filter(
  (field) => MEASUREMENTS[field].unitKey === 'lengthUnit',
);

export function getMeasurementUnit(field, units) {
  return units[MEASUREMENTS[field].unitKey] ?? '%';
}

export function listMeasuredFields(entry) {
  return MEASUREMENT_FIELDS.filter((field) => typeof entry[field] === 'number');
}
