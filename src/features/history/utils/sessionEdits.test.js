import { buildSession } from '../../../../test/trainingFactories';
import { getDurationMinutes, rescheduleSession } from './sessionEdits';

test('a session keeps its local time of day when moved across a daylight-saving change', () => {
  const session = buildSession({ date: '2026-04-01' });

  expect(rescheduleSession(session, { date: '2026-04-10', durationMinutes: 60 })).toEqual({
    date: '2026-04-10',
    startedAt: '2026-04-10T01:00:00.000Z',
    endedAt: '2026-04-10T02:00:00.000Z',
  });
});

test('a new length moves only the end', () => {
  expect(
    rescheduleSession(buildSession(), { date: '2026-01-05', durationMinutes: 45 }),
  ).toMatchObject({
    startedAt: '2026-01-05T00:00:00.000Z',
    endedAt: '2026-01-05T00:45:00.000Z',
  });
});

test('an imported session without an end gets none from the length that the form starts with', () => {
  const session = buildSession({ endedAt: null });
  const durationMinutes = getDurationMinutes(session);

  expect(rescheduleSession(session, { date: '2026-01-05', durationMinutes }).endedAt).toBeNull();
});

test('a typed length gives a session its missing end', () => {
  const session = buildSession({ endedAt: null });

  const { endedAt } = rescheduleSession(session, { date: '2026-01-05', durationMinutes: 45 });

  expect(endedAt).toBe('2026-01-05T00:45:00.000Z');
});
