import { BACK_SQUAT, PLANK, PULL_UP } from '../../../../test/trainingFactories';
import { UNITS_BY_SYSTEM } from '../../../shared/utils/units';
import { maskClockText } from './clockText';
import { getLoading } from './loading';
import { applySetDraft, listSetFields } from './setFields';

function applyDraft(draft, { exercise = BACK_SQUAT, unit = 'kg' } = {}) {
  const fields = listSetFields(exercise, UNITS_BY_SYSTEM.metric, getLoading(exercise, unit));
  return applySetDraft(fields, { weightKg: 100, reps: 5 }, draft);
}

test('reads a decimal comma', () => {
  expect(applyDraft({ weight_kg: ' 82,5 ' }).values.weightKg).toBe(82.5);
});

test.each([
  [{ weight_kg: '501' }, { weightKg: 'Enter 0 to 500 kg' }],
  [{ weight_kg: '' }, { weightKg: 'Enter a number' }],
  [{ reps: '101' }, { reps: 'Enter 0 to 100' }],
  [{ reps: '5.5' }, { reps: 'Enter a whole number' }],
])('reports %j at its field', (draft, expectedMessages) => {
  expect(applyDraft(draft).errorMessages).toEqual(expectedMessages);
});

test('reads an empty added weight as none', () => {
  expect(applyDraft({ weight_kg: '' }, { exercise: PULL_UP }).values.weightKg).toBe(0);
});

test('ignores a weight that was typed in the other unit', () => {
  expect(applyDraft({ weight_kg: '60' }, { unit: 'lb' }).values.weightKg).toBe(100);
});

test('keeps the stored weight when its text in pounds is unchanged', () => {
  expect(applyDraft({ weight_lb: '220.5' }, { unit: 'lb' }).values.weightKg).toBe(100);
});

test.each([
  ['', 0],
  ['45', 45],
  ['90', 90],
  ['130', 90],
  ['1:30', 90],
  ['1.30', 90],
  ['10500', 3900],
])('reads the typed time %j as %i seconds', (text, expectedSec) => {
  const { values } = applyDraft({ duration: maskClockText(text) }, { exercise: PLANK });

  expect(values.durationSec ?? 0).toBe(expectedSec);
});
