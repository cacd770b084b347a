import { randomUUID } from 'node:crypto';
import { buildProgram, buildProgramDay } from '../../../../test/programFactories';
import { finalizeDraft, findDraftError } from './programDraft';

test('an empty week repeats the nearest earlier week', () => {
  const draft = buildProgram({ weeks: 4, days: [buildProgramDay(1, 1), buildProgramDay(3, 1)] });

  const { days } = finalizeDraft(draft, randomUUID);

  expect(days.map(({ title }) => title)).toEqual(['w1d1', 'w1d1', 'w3d1', 'w3d1']);
});

test('every repeated day gets its own id', () => {
  const { days } = finalizeDraft(buildProgram({ weeks: 16 }), randomUUID);

  expect(new Set(days.map(({ id }) => id)).size).toBe(32);
});

test('shortening a program drops the later days and their skips', () => {
  const draft = buildProgram({ weeks: 1, skippedDayIds: ['w1d1', 'w2d1'] });

  const program = finalizeDraft(draft, randomUUID);

  expect(program).toMatchObject({
    days: [{ id: 'w1d1' }, { id: 'w1d2' }],
    skippedDayIds: ['w1d1'],
  });
});

test('daysPerWeek is that of the fullest week', () => {
  const draft = buildProgram({ days: [...buildProgram().days, buildProgramDay(2, 3)] });

  expect(finalizeDraft(draft, randomUUID).daysPerWeek).toBe(3);
});

test('a blank name is an error', () => {
  expect(findDraftError(buildProgram({ title: '  ' })).field).toBe('title');
});

test('a day without exercises is an error that names its week', () => {
  const days = [buildProgramDay(1, 1), buildProgramDay(2, 1, { items: [] })];

  expect(findDraftError(buildProgram({ days })).week).toBe(2);
});

test('an empty first week is an error', () => {
  expect(findDraftError(buildProgram({ days: [] })).message).toBe('Add a day to week 1');
});
