import pick from 'lodash/pick';
import { isCountedInReps } from '../../../shared/utils/exerciseRules';
import { moveElement } from './moveElement';

const DEFAULT_SET_COUNT = 3;

const isSteadyCardio = ({ movementPattern }) => movementPattern === 'steady_cardio';

function getDefaultTarget(exercise) {
  const { category, trackingType, movementPattern } = exercise;
  if (trackingType === 'distance') {
    return movementPattern === 'interval_cardio'
      ? { sets: 6, repsTarget: '100m' }
      : { sets: 1, repsTarget: '2000m' };
  }
  if (trackingType !== 'duration') return { sets: DEFAULT_SET_COUNT, repsTarget: '8-12' };
  if (isSteadyCardio(exercise)) return { sets: 1, repsTarget: '20 min' };
  return { sets: category === 'mobility' ? 1 : DEFAULT_SET_COUNT, repsTarget: '45s' };
}

export function createItem(exercise) {
  return {
    exerciseId: exercise.id,
    ...getDefaultTarget(exercise),
    rpeTarget: null,
    restSec: exercise.defaultRestSec,
    supersetGroup: null,
  };
}

/** Returns `item` for `nextExercise`. Targets in reps, and minutes of steady cardio, stay. */
export function swapItemExercise(item, previousExercise, nextExercise) {
  const exercises = [previousExercise, nextExercise];
  const isTimedCardio = exercises.every(isSteadyCardio) && item.repsTarget.endsWith('min');
  if (exercises.every(isCountedInReps) || isTimedCardio) {
    return { ...item, exerciseId: nextExercise.id };
  }
  return { ...createItem(nextExercise), ...pick(item, 'supersetGroup') };
}

/** Whether the item at `index` forms a superset with the one after it. */
export function isLinkedToNext(items, index) {
  const group = items[index]?.supersetGroup ?? null;
  return group !== null && group === items[index + 1]?.supersetGroup;
}

export function isInSuperset(items, index) {
  return isLinkedToNext(items, index) || isLinkedToNext(items, index - 1);
}

/** Numbers each run of linked items, and clears the group of an item that stands alone. */
function assignSupersetGroups(items, links) {
  let groupCount = 0;
  return items.map((item, index) => {
    if (links[index] && !links[index - 1]) groupCount += 1;
    return { ...item, supersetGroup: links[index] || links[index - 1] ? groupCount : null };
  });
}

function listLinks(items) {
  return items.map((_item, index) => isLinkedToNext(items, index));
}

export function toggleSuperset(items, index) {
  const links = listLinks(items);
  links[index] = !links[index];
  return assignSupersetGroups(items, links);
}

export function replaceItem(items, index, item) {
  return items.map((other, otherIndex) => (otherIndex === index ? item : other));
}

export function removeItem(items, index) {
  const remainingItems = items.filter((_item, otherIndex) => otherIndex !== index);
  return assignSupersetGroups(remainingItems, listLinks(remainingItems));
}

/** Moves the item at `index` by `offset` positions. */
export function moveItem(items, index, offset) {
  const movedItems = moveElement(items, index, offset);
  return assignSupersetGroups(movedItems, listLinks(movedItems));
}
