import sumBy from 'lodash/sumBy';
import { roundTo } from '../../../shared/utils/numbers';
import { getExercise, isCountedSet } from './sets';

// A weight per dumbbell is moved twice a rep: by both hands, or once on each side.
const VOLUME_FACTORS = { total: 1, per_dumbbell: 2, added: 1, assistance: 0, none: 0 };

export function calculateSetVolumeKg({ weightKg, reps }, { loadType }) {
  return weightKg * reps * VOLUME_FACTORS[loadType];
}

/** Returns weight × reps over `sets`, without warm-ups, assistance or body weight. */
export function calculateVolumeKg(sets, exercisesById) {
  const volumeKg = sumBy(sets.filter(isCountedSet), (set) =>
    calculateSetVolumeKg(set, getExercise(exercisesById, set.exerciseId)),
  );
  return roundTo(volumeKg, 2);
}

/** Returns the totals that a session stores, and that the server aggregates. */
export function calculateSessionTotals(sets, exercisesById) {
  return {
    volumeKg: calculateVolumeKg(sets, exercisesById),
    setCount: sets.filter(isCountedSet).length,
  };
}
