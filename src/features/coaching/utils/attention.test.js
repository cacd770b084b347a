import { buildClient } from '../../../../test/coachingFactories';
import { getWeekAdherence, listAttentionReasons } from './attention';

const FRIDAY = '2027-01-08';
const PROGRAM = { daysPerWeek: 3, startDate: '2026-12-01', remainingDayCount: 10 };

const buildLowScores = (dates) => dates.map((date) => ({ date, band: { name: 'low' } }));
const listLabels = (fields) =>
  listAttentionReasons(buildClient(fields), FRIDAY).map(({ label }) => label);

test('lists every reason, most urgent first', () => {
  const labels = listLabels({
    unreadCount: 1,
    unreadCheckInId: 'check-in-1',
    recentScores: buildLowScores(['2027-01-02', '2027-01-05', '2027-01-08']),
    program: PROGRAM,
    recentSessionDates: ['2027-01-04'],
  });

  expect(labels).toEqual([
    '1 unread message',
    'New check-in',
    '3 low-readiness days',
    '2 missed sessions',
  ]);
});

test('ignores a low day from a week ago', () => {
  expect(
    listLabels({ recentScores: buildLowScores(['2027-01-01', '2027-01-07', '2027-01-08']) }),
  ).toEqual([]);
});

test("does not count today's session as missed before it is done", () => {
  expect(
    listLabels({
      program: PROGRAM,
      recentSessionDates: ['2027-01-01', '2027-01-04', '2027-01-06'],
    }),
  ).toEqual([]);
});

test("counts no missed sessions in a program's first week", () => {
  expect(listLabels({ program: { ...PROGRAM, startDate: '2027-01-02' } })).toEqual([]);
});

test('counts no missed sessions after a program is finished', () => {
  expect(listLabels({ program: { ...PROGRAM, remainingDayCount: 0 } })).toEqual([]);
});

test('counts adherence from Monday', () => {
  const client = buildClient({
    program: PROGRAM,
    recentSessionDates: ['2027-01-03', '2027-01-04'],
  });

  expect(getWeekAdherence(client, FRIDAY)).toEqual({ doneCount: 1, plannedCount: 3 });
});
