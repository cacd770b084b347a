import fc from 'fast-check';
import { mapValues } from 'lodash-es';

const AWKWARD_TEXTS = [
  '',
  ' ',
  'a\u0000b',
  "'; --",
  '%_\\',
  '& | ! :* (',
  '=1+1',
  '__proto__',
  'constructor',
  '\u{1F4AA}',
  'a@example.com',
  'UTC',
];
const INSTANTS = [
  '2027-01-08T10:00:00Z',
  '2016-12-31T23:59:60Z',
  '2999-12-31T23:59:59.999999999-23:59',
  '1900-01-01t00:00:00z',
];
const DAYS = ['2027-01-08', '1900-01-01', '2999-12-31'];

/** Values that no schema accepts everywhere. */
export const anyInvalidValue = fc.constantFrom(
  null,
  true,
  -1,
  0.5,
  1e308,
  2 ** 53,
  [],
  {},
  [null],
  'x'.repeat(3000),
  ...AWKWARD_TEXTS,
);

function createStringArbitrary({ format, pattern, minLength = 0, maxLength = 20 }) {
  if (format === 'date') return fc.constantFrom(...DAYS);
  if (format === 'date-time') return fc.constantFrom(...INSTANTS);
  if (pattern) return fc.stringMatching(new RegExp(pattern));
  return fc.oneof(
    fc.string({ minLength, maxLength }),
    fc.constantFrom('x'.repeat(maxLength), ...AWKWARD_TEXTS),
  );
}

/** Returns a fast-check arbitrary of values that mostly satisfy the dereferenced `schema`. */
export function createSchemaArbitrary(schema) {
  const { type, minimum: min, maximum: max } = schema;
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (type === 'boolean') return fc.boolean();
  if (type === 'integer' || schema.multipleOf) return fc.integer({ min, max });
  if (type === 'number') return fc.double({ min, max, noNaN: true });
  if (type === 'string') return createStringArbitrary(schema);
  if (type === 'array') return fc.array(createSchemaArbitrary(schema.items), { maxLength: 2 });
  return fc.record(mapValues(schema.properties, createSchemaArbitrary), {
    requiredKeys: schema.required ?? [],
    noNullPrototype: true,
  });
}
