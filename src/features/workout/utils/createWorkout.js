import { getLocalDay } from '../../../shared/utils/days';

/**
 * @typedef {object} WorkoutSet
 * @property {string} id Becomes the SetEntry's id, so a repeated write cannot duplicate the set.
 * @property {'working' | 'warm_up' | 'drop' | 'failure'} type
 * @property {'pending' | 'completed' | 'skipped'} status
 * @property {object} draft What the user changed on the card. Prefilled values are derived.
 * @property {object} [values] The stored values of a completed set.
 * @property {number} [volumeKg]
 * @property {number} [completedAtMs]
 *
 * @typedef {object} WorkoutItem One exercise and its sets.
 * @property {boolean} isLinkedToNext It forms a superset with the following item.
 *
 * @typedef {object} WorkoutTimer
 * @property {number} startedAtMs
 * @property {number} endsAtMs
 * @property {'expanded' | 'collapsed' | 'elapsed'} status
 * @property {object} [completion] For a timed set, the argument of `completeSet`; absent for a rest.
 */

/** @returns {WorkoutSet} */
export function createSet(id, type = 'working') {
  return { id, type, status: 'pending', draft: {} };
}

/** @returns {WorkoutItem} */
export function createItem(planItem, createId) {
  const { exerciseId, setTypes, repsTarget = null, rpeTarget = null, restSec = null } = planItem;
  return {
    id: createId(),
    exerciseId,
    repsTarget,
    rpeTarget,
    restSec,
    isLinkedToNext: false,
    sets: setTypes.map((type) => createSet(createId(), type)),
  };
}

function isSameSuperset({ supersetGroup }, nextPlanItem) {
  return typeof supersetGroup === 'number' && supersetGroup === nextPlanItem?.supersetGroup;
}

/** @param {import('./plans').Plan} plan */
export function createWorkout(plan, { createId, nowMs }) {
  const { title, programId = null, programDayId = null, dayNumber = null, loadFactor = 1 } = plan;
  const items = plan.items.map((planItem, index) => ({
    ...createItem(planItem, createId),
    isLinkedToNext: isSameSuperset(planItem, plan.items[index + 1]),
  }));
  return {
    sessionId: createId(),
    date: getLocalDay(nowMs),
    startedAtMs: nowMs,
    title,
    programId,
    programDayId,
    dayNumber,
    loadFactor,
    items,
    currentSetId: items[0]?.sets[0].id ?? null,
    announcedSetId: null,
    timer: null,
    resumedAtMs: nowMs,
    isMinimized: false,
  };
}
