import { LIMITS } from '../../../shared/utils/limits';
import { parseDecimal, roundTo } from '../../../shared/utils/numbers';

const TARGET_PATTERN = /^([\d.,]+)(?:\s*(?:[-–—]|to)\s*([\d.,]+))?\s*([a-z]*)$/;

const TARGET_UNITS = [
  { pattern: /^(reps?)?$/, field: 'reps', factor: 1 },
  { pattern: /^(s|secs?|seconds?)$/, field: 'durationSec', factor: 1 },
  { pattern: /^(mins?|minutes?)$/, field: 'durationSec', factor: 60 },
  { pattern: /^m$/, field: 'distanceM', factor: 1 },
  { pattern: /^km$/, field: 'distanceM', factor: 1000 },
];

/**
 * Parses a target such as "5", "8-12", "45s", "20 min" or "2000m".
 *
 * @returns {{ field: 'reps' | 'durationSec' | 'distanceM', min: number, max: number } | null}
 *   Null when `text` is not a target within the field's limit.
 */
export function parseRepsTarget(text) {
  const [, firstText, secondText = firstText, unitText] =
    text?.normalize('NFKC').trim().toLowerCase().match(TARGET_PATTERN) ?? [];
  const unit = firstText && TARGET_UNITS.find(({ pattern }) => pattern.test(unitText));
  if (!unit) return null;

  const { field, factor } = unit;
  const { max: maxValue } = LIMITS[field];
  const values = [firstText, secondText].map((valueText) =>
    roundTo(parseDecimal(valueText, maxValue / factor) * factor, 2),
  );
  if (!values.every((value) => Number.isInteger(value) && value >= 1 && value <= maxValue)) {
    return null;
  }
  return { field, min: Math.min(...values), max: Math.max(...values) };
}
