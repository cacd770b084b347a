import { LIMITS } from '../../../shared/utils/limits';
import { NEUTRAL_RATING, RATING_FIELDS } from './calculateReadiness';

const EMPTY_CHECK_IN = {
  ...Object.fromEntries(RATING_FIELDS.map((field) => [field, NEUTRAL_RATING])),
  sleepHours: null,
  sleepSource: null,
  hrvMs: null,
  hrvMetric: null,
  hrvSource: null,
};

const isStorable = (value, { max }) => value > 0 && value <= max;

/**
 * Combines the `storedCheckIn` of `date`, the health store's `readings` and the user's `edits`.
 * A reading fills only a measurement without a source, so a typed or cleared one stays as it is.
 */
export function mergeCheckIn({ date, storedCheckIn, readings, edits }) {
  const checkIn = { ...EMPTY_CHECK_IN, ...storedCheckIn, ...edits, id: date, date };
  if (!checkIn.sleepSource && isStorable(readings?.sleepHours, LIMITS.sleepHours)) {
    Object.assign(checkIn, { sleepHours: readings.sleepHours, sleepSource: readings.source });
  }
  if (!checkIn.hrvSource && isStorable(readings?.hrvMs, LIMITS.hrvMs)) {
    Object.assign(checkIn, {
      hrvMs: readings.hrvMs,
      hrvMetric: readings.hrvMetric,
      hrvSource: readings.source,
    });
  }
  return checkIn;
}
