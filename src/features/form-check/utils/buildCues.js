import { formatCount } from '../../../shared/utils/numbers';

const NOTABLE_SLOWDOWN_PCT = 20;

function buildRangeCue({ repCount, shortRepNumbers, unmeasuredRepCount }, guide) {
  if (unmeasuredRepCount === repCount) return null;

  const message = `100% is ${guide.standard}.`;
  if (shortRepNumbers.length === 0) {
    const subject = unmeasuredRepCount > 0 ? 'measured rep' : 'rep';
    return { type: 'fullRange', title: `Good ${guide.rangeName} on every ${subject}`, message };
  }
  const title =
    shortRepNumbers.length === 1
      ? `Rep ${shortRepNumbers[0]} was short`
      : `${shortRepNumbers.length} of ${repCount} reps were short`;
  return { type: 'shortRange', title, message };
}

function buildAngleCue({ unmeasuredRepCount }, guide) {
  if (unmeasuredRepCount === 0) return null;
  return {
    type: 'unmeasured',
    title: `No ${guide.rangeName} reading for ${formatCount(unmeasuredRepCount, 'rep')}`,
    message:
      "It can't be measured from this camera angle. Film more from the side, with nothing in the way.",
  };
}

function buildSpeedCue({ slowdownPct }) {
  if (slowdownPct === null) return null;
  if (slowdownPct < NOTABLE_SLOWDOWN_PCT) {
    return {
      type: 'steadySpeed',
      title: 'You held your speed',
      message: 'Your last rep kept pace with your first ones.',
    };
  }
  return {
    type: 'slowdown',
    title: 'You slowed down',
    message: `Your last rep went up ${slowdownPct}% slower than your first ones.`,
  };
}

/** Returns `{ type, title, message }` for each finding that the measurements in `summary` support. */
export function buildCues(summary, guide) {
  return [
    buildRangeCue(summary, guide),
    buildAngleCue(summary, guide),
    buildSpeedCue(summary),
  ].filter(Boolean);
}
