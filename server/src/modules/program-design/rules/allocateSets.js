import { range, sumBy } from 'lodash-es';
import { estimateDurationSec } from './estimateDuration.js';
import { MAX_SET_COUNT, MIN_SET_COUNT } from './prescribeLift.js';

export const MIN_LIFT_COUNT = 3;

/** The most sets a week in which one muscle is a primary mover. */
export const MAX_WEEKLY_SETS = { beginner: 14, intermediate: 20, advanced: 24 };

const STANDARD_SET_COUNTS = {
  beginner: { main: 3, compound: 3, isolation: 2, core: 2 },
  intermediate: { main: 4, compound: 3, isolation: 2, core: 2 },
  advanced: { main: 4, compound: 3, isolation: 3, core: 3 },
};
const MAX_SET_COUNTS = {
  beginner: { main: 3, compound: 3, isolation: 3, core: 3 },
  intermediate: { main: 4, compound: 4, isolation: 3, core: 3 },
  advanced: { main: MAX_SET_COUNT, compound: 4, isolation: 4, core: 3 },
};
// Deadlifts and their variations cost the most recovery.
const MAX_HINGE_SET_COUNT = 3;

function toItems(lifts) {
  return lifts.filter(({ sets }) => sets > 0).map(({ item, sets }) => ({ ...item, sets }));
}

/**
 * Returns each day's items with their sets, without the lifts that got none. Sets are added to all
 * days in turn, most important lift first, so that no day uses up a muscle's weekly limit.
 *
 * @param candidateDays For each day, its `{ exercise, item }` candidates by importance.
 */
export function allocateSets(candidateDays, { experience, maxDurationSec }) {
  const days = candidateDays.map((lifts) =>
    lifts.map((lift, index) => ({ ...lift, sets: index < MIN_LIFT_COUNT ? MIN_SET_COUNT : 0 })),
  );

  function countWeeklySets(muscle) {
    const lifts = days.flat().filter(({ exercise }) => exercise.primaryMuscles.includes(muscle));
    return sumBy(lifts, 'sets');
  }

  function canIncreaseSets(lifts, lift, sets) {
    const nextLifts = lifts.map((other) => (other === lift ? { ...lift, sets } : other));
    const { movementPattern, primaryMuscles } = lift.exercise;
    const weeklySetCount = Math.max(...primaryMuscles.map(countWeeklySets)) + sets - lift.sets;
    return (
      (movementPattern !== 'hinge' || sets <= MAX_HINGE_SET_COUNT) &&
      weeklySetCount <= MAX_WEEKLY_SETS[experience] &&
      estimateDurationSec(toItems(nextLifts)) <= maxDurationSec
    );
  }

  function increaseSets(lifts, lift, setCountsByRole) {
    const setCounts = range(MIN_SET_COUNT, setCountsByRole[lift.item.role] + 1);
    lift.sets =
      setCounts.findLast((sets) => sets > lift.sets && canIncreaseSets(lifts, lift, sets)) ??
      lift.sets;
  }

  const maxLiftCount = Math.max(...days.map((lifts) => lifts.length));
  for (const setCountsByRole of [STANDARD_SET_COUNTS[experience], MAX_SET_COUNTS[experience]]) {
    for (const index of range(maxLiftCount)) {
      for (const lifts of days) {
        if (lifts[index]) increaseSets(lifts, lifts[index], setCountsByRole);
      }
    }
  }
  return days.map(toItems);
}
