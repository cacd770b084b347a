import { LIMITS } from '../../../shared/utils/limits';
import { roundTo } from '../../../shared/utils/numbers';
import { convertLimit } from '../../../shared/utils/units';

/**
 * The weights that an exercise's equipment can provide. All are in `unit`.
 *
 * @typedef {object} Loading
 * @property {'kg' | 'lb'} unit
 * @property {number} step
 * @property {number} initialWeight Suggested for an exercise without history.
 * @property {number} barWeight Zero unless the exercise loads both ends of a bar.
 * @property {number[] | null} plates The available plate sizes, for such an exercise.
 */

const DEFAULT_PLATES = { kg: [25, 20, 15, 10, 5, 2.5, 1.25], lb: [45, 35, 25, 10, 5, 2.5] };
const BAR_WEIGHTS = { kg: 20, lb: 45 };
const EZ_BAR_WEIGHTS = { kg: 10, lb: 25 };
const ONE_ENDED_BAR_PATTERN = /landmine|(^|-)t-bar/;
const EZ_BAR_PATTERN = /(^|-)ez-/;

const STEPS_BY_EQUIPMENT = { dumbbell: { kg: 2, lb: 5 }, kettlebell: { kg: 4, lb: 5 } };
const DEFAULT_STEPS = { kg: 2.5, lb: 5 };
const INITIAL_STEP_COUNT = 4;
const UNLOADED_TYPES = ['added', 'none'];

function isBarbellLift({ id, equipment, loadType }) {
  return equipment.includes('barbell') && loadType === 'total' && !ONE_ENDED_BAR_PATTERN.test(id);
}

/**
 * @param options.setting The exercise's setting, which can override the bar and the step.
 * @param options.plates The user's plate sizes in `unit`.
 * @returns {Loading}
 */
export function getLoading(exercise, unit, { setting, plates = DEFAULT_PLATES[unit] } = {}) {
  if (isBarbellLift(exercise)) {
    const barWeights = EZ_BAR_PATTERN.test(exercise.id) ? EZ_BAR_WEIGHTS : BAR_WEIGHTS;
    const barWeight = setting?.barWeight ?? barWeights[unit];
    return { unit, step: 2 * Math.min(...plates), initialWeight: barWeight, barWeight, plates };
  }

  const steps = exercise.equipment.map((name) => STEPS_BY_EQUIPMENT[name]).find(Boolean);
  const step = setting?.weightStep ?? (steps ?? DEFAULT_STEPS)[unit];
  const initialWeight = UNLOADED_TYPES.includes(exercise.loadType) ? 0 : INITIAL_STEP_COUNT * step;
  return { unit, step, initialWeight, barWeight: 0, plates: null };
}

/** Returns the loadable weight that `round` selects for `weight`, within the weight limit. */
export function roundToLoadable(weight, { unit, step, barWeight }, round = Math.round) {
  const baseWeight = weight >= barWeight ? barWeight : 0;
  const countSteps = (total) => roundTo((total - baseWeight) / step, 3);
  const maxStepCount = Math.floor(countSteps(convertLimit(LIMITS.weightKg, unit).max));
  const stepCount = Math.min(Math.max(0, round(countSteps(weight))), maxStepCount);
  return roundTo(baseWeight + stepCount * step, 2);
}

/** Returns a loadable `factor` of `weight`, not below the empty bar or the lightest weight. */
export function scaleWeight(weight, factor, loading) {
  const minWeight = Math.min(weight, loading.barWeight || loading.step);
  const scaledWeight = roundToLoadable(weight * factor, loading);
  return Math.max(minWeight, factor < 1 ? Math.min(weight, scaledWeight) : scaledWeight);
}
