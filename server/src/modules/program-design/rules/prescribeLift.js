import { isWeighted } from './selectExercises.js';

export const MIN_SET_COUNT = 2;
export const MAX_SET_COUNT = 5;

/** The roles of lifts, in the order in which a day performs them. */
export const LIFT_ROLES = ['main', 'compound', 'isolation', 'core'];

export const COMPOUND_PATTERNS = {
  push: ['horizontal_push', 'vertical_push'],
  pull: ['horizontal_pull', 'vertical_pull'],
  legs: ['squat', 'hinge', 'lunge', 'hip_extension'],
};

const CORE_TARGETS = { repsTarget: '10-15', restSec: 60 };
const TARGETS_BY_GOAL = {
  strength: {
    main: { repsTarget: '4-6', restSec: 180 },
    compound: { repsTarget: '6-8', restSec: 120 },
    isolation: { repsTarget: '10-12', restSec: 60 },
  },
  muscle_gain: {
    main: { repsTarget: '6-8', restSec: 150 },
    compound: { repsTarget: '8-12', restSec: 120 },
    isolation: { repsTarget: '10-15', restSec: 60 },
  },
  fat_loss: {
    main: { repsTarget: '6-8', restSec: 120 },
    compound: { repsTarget: '10-12', restSec: 75 },
    isolation: { repsTarget: '12-15', restSec: 45 },
  },
  general_fitness: {
    main: { repsTarget: '6-8', restSec: 120 },
    compound: { repsTarget: '8-12', restSec: 90 },
    isolation: { repsTarget: '10-15', restSec: 60 },
  },
};

// Without a weight to adjust, reps follow from how hard the exercise is for the athlete.
const UNWEIGHTED_REPS_BY_EXPERIENCE = {
  beginner: { beginner: '6-12', intermediate: '3-6', advanced: '2-4' },
  intermediate: { beginner: '12-20', intermediate: '6-10', advanced: '3-6' },
  advanced: { beginner: '15-25', intermediate: '8-12', advanced: '5-8' },
};
const HOLD_TARGETS = { beginner: '30s', intermediate: '45s', advanced: '60s' };
const FIRST_WEEK_RPE = { strength: 7.5, muscle_gain: 8, fat_loss: 7.5, general_fitness: 7 };
const BEGINNER_RPE_REDUCTION = 0.5;

export const isLift = ({ role }) => LIFT_ROLES.includes(role);

/** Only a barbell is loaded heavily enough for the low reps of a main lift. */
function getRole({ category, movementPattern, equipment }, isMainSlot) {
  if (category === 'core') return 'core';
  if (!Object.values(COMPOUND_PATTERNS).flat().includes(movementPattern)) return 'isolation';
  return isMainSlot && equipment.includes('barbell') ? 'main' : 'compound';
}

function getUnweightedTarget({ trackingType, difficulty }, experience) {
  return trackingType === 'bodyweight_reps'
    ? UNWEIGHTED_REPS_BY_EXPERIENCE[experience][difficulty]
    : HOLD_TARGETS[experience];
}

/** Returns the first week's program item for `exercise`, with a `role` and without `sets`. */
export function prescribeLift(exercise, { goal, experience }, isMainSlot) {
  const role = getRole(exercise, isMainSlot);
  const { repsTarget, restSec } = role === 'core' ? CORE_TARGETS : TARGETS_BY_GOAL[goal][role];
  const isCountedInReps = isWeighted(exercise) || exercise.trackingType === 'bodyweight_reps';
  const rpeTarget = FIRST_WEEK_RPE[goal] - (experience === 'beginner' ? BEGINNER_RPE_REDUCTION : 0);
  return {
    exerciseId: exercise.id,
    role,
    repsTarget: isWeighted(exercise) ? repsTarget : getUnweightedTarget(exercise, experience),
    rpeTarget: isCountedInReps ? rpeTarget : null,
    restSec,
  };
}
