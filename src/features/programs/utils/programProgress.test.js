import { buildDaySession, buildProgram } from '../../../../test/programFactories';
import { calculateProgramProgress, getTrainingState } from './programProgress';

const TODAY = '2027-01-08';

describe('calculateProgramProgress', () => {
  test('a missed day stays next after a later day is done', () => {
    const { nextDay } = calculateProgramProgress(buildProgram(), [buildDaySession('w1d2')]);

    expect(nextDay.id).toBe('w1d1');
  });

  test('gives each day its status', () => {
    const program = buildProgram({ skippedDayIds: ['w1d2'] });

    const { statusByDayId } = calculateProgramProgress(program, [buildDaySession('w1d1')]);

    expect(statusByDayId).toEqual({
      w1d1: 'done',
      w1d2: 'skipped',
      w2d1: 'next',
      w2d2: 'upcoming',
    });
  });

  test('a session in progress does not complete its day', () => {
    const session = buildDaySession('w1d1', TODAY, { status: 'in_progress' });

    expect(calculateProgramProgress(buildProgram(), [session]).doneCount).toBe(0);
  });

  test('counts a repeated day once, and no unplanned session', () => {
    const sessions = [
      buildDaySession('w1d1'),
      buildDaySession('w1d1', TODAY),
      buildDaySession(null),
    ];

    expect(calculateProgramProgress(buildProgram(), sessions).doneCount).toBe(1);
  });

  test('orders days that are stored out of order', () => {
    const program = buildProgram({ days: buildProgram().days.reverse() });

    expect(calculateProgramProgress(program, []).nextDay.id).toBe('w1d1');
  });
});

describe('getTrainingState', () => {
  test.each([
    ['ready', ['w1d1'], '2027-01-07'],
    ['trained_today', ['w1d1'], TODAY],
    ['week_complete', ['w1d1', 'w1d2'], '2027-01-07'],
    ['ready', ['w1d1', 'w1d2', 'w2d1'], '2027-01-07'],
    ['program_complete', ['w1d1', 'w1d2', 'w2d1', 'w2d2'], TODAY],
  ])('is %s with %j done on %s', (expectedState, dayIds, date) => {
    const sessions = dayIds.map((dayId) => buildDaySession(dayId, date));
    const progress = calculateProgramProgress(buildProgram(), sessions);

    expect(getTrainingState(progress, sessions, TODAY)).toBe(expectedState);
  });

  test('is ready again in the calendar week after a completed week', () => {
    const sessions = ['w1d1', 'w1d2'].map((dayId) => buildDaySession(dayId, '2027-01-02'));
    const progress = calculateProgramProgress(buildProgram(), sessions);

    expect(getTrainingState(progress, [], TODAY)).toBe('ready');
  });

  test('treats a program without days as no program', () => {
    const progress = calculateProgramProgress(buildProgram({ days: [] }), []);

    expect(getTrainingState(progress, [], TODAY)).toBe('no_program');
  });
});
