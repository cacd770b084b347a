import { omit, range } from 'lodash-es';
import { isLift } from './prescribeLift.js';

const MIN_BLOCK_WEEK_COUNT = 4;
const RPE_INCREASE_PER_BLOCK = 1;
const MAX_REPS_REDUCTION = 2;
const DELOAD_RPE = 6;
const DELOAD_SET_FRACTION = 0.5;

/** Divides `weekCount` into even blocks of at least four weeks, and returns the last of each. */
export function listDeloadWeeks(weekCount) {
  const blockCount = Math.floor(weekCount / MIN_BLOCK_WEEK_COUNT);
  return range(1, blockCount + 1).map((number) => Math.round((number * weekCount) / blockCount));
}

function reduceReps(repsTarget, repCount) {
  const bounds = repsTarget.split('-').map((bound) => Number(bound) - repCount);
  return bounds.join('-');
}

function getWeekAdjustments(week, { weeks, experience }) {
  const deloadWeeks = listDeloadWeeks(weeks);
  const blockIndex = deloadWeeks.findIndex((deloadWeek) => week <= deloadWeek);
  const firstWeek = (deloadWeeks[blockIndex - 1] ?? 0) + 1;
  const hardestWeek = deloadWeeks[blockIndex] - 1;
  const blockProgress = (week - firstWeek) / (hardestWeek - firstWeek);
  return {
    isDeload: deloadWeeks.includes(week),
    // RPE has half steps.
    rpeIncrease: Math.round(blockProgress * RPE_INCREASE_PER_BLOCK * 2) / 2,
    // A beginner still gains by adding weight at the same reps.
    repsReduction: experience === 'beginner' ? 0 : Math.min(blockIndex, MAX_REPS_REDUCTION),
  };
}

function adjustLift(lift, { isDeload, rpeIncrease, repsReduction }) {
  const { role, sets, repsTarget, rpeTarget } = lift;
  return {
    ...lift,
    sets: isDeload ? Math.ceil(sets * DELOAD_SET_FRACTION) : sets,
    repsTarget: role === 'main' ? reduceReps(repsTarget, repsReduction) : repsTarget,
    rpeTarget: rpeTarget && (isDeload ? DELOAD_RPE : rpeTarget + rpeIncrease),
  };
}

/**
 * Returns the ProgramDays of every week. Within a block RPE rises and the last week is a deload;
 * later blocks make the main lifts heavier. No week adds sets, so sessions keep their length.
 */
export function expandProgram(weekTemplate, request) {
  return range(1, request.weeks + 1).flatMap((week) => {
    const adjustments = getWeekAdjustments(week, request);
    return weekTemplate.map(({ day, title, items }) => ({
      week,
      day,
      title,
      isDeload: adjustments.isDeload,
      items: items.map((item) => omit(isLift(item) ? adjustLift(item, adjustments) : item, 'role')),
    }));
  });
}
