import { LIMITS } from '../../../shared/utils/limits';
import { isWarmUp } from './selectors';

/**
 * What a workout starts from.
 *
 * @typedef {object} Plan
 * @property {string} title
 * @property {string} [programId]
 * @property {string} [programDayId]
 * @property {number} [dayNumber] Selects the accent colour.
 * @property {number} [loadFactor] Below 1 for a reduced-load session.
 * @property {object[]} items Program items, with `setTypes` in place of a set count.
 */

const REDUCED_LOAD_FACTOR = 0.95;
const DELOAD_FACTOR = 0.9;
const MOBILITY_EXERCISE_IDS = [
  'cat-cow',
  'worlds-greatest-stretch',
  'hip-flexor-stretch',
  'childs-pose',
];

export const EMPTY_PLAN = { title: 'Workout', items: [] };

export const MOBILITY_PLAN = {
  title: 'Mobility',
  items: MOBILITY_EXERCISE_IDS.map((exerciseId) =>
    toPlanItem({ exerciseId, sets: 2, restSec: 15 }),
  ),
};

export function toPlanItem({ sets: setCount, ...item }) {
  return { ...item, setTypes: Array(setCount).fill('working') };
}

/** @returns {Plan} */
export function buildDayPlan(program, day) {
  return {
    title: day.title || `Day ${day.day}`,
    programId: program.id,
    programDayId: day.id,
    dayNumber: day.day,
    loadFactor: day.isDeload ? DELOAD_FACTOR : 1,
    items: day.items.map(toPlanItem),
  };
}

function getRepsTarget(sets) {
  const repCounts = sets
    .filter(({ type, reps }) => type === 'working' && reps > 0)
    .map(({ reps }) => reps);
  if (repCounts.length === 0) return null;
  return [...new Set([Math.min(...repCounts), Math.max(...repCounts)])].join('-');
}

/** Returns the Plan that repeats `session`, from the `groups` of `groupSetsByExercise`. */
export function buildRepeatPlan(session, groups) {
  return {
    title: session.title,
    items: groups.map(({ exerciseId, sets }) => ({
      exerciseId,
      setTypes: sets.map(({ type }) => type),
      repsTarget: getRepsTarget(sets),
      supersetGroup: sets[0].supersetGroup,
    })),
  };
}

export function countPlannedSets({ setTypes }) {
  return setTypes.filter((type) => !isWarmUp({ type })).length;
}

function reduceItem(item) {
  const { setTypes, rpeTarget } = item;
  const lastIndex = setTypes.lastIndexOf('working');
  const canRemoveSet = lastIndex > setTypes.indexOf('working');
  return {
    ...item,
    setTypes: canRemoveSet ? setTypes.filter((_type, index) => index !== lastIndex) : setTypes,
    rpeTarget: rpeTarget ? Math.max(LIMITS.rpe.min, rpeTarget - 1) : null,
  };
}

/** Returns `plan` with one working set fewer for each exercise, RPE one lower and less weight. */
export function reducePlan(plan) {
  return {
    ...plan,
    loadFactor: (plan.loadFactor ?? 1) * REDUCED_LOAD_FACTOR,
    items: plan.items.map(reduceItem),
  };
}
