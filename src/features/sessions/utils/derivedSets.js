import uniqBy from 'lodash/uniqBy';
import { fromMetric, toMetric } from '../../../shared/utils/units';
import { canEstimateOneRepMax } from './estimateOneRepMax';
import { scaleWeight } from './loading';

const EMPTY_BAR_STEP = { factor: 0, reps: 10 };
const RAMP_STEPS = [
  { factor: 0.5, reps: 8 },
  { factor: 0.7, reps: 5 },
  { factor: 0.85, reps: 2 },
];
const DROP_SET_FACTOR = 0.8;

function scaleWeightKg(weightKg, factor, loading) {
  return toMetric(scaleWeight(fromMetric(weightKg, loading.unit), factor, loading), loading.unit);
}

function halveAmounts(set) {
  const halveAmount = (amount) => amount && Math.ceil(amount / 2);
  const { reps, durationSec, distanceM } = set;
  return {
    ...set,
    reps: halveAmount(reps),
    durationSec: halveAmount(durationSec),
    distanceM: halveAmount(distanceM),
  };
}

/** Returns the warm-up sets for `workingSet`: rising weights, or else one set of half the work. */
export function suggestWarmUpSets(workingSet, exercise, loading) {
  const steps = loading.barWeight > 0 ? [EMPTY_BAR_STEP, ...RAMP_STEPS] : RAMP_STEPS.slice(0, -1);
  const rampSets = steps
    .map(({ factor, reps }) => ({
      ...workingSet,
      weightKg: scaleWeightKg(workingSet.weightKg, factor, loading),
      reps,
    }))
    .filter(({ weightKg }) => weightKg < workingSet.weightKg);
  const canRamp = canEstimateOneRepMax(exercise) && rampSets.length > 0;
  return canRamp ? uniqBy(rampSets, 'weightKg') : [halveAmounts(workingSet)];
}

/** Returns the weight in kg of a drop set that follows a set of `weightKg`. */
export function suggestDropWeightKg(weightKg, { loadType }, loading) {
  const factor = loadType === 'assistance' ? 1 / DROP_SET_FACTOR : DROP_SET_FACTOR;
  return scaleWeightKg(weightKg, factor, loading);
}
