import { format } from 'node:util';

// React only warns about a missing or repeated list key, which can drop or mix up rows.
const KEY_WARNING_PATTERN = /two children with the same key|should have a unique "key" prop/;

const logError = console.error;
const keyWarnings = [];

console.error = (message, ...values) => {
  if (KEY_WARNING_PATTERN.test(message)) keyWarnings.push(format(message, ...values));
  else logError(message, ...values);
};

afterEach(() => {
  const warnings = keyWarnings.splice(0);
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
});
