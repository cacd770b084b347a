// A pose is `{ left, right }`, each a map of joints. A joint has x and y in frame heights, a
// visibility from 0 to 1, and `world` coordinates in metres from the hips. Both y axes point down.
import mapValues from 'lodash/mapValues';
import max from 'lodash/max';
import mean from 'lodash/mean';
import { interpolate, measureDistance } from '../../../shared/utils/signalMath';

const BODY_CHAIN = ['ankle', 'knee', 'hip', 'shoulder', 'elbow', 'wrist'];
const MIN_RELATIVE_SIDE_VISIBILITY = 0.7;

function sumOverSegments(joints, chain, measureSegment) {
  let sum = 0;
  for (let index = 1; index < chain.length; index += 1)
    sum += measureSegment(joints[chain[index - 1]], joints[chain[index]]);
  return sum;
}

/** Returns one map of joints in which each side has the weight of its visibility. */
export function mergeSides({ left, right }) {
  return mapValues(left, (leftJoint, name) => {
    const rightJoint = right[name];
    const weight = rightJoint.visibility / (leftJoint.visibility + rightJoint.visibility || 1);
    return {
      x: interpolate(leftJoint.x, rightJoint.x, weight),
      y: interpolate(leftJoint.y, rightJoint.y, weight),
      visibility: Math.max(leftJoint.visibility, rightJoint.visibility),
      world: {
        x: interpolate(leftJoint.world.x, rightJoint.world.x, weight),
        y: interpolate(leftJoint.world.y, rightJoint.world.y, weight),
        z: (leftJoint.world.z + rightJoint.world.z) / 2,
      },
    };
  });
}

/** Returns the height of `joint` above `reference` in metres. */
export function measureHeight(joint, reference) {
  return reference.world.y - joint.world.y;
}

/** Returns 1 when the joints named in `chain` run straight up, 0 when level and -1 when down. */
export function measureElevation(joints, chain) {
  const lengthM = sumOverSegments(joints, chain, ({ world: from }, { world: to }) =>
    Math.hypot(to.x - from.x, to.y - from.y, to.z - from.z),
  );
  return measureHeight(joints[chain.at(-1)], joints[chain[0]]) / lengthM;
}

/** Returns the metres that the height of the frame spans at the lifter's distance. */
function measureFrameHeightM(joints) {
  return (
    sumOverSegments(joints, BODY_CHAIN, (from, to) => measureDistance(from.world, to.world)) /
    sumOverSegments(joints, BODY_CHAIN, measureDistance)
  );
}

/** Returns 0 for a view from the front or the back, and 90 for one from the side. */
function measureViewAngleDeg({ left, right }) {
  const depth = Math.abs(left.shoulder.world.z - right.shoulder.world.z);
  const width = measureDistance(left.shoulder.world, right.shoulder.world);
  return (Math.atan2(depth, width) * 180) / Math.PI;
}

/** Measures `pose` by the definition `lift`. A side that the body hides is left out. */
export function measurePose(lift, pose) {
  const { chain, from, to } = lift.range;
  const getVisibility = (side) => Math.min(...chain.map((name) => side[name].visibility));
  const visibility = Math.max(getVisibility(pose.left), getVisibility(pose.right));
  const visibleSides = [pose.left, pose.right].filter(
    (side) => getVisibility(side) >= MIN_RELATIVE_SIDE_VISIBILITY * visibility,
  );
  const combineSides = lift.isUnilateral ? max : mean;
  const joints = mergeSides(pose);
  return {
    joints,
    visibility,
    heightM: combineSides(visibleSides.map(lift.measureLoadHeight)),
    progress: combineSides(
      visibleSides.map((side) => (measureElevation(side, chain) - from) / (to - from)),
    ),
    frameHeightM: measureFrameHeightM(joints),
    viewAngleDeg: measureViewAngleDeg(pose),
  };
}
