import { z } from 'zod';
import { LIMITS } from './limits';
import { formatNumber, parseDecimal } from './numbers';
import { convertLimit, toDisplayValue, toMetric } from './units';

/**
 * Parses typed `text` in `unit` against `limit`, which is in stored units.
 * Returns `{ value }` in stored units, or `{ errorMessage }` for the user.
 */
export function parseNumberField(text, limit, unit = '') {
  const { min, max, isInteger } = convertLimit(limit, unit);
  // "6,000" in a field that ends at 5,000 is too large, not 6.
  const value = parseDecimal(text, max >= 2000 ? Infinity : max);
  if (Number.isNaN(value)) return { errorMessage: 'Enter a number' };
  if (value < min || value > max) {
    return {
      errorMessage: `Enter ${formatNumber(min, 2)} to ${formatNumber(max, 2)} ${unit}`.trim(),
    };
  }
  if (isInteger && !Number.isInteger(value)) return { errorMessage: 'Enter a whole number' };
  return { value: toMetric(value, unit) };
}

/** Returns a schema from field text to a stored number. An empty optional field becomes null. */
export function createNumberSchema(limit, { unit, isOptional = false } = {}) {
  return z.string().transform((text, context) => {
    if (isOptional && text.trim() === '') return null;
    const { value, errorMessage } = parseNumberField(text, limit, unit);
    if (!errorMessage) return value;
    context.addIssue({ code: 'custom', message: errorMessage });
    return z.NEVER;
  });
}

/** Returns the field text for a stored number; the inverse of `createNumberSchema`. */
export function toFieldText(storedValue, unit) {
  return typeof storedValue === 'number' ? String(toDisplayValue(storedValue, unit)) : '';
}

/** Trims `text` and drops what PostgreSQL cannot store: NUL and unpaired surrogates. */
export function cleanText(text) {
  return text.replace(/[\0\ud800-\udfff]/gu, '').trim();
}

/** Returns a schema for free text. With `requiredMessage`, empty text is an error. */
export function createTextSchema({ maxLength }, { requiredMessage } = {}) {
  const schema = z
    .string()
    .overwrite(cleanText)
    .max(maxLength, `Use at most ${formatNumber(maxLength)} characters`);
  return requiredMessage ? schema.min(1, requiredMessage) : schema;
}

const EMAIL_MESSAGE = 'Enter an e-mail address, like name@example.com';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email(EMAIL_MESSAGE).max(LIMITS.email.maxLength, EMAIL_MESSAGE));
