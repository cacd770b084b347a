import sumBy from 'lodash/sumBy';
import { DEFAULT_REST_SEC } from '../../../shared/utils/exerciseRules';
import { parseRepsTarget } from '../../sessions';
import { isLinkedToNext } from './programItems';

const REPS_SET_DURATION_SEC = 45;
const SETUP_DURATION_SEC = 150;
const PACE_SEC_PER_M = 0.36;
const ROUNDING_MINUTES = 5;

function estimateSetDurationSec(repsTarget) {
  const target = parseRepsTarget(repsTarget);
  if (target?.field === 'durationSec') return target.max;
  if (target?.field === 'distanceM') return target.max * PACE_SEC_PER_M;
  return REPS_SET_DURATION_SEC;
}

/** Returns the time that the program `items` take, rounded to five minutes. */
export function estimateDurationMinutes(items) {
  const durationSec = sumBy([...items.entries()], ([index, { sets, repsTarget, restSec }]) => {
    // A superset rests only after its last exercise.
    const restCount = isLinkedToNext(items, index) ? 0 : sets - 1;
    const totalRestSec = restCount * (restSec ?? DEFAULT_REST_SEC);
    return SETUP_DURATION_SEC + sets * estimateSetDurationSec(repsTarget) + totalRestSec;
  });
  return Math.round(durationSec / 60 / ROUNDING_MINUTES) * ROUNDING_MINUTES;
}
