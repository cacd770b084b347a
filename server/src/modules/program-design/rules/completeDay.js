import { clamp, intersection, sortBy } from 'lodash-es';
import { estimateDurationSec, SETUP_DURATION_SEC } from './estimateDuration.js';
import { LIFT_ROLES } from './prescribeLift.js';

const MIN_CARDIO_MINUTES = 10;
const MAX_CARDIO_MINUTES = 60;
const MAX_CARDIO_MINUTES_WITHOUT_STRETCHES = 20;
const CARDIO_STEP_MINUTES = 5;
const MAX_STRETCH_COUNT = 4;
const STRETCH_TARGETS = { sets: 2, repsTarget: '30s', rpeTarget: null, restSec: 15 };
const STRETCH_DURATION_SEC = estimateDurationSec([STRETCH_TARGETS]);
const STRETCH_IDS = [
  'hip-flexor-stretch',
  'doorway-chest-stretch',
  'standing-hamstring-stretch',
  'childs-pose',
  'cross-body-shoulder-stretch',
  'figure-four-stretch',
  'overhead-triceps-stretch',
  'upper-trap-stretch',
  'wall-calf-stretch',
];

/** Returns stretches for about `durationSec`, starting with the muscles that `lifts` train. */
function buildStretches(lifts, durationSec, catalog) {
  const getMuscles = (exerciseId) => catalog.find(({ id }) => id === exerciseId).primaryMuscles;
  const trainedMuscles = lifts.flatMap(({ exerciseId }) => getMuscles(exerciseId));
  const isUntrained = (id) => intersection(getMuscles(id), trainedMuscles).length === 0;
  const stretchCount = clamp(Math.round(durationSec / STRETCH_DURATION_SEC), 0, MAX_STRETCH_COUNT);
  return sortBy(STRETCH_IDS, isUntrained)
    .slice(0, stretchCount)
    .map((exerciseId) => ({ exerciseId, role: 'stretch', ...STRETCH_TARGETS }));
}

function getCardioMinutes(durationSec) {
  const minutes = (durationSec - SETUP_DURATION_SEC) / 60;
  // A half step rounds down, because the app rounds the day's total up from a half step.
  return Math.ceil(minutes / CARDIO_STEP_MINUTES - 0.5) * CARDIO_STEP_MINUTES;
}

function buildCardio(durationSec, equipment) {
  return {
    exerciseId: equipment.includes('cardio_machine') ? 'stationary-bike' : 'walking',
    role: 'cardio',
    sets: 1,
    repsTarget: `${Math.min(getCardioMinutes(durationSec), MAX_CARDIO_MINUTES)} min`,
    rpeTarget: null,
    restSec: 0,
  };
}

/**
 * Returns a day's items: `lifts` with the compound ones first, then low-impact cardio and stretches
 * for the rest of `sessionMinutes`, since more sets would exceed what the athlete recovers from.
 */
export function completeDay(lifts, { sessionMinutes, equipment }, catalog) {
  const sortedLifts = sortBy(lifts, ({ role }) => LIFT_ROLES.indexOf(role));
  // The app rounds to the same step, so this target keeps its figure nearest to the request.
  const targetMinutes = Math.round(sessionMinutes / CARDIO_STEP_MINUTES) * CARDIO_STEP_MINUTES;
  const remainingSec = targetMinutes * 60 - estimateDurationSec(lifts);
  if (getCardioMinutes(remainingSec) < MIN_CARDIO_MINUTES) {
    return [...sortedLifts, ...buildStretches(lifts, remainingSec, catalog)];
  }

  const excessSec = remainingSec - SETUP_DURATION_SEC - MAX_CARDIO_MINUTES_WITHOUT_STRETCHES * 60;
  const stretches = buildStretches(lifts, excessSec, catalog);
  const cardio = buildCardio(remainingSec - estimateDurationSec(stretches), equipment);
  return [...sortedLifts, cardio, ...stretches];
}
