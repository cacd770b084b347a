// These equal the constants of the app's estimateDurationMinutes; a test compares the results.
export const SETUP_DURATION_SEC = 150;
const REPS_SET_DURATION_SEC = 45;
const ROUNDING_MINUTES = 5;

function estimateSetDurationSec(repsTarget) {
  if (repsTarget.endsWith(' min')) return Number.parseInt(repsTarget, 10) * 60;
  if (repsTarget.endsWith('s')) return Number.parseInt(repsTarget, 10);
  return REPS_SET_DURATION_SEC;
}

/** Returns the time that designed `items` take. Their targets look like 8-12, 45s or 20 min. */
export function estimateDurationSec(items) {
  let durationSec = 0;
  for (const { sets, repsTarget, restSec } of items) {
    const workSec = sets * estimateSetDurationSec(repsTarget);
    durationSec += SETUP_DURATION_SEC + workSec + (sets - 1) * restSec;
  }
  return durationSec;
}

/** Returns the rounded figure that the app shows for `items`. */
export function estimateDurationMinutes(items) {
  return Math.round(estimateDurationSec(items) / 60 / ROUNDING_MINUTES) * ROUNDING_MINUTES;
}
