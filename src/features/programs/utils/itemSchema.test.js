import { buildProgramItem } from '../../../../test/programFactories';
import { UNITS_BY_SYSTEM } from '../../../shared/utils/units';
import { createItemSchema, toItemFormValues } from './itemSchema';

function parseForm(trackingType, values, item = buildProgramItem()) {
  const schema = createItemSchema(item, { trackingType }, UNITS_BY_SYSTEM.imperial);
  return schema.safeParse({ ...toItemFormValues(item, UNITS_BY_SYSTEM.imperial), ...values });
}

test.each([
  ['weight_reps', ' 8 to 12 ', '8-12'],
  ['weight_reps', '12–8', '8-12'],
  ['duration', '2 min', '120s'],
  ['distance', '1,5 km', '1500m'],
  ['distance', '3 miles', '4828m'],
  ['distance', '30 min', '1800s'],
])('a %s target typed as "%s" is stored as %s', (trackingType, repsTarget, expectedTarget) => {
  expect(parseForm(trackingType, { repsTarget }).data.repsTarget).toBe(expectedTarget);
});

test.each(['2000m', 'AMRAP'])('an untouched target of %s is unchanged', (repsTarget) => {
  const { data } = parseForm('distance', {}, buildProgramItem({ repsTarget }));

  expect(data.repsTarget).toBe(repsTarget);
});

test.each([
  [{ repsTarget: '45s' }, 'Enter a target like 5 or 12–15'],
  [{ repsTarget: '101' }, 'Enter a target like 5 or 12–15'],
  [{ sets: '21' }, 'Enter 1 to 20'],
  [{ rpeTarget: '7.3' }, 'Use half steps, like 7.5'],
  [{ restSec: '901' }, 'Enter 0 to 900'],
])('%j is refused with "%s"', (values, expectedMessage) => {
  expect(parseForm('weight_reps', values).error.issues[0].message).toBe(expectedMessage);
});
