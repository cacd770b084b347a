import { formatNumber, roundTo } from './numbers';

/** Stored units (kg, cm, m) in one display unit. Any other unit is stored as it is shown. */
const METRIC_FACTORS = { lb: 0.45359237, in: 2.54, km: 1000, mi: 1609.344 };

// Four stored decimals let every displayed value with two decimals round-trip.
const STORED_DIGIT_COUNT = 4;
const DISPLAYED_DIGIT_COUNT = 2;
// Allows for the rounding error in the difference of two stored values.
const ROUND_TRIP_TOLERANCE = 0.00015;
const TENTHS_UNITS = ['kg', 'lb', 'cm', 'in'];

export const UNITS_BY_SYSTEM = {
  metric: { weightUnit: 'kg', lengthUnit: 'cm', distanceUnit: 'km' },
  imperial: { weightUnit: 'lb', lengthUnit: 'in', distanceUnit: 'mi' },
};

export function toMetric(displayValue, unit) {
  return roundTo(displayValue * (METRIC_FACTORS[unit] ?? 1), STORED_DIGIT_COUNT);
}

export function fromMetric(storedValue, unit) {
  return roundTo(storedValue / (METRIC_FACTORS[unit] ?? 1), DISPLAYED_DIGIT_COUNT);
}

/**
 * Returns a stored value as it was typed in `unit`. A weight or length that was typed in the other
 * unit system is rounded to one decimal: 100 kg is 220.5 lb.
 */
export function toDisplayValue(storedValue, unit) {
  const value = fromMetric(storedValue, unit);
  const isConverted = Math.abs(toMetric(value, unit) - storedValue) > ROUND_TRIP_TOLERANCE;
  return isConverted && TENTHS_UNITS.includes(unit) ? roundTo(value, 1) : value;
}

/** Returns `limit` in `unit`, narrowed to one decimal so that every value in it is storable. */
export function convertLimit(limit, unit) {
  const factor = METRIC_FACTORS[unit];
  if (!factor) return limit;
  return {
    ...limit,
    min: Math.ceil((limit.min / factor) * 10) / 10,
    max: Math.floor((limit.max / factor) * 10) / 10,
  };
}

/** Returns "22.5 lb" or "17.8%" for a stored value, by default as in `toDisplayValue`. */
export function formatQuantity(storedValue, unit, maxFractionDigitCount) {
  const separator = unit === '%' ? '' : ' ';
  const valueText =
    maxFractionDigitCount === undefined
      ? formatNumber(toDisplayValue(storedValue, unit), DISPLAYED_DIGIT_COUNT)
      : formatNumber(fromMetric(storedValue, unit), maxFractionDigitCount);
  return valueText + separator + unit;
}
