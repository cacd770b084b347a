import mapValues from 'lodash/mapValues';
import max from 'lodash/max';
import mean from 'lodash/mean';
import { measureElevation } from './poseMeasures';

// An elevation is 1 when a chain of joints points straight up, 0 when level and -1 when down.
const THIGH = ['knee', 'hip'];
const TORSO = ['hip', 'shoulder'];
const THIGH_AND_TORSO = ['knee', 'hip', 'shoulder'];
const UPPER_ARM = ['shoulder', 'elbow'];
const FOREARM = ['elbow', 'wrist'];
const ARM = ['shoulder', 'elbow', 'wrist'];

const MIN_VERTICAL_ELEVATION = 0.93;
const MIN_STEEP_ELEVATION = 0.7;
const MIN_STANDING_KNEE_VISIBILITY = 0.8;

const isHeadUp = (joints) => measureElevation(joints, TORSO) > 0;
const isUpright = (joints) => measureElevation(joints, TORSO) > MIN_STEEP_ELEVATION;
const isLeaning = (joints) => measureElevation(joints, TORSO) < MIN_VERTICAL_ELEVATION;
const hasHandsUp = (joints) => measureElevation(joints, FOREARM) > 0;
const hasHangingArms = (joints) => measureElevation(joints, ARM) < -MIN_STEEP_ELEVATION;
const isStanding = (joints) =>
  joints.knee.visibility > MIN_STANDING_KNEE_VISIBILITY &&
  measureElevation(joints, THIGH_AND_TORSO) > MIN_VERTICAL_ELEVATION;

/** The mean, limited so that one raised knee is not half a squat. */
const requireBothSides = (values) => Math.min(mean(values), 2 * Math.max(0, Math.min(...values)));

/**
 * @typedef Lift
 * @property startPosition 'top' when a rep is lowered first, 'bottom' when it is lifted first.
 * @property range The standard: progress is 0 at elevation `from` of `chain`, and 1 at `to`.
 * @property minProgress The progress below which a movement is not even a short rep.
 * @property minPosition Movement below this progress, such as a step into the stance, is not timed.
 * @property isInPosture Holds throughout a rep. Other frames are not counted.
 * @property base The `joint` that stays within `maxDriftM` while the load moves.
 * @property limb The limb that must be in the frame: 'leg' or 'arm'.
 * @property combineSides Reduces the progress of both sides: `max` where one limb makes a rep.
 * @property isSideViewRequired Head-on, `chain` points at the camera and perspective distorts it.
 * @property canPlatesHideLegs Follows the shoulders instead while `chain` is poorly visible.
 * @property isLoadOnFloor The lifter can stand up without the load, which looks like a rep.
 */
const DEFAULTS = { minProgress: 0.3, minPosition: -Infinity, combineSides: mean };

const DEFINITIONS = {
  squat: {
    startPosition: 'top',
    range: { chain: THIGH, from: 0.9, to: 0.1 },
    combineSides: requireBothSides,
    isInPosture: isHeadUp,
    base: { joint: 'ankle', maxDriftM: 0.4 },
    limb: 'leg',
    isSideViewRequired: true,
    canPlatesHideLegs: true,
  },
  deadlift: {
    startPosition: 'bottom',
    range: { chain: THIGH_AND_TORSO, from: 0.55, to: 0.93 },
    minProgress: 0.7,
    isInPosture: hasHangingArms,
    base: { joint: 'knee', maxDriftM: 0.4 },
    limb: 'leg',
    canPlatesHideLegs: true, isLoadOnFloor: true,
  },
  'romanian-deadlift': {
    startPosition: 'top',
    range: { chain: THIGH_AND_TORSO, from: 0.93, to: 0.6 },
    isInPosture: hasHangingArms,
    base: { joint: 'knee', maxDriftM: 0.4 },
    limb: 'leg',
    isSideViewRequired: true,
  },
  'bench-press': {
    startPosition: 'top',
    range: { chain: UPPER_ARM, from: 0.7, to: 0 },
    // From the head end, the model takes a lying torso for a seated one.
    isInPosture: (joints) => hasHandsUp(joints) && !isStanding(joints),
    base: { joint: 'shoulder', maxDriftM: 0.25 },
    limb: 'arm',
    isSideViewRequired: true,
  },
  'overhead-press': {
    startPosition: 'bottom',
    range: { chain: UPPER_ARM, from: -0.4, to: 0.85 },
    minProgress: 0.5,
    isInPosture: (joints) => hasHandsUp(joints) && isUpright(joints),
    base: { joint: 'hip', maxDriftM: 0.4 },
    limb: 'arm',
  },
  'push-up': {
    startPosition: 'top',
    range: { chain: UPPER_ARM, from: -0.85, to: -0.1 },
    isInPosture: (joints) => !hasHandsUp(joints) && !isUpright(joints), base: { joint: 'wrist', maxDriftM: 0.15 },
    limb: 'arm',
    isSideViewRequired: true,
  },
  lunge: {
    startPosition: 'top',
    range: { chain: THIGH, from: 0.8, to: 0.15 },
    minPosition: 0,
    isInPosture: isHeadUp,
    base: { joint: 'ankle', maxDriftM: 1 },
    limb: 'leg',
    combineSides: max,
    isSideViewRequired: true,
  },
  'pull-up': {
    startPosition: 'bottom',
    range: { chain: UPPER_ARM, from: 0.8, to: -0.4 },
    isInPosture: (joints) => hasHandsUp(joints) && isUpright(joints),
    base: { joint: 'wrist', maxDriftM: 0.2 },
    limb: 'arm',
  },
  curl: {
    startPosition: 'bottom',
    range: { chain: FOREARM, from: -0.85, to: 0.5 },
    minProgress: 0.2,
    isInPosture: isUpright,
    base: { joint: 'hip', maxDriftM: 0.25 },
    limb: 'arm',
    combineSides: max,
  },
  row: {
    startPosition: 'bottom',
    range: { chain: UPPER_ARM, from: -0.9, to: -0.3 },
    isInPosture: (joints) => !hasHandsUp(joints) && isLeaning(joints),
    base: { joint: 'hip', maxDriftM: 0.25 },
    limb: 'arm',
    combineSides: max,
    isSideViewRequired: true,
  },
};

/** @type {Record<string, Lift>} By the `formCheckLift` of an exercise. */
export const LIFTS = mapValues(DEFINITIONS, (definition) => ({ ...DEFAULTS, ...definition }));
