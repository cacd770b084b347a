import clamp from 'lodash/clamp';
import maxBy from 'lodash/maxBy';
import { isCountedInReps } from '../../../shared/utils/exerciseRules';
import { fromMetric, toMetric } from '../../../shared/utils/units';
import { canEstimateOneRepMax, getEpleyFactor } from './estimateOneRepMax';
import { roundToLoadable, scaleWeight } from './loading';

const INITIAL_AMOUNTS = {
  weight_reps: { reps: 8 },
  bodyweight_reps: { reps: 8 },
  duration: { durationSec: 30 },
  distance: { distanceM: 0 },
};
const MAX_RPE = 10;
const ASSUMED_RPE = 8;
const LOW_EFFORT_RPE_MARGIN = 1.5;
const HIGH_EFFORT_RPE_MARGIN = 1;
const REP_RANGE_TOLERANCE = 2;
const SMALLEST_WEIGHT_FRACTION = 0.25;

const REASONS = {
  noHistory: 'First time: start easy and adjust',
  unchanged: 'Same as last time',
  rangeCompleted: 'A step up: you hit every rep last time',
  lowEffort: 'A step up: last time felt easy',
  highEffort: 'Same again: last time was hard',
  extraRep: 'Go for one more rep than last time',
  otherRange: "Adjusted to today's rep range",
  targetAmount: "Today's target",
  reducedLoad: 'Lighter today',
};

/** A weight that was lifted in this unit is loadable as it is. One from the other unit is not. */
function toLoadableWeight(weightKg, loading) {
  const weight = fromMetric(weightKg, loading.unit);
  return weight % SMALLEST_WEIGHT_FRACTION === 0 ? weight : roundToLoadable(weight, loading);
}

/** Returns the next harder weight, or null for an exercise that progresses by reps alone. */
function getHarderWeight(weight, { loadType }, loading) {
  if (weight === 0) return null;
  return loadType === 'assistance'
    ? roundToLoadable(weight - loading.step, loading, Math.ceil)
    : roundToLoadable(weight + loading.step, loading, Math.floor);
}

/** Returns the weight ratio that makes `reps` at `rpeTarget` as hard as `set` was. */
function getEquivalentWeightFactor(set, reps, rpeTarget) {
  const targetRpe = rpeTarget ?? ASSUMED_RPE;
  const getFactor = (repCount, rpe) => getEpleyFactor(repCount + MAX_RPE - rpe);
  return getFactor(set.reps, set.rpe ?? targetRpe) / getFactor(reps, targetRpe);
}

function classifyEffort(lastSets, rpeTarget) {
  const highestRpe = maxBy(lastSets, 'rpe')?.rpe;
  if (!highestRpe || !rpeTarget) return 'normal';
  if (highestRpe >= rpeTarget + HIGH_EFFORT_RPE_MARGIN) return 'high';
  return highestRpe <= rpeTarget - LOW_EFFORT_RPE_MARGIN ? 'low' : 'normal';
}

/** Double progression: reps rise through the target range, then the weight rises one step. */
function progressReps({ exercise, target, rpeTarget, lastSets, loading }, { weight, reps }) {
  const { min, max } = target;
  const topSet = maxBy(lastSets, 'reps');
  const isOtherRange = topSet.reps < min || topSet.reps > max + REP_RANGE_TOLERANCE;
  if (isOtherRange && weight > 0 && canEstimateOneRepMax(exercise)) {
    const factor = getEquivalentWeightFactor(topSet, min, rpeTarget);
    return { weight: scaleWeight(weight, factor, loading), reps: min, reason: REASONS.otherRange };
  }

  const effort = classifyEffort(lastSets, rpeTarget);
  if (effort === 'high') return { weight, reps, reason: REASONS.highEffort };

  const harderWeight = getHarderWeight(weight, exercise, loading);
  const requiredReps = effort === 'low' ? min : max;
  if (harderWeight !== null && lastSets.every((set) => set.reps >= requiredReps)) {
    const reason = effort === 'low' ? REASONS.lowEffort : REASONS.rangeCompleted;
    return { weight: harderWeight, previousWeight: weight, reps: min, reason };
  }
  return reps < max
    ? { weight, reps: reps + 1, reason: REASONS.extraRep }
    : { weight, reps, reason: REASONS.unchanged };
}

function suggestAtFullLoad(options) {
  const { exercise, target, lastSets, setIndex, loading } = options;
  const lastSet = lastSets[setIndex] ?? lastSets.at(-1);
  if (!lastSet) {
    const amounts = target
      ? { [target.field]: target.min }
      : INITIAL_AMOUNTS[exercise.trackingType];
    return { weight: loading.initialWeight, ...amounts, reason: REASONS.noHistory };
  }

  const lastValues = { ...lastSet, weight: toLoadableWeight(lastSet.weightKg, loading) };
  if (!target) return { ...lastValues, reason: REASONS.unchanged };
  if (target.field === 'reps') return progressReps(options, lastValues);

  const amount = clamp(lastSet[target.field] ?? 0, target.min, target.max);
  return { weight: lastValues.weight, [target.field]: amount, reason: REASONS.targetAmount };
}

/** Where scaling leaves the weight as it is, a step up is withdrawn, or else one rep is removed. */
function reduceLoad(suggestion, { exercise, loading, loadFactor }) {
  const { weight, previousWeight, reps } = suggestion;
  const isAssisted = exercise.loadType === 'assistance';
  const scaledWeight = isAssisted ? weight : scaleWeight(weight, loadFactor, loading);
  const reducedSuggestion = { ...suggestion, reason: REASONS.reducedLoad };

  if (scaledWeight < weight) return { ...reducedSuggestion, weight: scaledWeight };
  if (previousWeight) return { ...reducedSuggestion, weight: previousWeight };
  return { ...reducedSuggestion, reps: reps > 1 ? reps - 1 : reps };
}

/**
 * Suggests the working set at `setIndex`, with a loadable weight and a `reason` for the user.
 *
 * @param options.target The result of `parseRepsTarget`, or null.
 * @param options.lastSets The exercise's working sets from last time.
 * @param {import('./loading').Loading} options.loading
 * @param options.loadFactor Below 1 on a reduced-load day.
 */
export function suggestSet(options) {
  const { exercise, loading } = options;
  const suggestion = suggestAtFullLoad(options);
  const {
    weight,
    reps = 0,
    durationSec = null,
    distanceM = null,
    reason,
  } = options.loadFactor < 1 ? reduceLoad(suggestion, options) : suggestion;

  // An import or an edited exercise leaves values in history that the set card has no field for.
  return {
    weightKg: exercise.loadType === 'none' ? 0 : toMetric(weight, loading.unit),
    reps: isCountedInReps(exercise) ? reps : 0,
    durationSec: isCountedInReps(exercise) ? null : durationSec,
    distanceM: exercise.trackingType === 'distance' ? distanceM : null,
    reason,
  };
}
