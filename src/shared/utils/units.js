import { formatNumber, roundTo } from './numbers';

/** Stored units (kg, cm, m) in one display unit. Any other unit is stored as it is shown. */
const METRIC_FACTORS = { lb: 0.45359237, in: 2.54, km: 1000, mi: 1609.344 };

// Four stored decimals let every displayed value with two decimals round-trip.
const STORED_DIGIT_COUNT = 4;
const DISPLAYED_DIGIT_COUNT = 2;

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

/** Returns "22.5 lb" or "17.8%" for a stored value. */
export function formatQuantity(storedValue, unit, maxFractionDigitCount = DISPLAYED_DIGIT_COUNT) {
  const separator = unit === '%' ? '' : ' ';
  return formatNumber(fromMetric(storedValue, unit), maxFractionDigitCount) + separator + unit;
}
