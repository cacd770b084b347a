import sortBy from 'lodash/sortBy';
import upperFirst from 'lodash/upperFirst';
import { formatHoursAndMinutes } from '../../../shared/utils/durations';
import { MIN_HRV_READING_COUNT, NEUTRAL_SCORE } from './calculateReadiness';
import { getStepName, RATINGS } from './ratings';

const CAUSE_CLAUSES = {
  sleepQuality: { positive: 'you slept well', negative: 'you slept poorly' },
  energy: { positive: 'your energy is good', negative: 'your energy is low' },
  soreness: { positive: 'your muscles feel fresh', negative: 'you feel sore' },
  stress: { positive: 'stress is low', negative: 'stress is high' },
  mood: { positive: "you're in good spirits", negative: 'you feel down' },
  hrv: { positive: 'your HRV is up', negative: 'your HRV is below usual' },
};

export function formatSleep(sleepHours) {
  return formatHoursAndMinutes(sleepHours * 60);
}

function describeCause({ factor, points }, checkIn) {
  if (factor === 'sleepHours') return `you got ${formatSleep(checkIn.sleepHours)} of sleep`;
  return CAUSE_CLAUSES[factor][points > 0 ? 'positive' : 'negative'];
}

/** Returns one sentence with the two largest causes, led by those on the score's side of 50. */
export function describeMainCauses(scoredCheckIn) {
  const { score, contributions } = scoredCheckIn;
  const direction = score < NEUTRAL_SCORE ? -1 : 1;
  const causes = contributions.filter(({ factor, points }) => points !== 0 && factor !== 'clamp');
  // Among equal causes, a measurement says more than a rating that the user just gave.
  const [first, second] = sortBy(causes, [
    ({ points }) => Math.sign(points) !== direction,
    ({ points }) => -Math.abs(points),
    ({ factor }) => factor in RATINGS,
  ]);
  if (!first) return 'Everything feels about normal.';

  const opening = upperFirst(describeCause(first, scoredCheckIn));
  if (!second) return `${opening}.`;
  const conjunction = Math.sign(first.points) === Math.sign(second.points) ? ' and' : ', but';
  return `${opening}${conjunction} ${describeCause(second, scoredCheckIn)}.`;
}

function describeHrv({ deviation, points, readingCount }) {
  if (deviation === null) return `Building baseline, ${readingCount} of ${MIN_HRV_READING_COUNT}`;
  if (points === 0) return 'Near usual';
  return `${Math.round(Math.abs(deviation) * 100)}% ${deviation > 0 ? 'above' : 'below'} usual`;
}

function describeFactor(contribution, checkIn) {
  const { factor } = contribution;
  if (factor === 'hrv') return { label: 'HRV', detail: describeHrv(contribution) };
  if (factor === 'sleepHours')
    return { label: 'Hours', detail: `${formatSleep(checkIn.sleepHours)} asleep` };
  if (factor === 'clamp') return { label: 'Limit', detail: 'Kept in 0 to 100' };
  return {
    label: RATINGS[factor].shortLabel ?? RATINGS[factor].label,
    detail: getStepName(factor, checkIn[factor]),
  };
}

/** Returns `{ label, detail, points }` for each contribution, highest first and the clamp last. */
export function listBreakdownRows(scoredCheckIn) {
  const contributions = sortBy(scoredCheckIn.contributions, [
    ({ factor }) => factor === 'clamp',
    ({ points }) => -points,
  ]);
  return contributions.map((contribution) => ({
    ...describeFactor(contribution, scoredCheckIn),
    points: contribution.points,
  }));
}
