import { createWorkout } from '../src/features/workout/utils/createWorkout';
import { toPlanItem } from '../src/features/workout/utils/plans';
import { completeSet } from '../src/features/workout/utils/setTransitions';

export const START_TIME_MS = Date.parse('2026-01-08T00:00:00.000Z');

export const BACK_SQUAT = {
  id: 'back-squat',
  name: 'Back Squat',
  aliases: [],
  category: 'legs',
  equipment: ['barbell'],
  primaryMuscles: ['quads'],
  secondaryMuscles: [],
  trackingType: 'weight_reps',
  loadType: 'total',
  defaultRestSec: 180,
  formCheckEligible: true,
};

function buildVariant(id, name, fields) {
  return { ...BACK_SQUAT, id, name, equipment: [], formCheckEligible: false, ...fields };
}

export const DUMBBELL_CURL = buildVariant('dumbbell-curl', 'Dumbbell Curl', {
  equipment: ['dumbbell'],
  loadType: 'per_dumbbell',
});
export const PULL_UP = buildVariant('pull-up', 'Pull-Up', {
  trackingType: 'bodyweight_reps',
  loadType: 'added',
});
export const ASSISTED_PULL_UP = buildVariant('assisted-pull-up', 'Assisted Pull-Up', {
  trackingType: 'bodyweight_reps',
  loadType: 'assistance',
});
export const PLANK = buildVariant('plank', 'Plank', { trackingType: 'duration', loadType: 'none' });
export const RUNNING = buildVariant('running', 'Running', {
  category: 'cardio',
  trackingType: 'distance',
  loadType: 'none',
});
export const EXERCISES = [BACK_SQUAT, DUMBBELL_CURL, PULL_UP, ASSISTED_PULL_UP, PLANK, RUNNING];

export function buildSession({ date = '2026-01-05', ...fields } = {}) {
  return {
    id: 'session',
    title: 'Lower Strength',
    date,
    startedAt: `${date}T00:00:00.000Z`,
    endedAt: `${date}T01:00:00.000Z`,
    status: 'completed',
    ...fields,
  };
}

export function buildSet(fields) {
  return {
    sessionId: 'session',
    date: '2026-01-05',
    exerciseId: 'back-squat',
    exerciseIndex: 0,
    index: 0,
    type: 'working',
    weightKg: 100,
    reps: 5,
    rpe: null,
    durationSec: null,
    distanceM: null,
    ...fields,
  };
}

/** Builds a workout of program `items`. An item's id is its exercise's; its sets append 1, 2, … */
export function buildWorkout(items, fields) {
  const plan = { title: 'Lower Strength', items: items.map(toPlanItem) };
  const workout = createWorkout(plan, { createId: () => 'workout', nowMs: START_TIME_MS });
  const namedItems = workout.items.map((item) => ({
    ...item,
    id: item.exerciseId,
    sets: item.sets.map((set, index) => ({ ...set, id: `${item.exerciseId}${index + 1}` })),
  }));
  return { ...workout, items: namedItems, currentSetId: namedItems[0].sets[0].id, ...fields };
}

/** Completes the current set as 100 kg × 5, with a rest of 90 seconds. */
export function completeCurrentSet(workout, nowMs = START_TIME_MS) {
  const values = { weightKg: 100, reps: 5 };
  return completeSet(
    workout,
    { setId: workout.currentSetId, values, volumeKg: 500, restSec: 90 },
    nowMs,
  );
}
