import { range } from 'lodash-es';
import { MAX_REPS } from './limits.js';

/** Returns `set` as sets of at most MAX_REPS. The first keeps the time, distance and notes. */
export function splitSet(set) {
  if (set.reps <= MAX_REPS) return [set];
  return range(0, set.reps, MAX_REPS).map((previousReps) => ({
    ...set,
    reps: Math.min(MAX_REPS, set.reps - previousReps),
    ...(previousReps > 0 && { durationSec: null, distanceM: null, notes: '' }),
  }));
}
