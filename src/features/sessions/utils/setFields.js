import pick from 'lodash/pick';
import { formatClock } from '../../../shared/utils/durations';
import { parseNumberField, toFieldText } from '../../../shared/utils/fieldSchemas';
import { LIMITS } from '../../../shared/utils/limits';
import { parseClockText } from './clockText';
import { getDistanceUnit } from './formatting';

/**
 * A numeric input of a set. A draft holds the typed text under each field's `key`, and the values
 * of DRAFT_VALUE_NAMES as numbers.
 *
 * @typedef {object} SetField
 * @property {string} name The SetEntry property.
 * @property {string} key Includes the unit, so that text typed in one unit is never read in another.
 * @property {boolean} [isOptional] Empty text means zero.
 */

const DRAFT_VALUE_NAMES = ['rpe', 'formReps', 'romPct'];
const WEIGHT_SUFFIXES = {
  total: '',
  per_dumbbell: ' each',
  added: ' added',
  assistance: ' assist',
};
const DISTANCE_STEPS = { m: 10, km: 0.1, mi: 0.1 };

const REPS_FIELD = { name: 'reps', key: 'reps', label: 'Reps', unitLabel: 'reps', step: 1 };
const TIME_FIELD = { name: 'durationSec', key: 'duration', label: 'Time', step: 5, isClock: true };

function createWeightField({ loadType }, { unit, step }) {
  return {
    name: 'weightKg',
    key: `weight_${unit}`,
    label: 'Weight',
    unit,
    unitLabel: unit + WEIGHT_SUFFIXES[loadType],
    step,
    isOptional: loadType === 'added' || loadType === 'assistance',
  };
}

function listAmountFields(exercise, units) {
  if (exercise.trackingType === 'duration') return [TIME_FIELD];
  if (exercise.trackingType !== 'distance') return [REPS_FIELD];

  const unit = getDistanceUnit(exercise, units);
  const distanceField = {
    name: 'distanceM',
    key: `distance_${unit}`,
    label: 'Distance',
    unit,
    unitLabel: unit,
    step: DISTANCE_STEPS[unit],
    isOptional: true,
  };
  return [distanceField, { ...TIME_FIELD, step: 15 }];
}

/** @returns {SetField[]} */
export function listSetFields(exercise, units, loading) {
  const weightFields = exercise.loadType === 'none' ? [] : [createWeightField(exercise, loading)];
  return [...weightFields, ...listAmountFields(exercise, units)];
}

export function formatFieldValue({ name, unit, isClock }, values) {
  const value = values[name] ?? 0;
  return isClock ? formatClock(value) : toFieldText(value, unit);
}

function parseFieldText({ name, unit, isClock, isOptional }, text) {
  if (isClock) {
    const value = parseClockText(text);
    return value <= LIMITS[name].max ? { value } : { errorMessage: 'Enter at most 24 hours' };
  }
  if (isOptional && text.trim() === '') return { value: 0 };
  return parseNumberField(text, LIMITS[name], unit);
}

/**
 * Returns `baseValues` with the valid parts of `draft` applied, and `errorMessages` by field name.
 * Unchanged text keeps the stored value exactly, which a unit conversion would not.
 */
export function applySetDraft(fields, baseValues, draft) {
  const values = { ...baseValues, ...pick(draft, DRAFT_VALUE_NAMES) };
  const errorMessages = {};
  for (const field of fields) {
    const text = draft[field.key];
    if (text === undefined || text === formatFieldValue(field, baseValues)) continue;

    const { value, errorMessage } = parseFieldText(field, text);
    if (errorMessage) errorMessages[field.name] = errorMessage;
    else values[field.name] = value;
  }
  return { values, errorMessages, isValid: Object.keys(errorMessages).length === 0 };
}

/** Returns the draft that shows `values`, whatever the base values are. */
export function toSetDraft(fields, values) {
  const texts = fields.map((field) => [field.key, formatFieldValue(field, values)]);
  return { ...Object.fromEntries(texts), ...pick(values, DRAFT_VALUE_NAMES) };
}
