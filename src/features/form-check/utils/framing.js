// The model still tracks a nearly black frame, so light has its own check.
const MIN_BRIGHTNESS = 0.05;
const FRAME_MARGIN = 0.05;
const REQUIRED_JOINTS = { leg: ['hip', 'knee'], arm: ['shoulder', 'elbow'] };
const MIN_START_VISIBILITY = 0.6;
const MAX_TOP_START_PROGRESS = 0.4;

function hasLimbInFrame(limb, joints, aspectRatio) {
  return REQUIRED_JOINTS[limb].every((name) => {
    const { x, y } = joints[name];
    return Math.min(x, y, aspectRatio - x, 1 - y) > -FRAME_MARGIN;
  });
}

/** Returns why `frame` cannot be counted ('dark', 'outOfFrame' or 'outOfPosition'), or null. */
export function findFrameProblem(lift, { brightness, aspectRatio }, measurement) {
  if (brightness < MIN_BRIGHTNESS) return 'dark';
  if (!measurement || !hasLimbInFrame(lift.limb, measurement.joints, aspectRatio))
    return 'outOfFrame';
  return lift.isInPosture(measurement.joints) ? null : 'outOfPosition';
}

/** Starting to count is stricter than continuing: a person who enters the frame tracks badly. */
export function findStartProblem(lift, { visibility, progress }) {
  if (visibility < MIN_START_VISIBILITY) return 'outOfFrame';
  return lift.startPosition === 'top' && progress > MAX_TOP_START_PROGRESS ? 'outOfPosition' : null;
}
