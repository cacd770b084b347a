import { measureElevation, measureHeight } from './poseMeasures';

// An elevation is 1 when a chain of joints points straight up, 0 when level and -1 when down.
const THIGH = ['knee', 'hip'];
const TORSO = ['hip', 'shoulder'];
const THIGH_AND_TORSO = ['knee', 'hip', 'shoulder'];
const UPPER_ARM = ['shoulder', 'elbow'];
const FOREARM = ['elbow', 'wrist'];
const ARM = ['shoulder', 'elbow', 'wrist'];

const VERTICAL_ELEVATION = 0.93;
const STEEP_ELEVATION = 0.7;

const isHeadUp = (joints) => measureElevation(joints, TORSO) > 0;
const isUpright = (joints) => measureElevation(joints, TORSO) > STEEP_ELEVATION;
const isLeaning = (joints) => measureElevation(joints, TORSO) < VERTICAL_ELEVATION;
const hasHandsUp = (joints) => measureElevation(joints, FOREARM) > 0;
const hasHangingArms = (joints) => measureElevation(joints, ARM) < -STEEP_ELEVATION;

/** The middle of the forearm still moves when a plate or the frame's edge hides the hand. */
const measureForearmHeight = ({ wrist, elbow, shoulder }) =>
  (measureHeight(wrist, shoulder) + measureHeight(elbow, shoulder)) / 2;

/**
 * The definition of each `formCheckLift`.
 *
 * @property startPosition 'top' when a rep is lowered first, 'bottom' when it is lifted first.
 * @property measureLoadHeight The signal that is counted, in metres above any fixed joint.
 * @property minTravelM The smallest movement of the load that is a rep.
 * @property range The standard: progress is 0 at elevation `from` of `chain`, and 1 at `to`.
 * @property [minProgress] The progress that a rep must reach.
 * @property isInPosture Holds throughout a rep. Other frames are not counted.
 * @property [isPlausible] A stricter `isInPosture`. Where it fails, the tracker tries another crop.
 * @property [isInKeyPosture] Holds at some point while the load rises.
 * @property base The `joint` that stays within `maxDriftM` of its place while the load rises.
 * @property limb The limb that must be in the frame: 'leg' or 'arm'.
 * @property [isUnilateral] Measures the side that has moved further, instead of the mean.
 * @property [isLying] A bench holds the torso, so the tracker can reuse an earlier crop.
 * @property [isSideViewRequired] Head-on, `chain` points at the camera and perspective distorts it.
 * @property [isLoadOnFloor] The lifter can stand up without the load, which looks like a rep.
 */
export const LIFTS = {
  squat: {
    startPosition: 'top',
    measureLoadHeight: ({ shoulder, ankle }) => measureHeight(shoulder, ankle),
    minTravelM: 0.19,
    range: { chain: THIGH, from: 0.9, to: 0.1 },
    minProgress: 0.25,
    isInPosture: isHeadUp,
    // Ankles that the model has lost rise with the plate.
    base: { joint: 'ankle', maxDriftM: { x: 0.3, y: 0.8 } },
    limb: 'leg',
    isSideViewRequired: true,
  },
  deadlift: {
    startPosition: 'bottom',
    measureLoadHeight: ({ shoulder, knee }) => measureHeight(shoulder, knee),
    minTravelM: 0.24,
    range: { chain: THIGH_AND_TORSO, from: 0.55, to: 0.93 },
    minProgress: 0.7,
    isInPosture: hasHangingArms,
    isInKeyPosture: isLeaning,
    base: { joint: 'knee', maxDriftM: { x: 0.4, y: 0.35 } },
    limb: 'leg',
    isLoadOnFloor: true,
  },
  'romanian-deadlift': {
    startPosition: 'top',
    measureLoadHeight: ({ shoulder, knee }) => measureHeight(shoulder, knee),
    minTravelM: 0.15,
    range: { chain: THIGH_AND_TORSO, from: 0.93, to: 0.6 },
    minProgress: 0.25,
    isInPosture: hasHangingArms,
    base: { joint: 'knee', maxDriftM: { x: 0.4, y: 0.35 } },
    limb: 'leg',
    isSideViewRequired: true,
  },
  'bench-press': {
    startPosition: 'top',
    measureLoadHeight: measureForearmHeight,
    minTravelM: 0.08,
    range: { chain: UPPER_ARM, from: 0.75, to: 0 },
    minProgress: 0.15,
    isInPosture: (joints) => isLeaning(joints) && !hasHangingArms(joints),
    base: { joint: 'shoulder', maxDriftM: { x: 0.25, y: 0.25 } },
    limb: 'arm',
    isPlausible: (joints) =>
      measureElevation(joints, TORSO) < 0.85 && measureElevation(joints, FOREARM) > 0.3,
    isLying: true,
    isSideViewRequired: true,
  },
  'overhead-press': {
    startPosition: 'bottom',
    measureLoadHeight: measureForearmHeight,
    minTravelM: 0.15,
    range: { chain: UPPER_ARM, from: -0.4, to: 0.85 },
    minProgress: 0.5,
    isInPosture: (joints) => isUpright(joints) && hasHandsUp(joints),
    base: { joint: 'hip', maxDriftM: { x: 0.3, y: 0.4 } },
    limb: 'arm',
  },
  'push-up': {
    startPosition: 'top',
    measureLoadHeight: (joints) => -measureForearmHeight(joints),
    minTravelM: 0.1,
    range: { chain: UPPER_ARM, from: -0.85, to: -0.1 },
    minProgress: 0.25,
    isInPosture: (joints) => !isUpright(joints),
    base: { joint: 'wrist', maxDriftM: { x: 0.25, y: 0.15 } },
    limb: 'arm',
    isSideViewRequired: true,
  },
  lunge: {
    startPosition: 'top',
    measureLoadHeight: ({ hip, ankle }) => measureHeight(hip, ankle),
    minTravelM: 0.14,
    range: { chain: THIGH, from: 0.8, to: 0.15 },
    minProgress: 0.25,
    isInPosture: isHeadUp,
    base: { joint: 'ankle', maxDriftM: { x: 1, y: 0.5 } },
    limb: 'leg',
    isUnilateral: true,
    isSideViewRequired: true,
  },
  'pull-up': {
    startPosition: 'bottom',
    measureLoadHeight: (joints) => -measureForearmHeight(joints),
    minTravelM: 0.1,
    range: { chain: UPPER_ARM, from: 0.8, to: -0.4 },
    isInPosture: (joints) => isUpright(joints) && hasHandsUp(joints),
    base: { joint: 'wrist', maxDriftM: { x: 0.25, y: 0.2 } },
    limb: 'arm',
  },
  curl: {
    startPosition: 'bottom',
    measureLoadHeight: ({ wrist, shoulder }) => measureHeight(wrist, shoulder),
    minTravelM: 0.09,
    range: { chain: FOREARM, from: -0.85, to: 0.5 },
    isInPosture: isUpright,
    base: { joint: 'hip', maxDriftM: { x: 0.2, y: 0.15 } },
    limb: 'arm',
    isUnilateral: true,
  },
  row: {
    startPosition: 'bottom',
    measureLoadHeight: measureForearmHeight,
    minTravelM: 0.08,
    range: { chain: UPPER_ARM, from: -0.9, to: -0.3 },
    isInPosture: (joints) => isLeaning(joints) && !hasHandsUp(joints),
    base: { joint: 'hip', maxDriftM: { x: 0.25, y: 0.25 } },
    limb: 'arm',
    isUnilateral: true,
    isSideViewRequired: true,
  },
};
