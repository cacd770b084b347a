import max from 'lodash/max';
import mean from 'lodash/mean';

const MIN_FULL_ROM_PCT = 90;
const MIN_SLOWDOWN_REP_COUNT = 3;
const BASELINE_REP_COUNT = 2;

/** A rep whose range could not be measured is not short. */
export function isShortRep({ romPct }) {
  return romPct !== null && romPct < MIN_FULL_ROM_PCT;
}

function averageField(reps, field) {
  const values = reps.map((rep) => rep[field]).filter((value) => value !== null);
  return values.length > 0 ? mean(values) : null;
}

/** Returns the speed in `signal` that the last rep has lost against the faster of the first two. */
function calculateSlowdownPct(reps, signal) {
  const speeds = reps.map(({ liftingSpeeds }) => liftingSpeeds[signal]);
  const baselineSpeed = max(speeds.slice(0, BASELINE_REP_COUNT));
  if (reps.length < MIN_SLOWDOWN_REP_COUNT || !baselineSpeed || !speeds.at(-1)) return null;
  return Math.max(0, Math.round(100 * (1 - speeds.at(-1) / baselineSpeed)));
}

/** Returns the figures of a set. A figure is null when no rep supports it. */
export function summarizeSet(reps) {
  const meanRomPct = averageField(reps, 'romPct');
  return {
    repCount: reps.length,
    romPct: meanRomPct === null ? null : Math.round(meanRomPct),
    shortRepNumbers: reps.flatMap((rep, index) => (isShortRep(rep) ? [index + 1] : [])),
    unmeasuredRepCount: reps.filter(({ romPct }) => romPct === null).length,
    loweringSec: averageField(reps, 'loweringSec'),
    liftingSec: averageField(reps, 'liftingSec'),
    slowdownPct: calculateSlowdownPct(reps, 'motion') ?? calculateSlowdownPct(reps, 'pose'),
  };
}
