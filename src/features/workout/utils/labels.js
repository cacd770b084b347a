import { colors, getDayAccent } from '../../../shared/theme';
import { isWarmUp } from './selectors';

const SET_NAMES = { working: 'Set', warm_up: 'Warm-up', drop: 'Drop set', failure: 'Failure set' };

export function getWorkoutAccent({ dayNumber }) {
  return dayNumber ? getDayAccent(dayNumber) : colors.red;
}

/** Returns "Set 2 of 4". Warm-ups are numbered apart from the other sets. */
export function formatSetPosition(set, item) {
  const sets = item.sets.filter((other) => isWarmUp(other) === isWarmUp(set));
  return `${SET_NAMES[set.type]} ${sets.indexOf(set) + 1} of ${sets.length}`;
}
