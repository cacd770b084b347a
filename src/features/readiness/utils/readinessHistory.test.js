import times from 'lodash/times';
import { addDays } from '../../../shared/utils/days';
import { calculateUsualRange, comparePerformance, hasLowStreak } from './readinessHistory';

const TODAY = '2027-01-08';

/** `scores[0]` is today's. */
const buildHistory = (scores) =>
  scores.map((score, daysAgo) => ({ date: addDays(TODAY, -daysAgo), score }));

function buildSessions(checkIns) {
  return checkIns.map(({ date, score }) => ({
    date,
    title: 'Lower',
    status: 'completed',
    volumeKg: score > 50 ? 1100 : 900,
  }));
}

test('there is no usual range before 14 check-ins', () => {
  expect(calculateUsualRange(buildHistory(times(13, () => 50)))).toBeNull();
});

test('the usual range holds the middle half of the scores', () => {
  expect(calculateUsualRange(buildHistory(times(14, (index) => 20 + 5 * index)))).toEqual({
    min: 35,
    max: 70,
  });
});

test.each([
  [[35, 30, 20], true],
  [[35, 40, 20, 20], false],
  [[35, 30], false],
])('the latest scores %j are a low streak: %p', (scores, expected) => {
  expect(hasLowStreak(buildHistory(scores), TODAY)).toBe(expected);
});

test('compares volume on higher and lower days', () => {
  const checkIns = buildHistory(times(16, (index) => (index % 2 ? 70 : 40)));

  expect(comparePerformance(checkIns, buildSessions(checkIns))).toEqual({
    higher: { sessionCount: 8, volumeChangePct: expect.closeTo(10) },
    lower: { sessionCount: 8, volumeChangePct: expect.closeTo(-10) },
  });
});

test('makes no comparison with seven sessions on one side', () => {
  const checkIns = buildHistory(times(15, (index) => (index % 2 ? 70 : 40)));

  expect(comparePerformance(checkIns, buildSessions(checkIns))).toBeNull();
});
