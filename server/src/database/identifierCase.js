import { mapKeys, memoize } from 'lodash-es';

// lodash's own case functions split at digits, which would turn `per100g` into `per100G`.
export const toSnakeCase = memoize((name) =>
  name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`),
);

const toCamelCase = memoize((name) =>
  name.replace(/_([a-z])/g, (_match, letter) => letter.toUpperCase()),
);

export function toSnakeCaseKeys(object) {
  return mapKeys(object, (_value, key) => toSnakeCase(key));
}

export function toCamelCaseKeys(object) {
  return mapKeys(object, (_value, key) => toCamelCase(key));
}
