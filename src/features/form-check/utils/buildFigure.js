import mapValues from 'lodash/mapValues';
import { LIFTS } from './lifts';

const SEGMENT_LENGTHS_M = {
  foot: 0.17,
  shin: 0.43,
  thigh: 0.43,
  rearThigh: 0.43,
  rearShin: 0.43,
  torso: 0.52,
  neck: 0.22,
  upperArm: 0.3,
  forearm: 0.27,
};

/** Directions in degrees, clockwise from straight up, along the chain from ankle to wrist. */
const STANDING = { foot: 105, shin: 0, thigh: 0, torso: 0, upperArm: 178, forearm: 175 };
const BENT_OVER = { shin: 8, thigh: -30, torso: 65 };
const SUPINE = { shin: -5, thigh: -85, torso: -90 };
const HANGING = { foot: 135, shin: 25, thigh: -10 };
const ANKLE_HEIGHT_M = 0.08;

/** The `anchor` joint stays at (x, y) while the directions move between `top` and `bottom`. */
const KEYFRAMES = {
  squat: {
    top: { torso: 3, upperArm: 150, forearm: 15 },
    bottom: { shin: 28, thigh: -92, torso: 36, upperArm: 150, forearm: 20 },
  },
  deadlift: { bottom: { shin: 14, thigh: -64, torso: 68, upperArm: 183, forearm: 183 } },
  'romanian-deadlift': { bottom: { thigh: -28, torso: 74, upperArm: 198, forearm: 198 } },
  'bench-press': {
    x: 0.55,
    top: { ...SUPINE, upperArm: 2, forearm: 0 },
    bottom: { ...SUPINE, upperArm: 95, forearm: -10 },
  },
  'overhead-press': { top: { upperArm: 8, forearm: 0 }, bottom: { upperArm: 140, forearm: -5 } },
  'push-up': {
    x: -0.8,
    y: -0.17,
    top: { foot: 165, shin: 72, thigh: 72, torso: 72, upperArm: 180, forearm: 180 },
    bottom: { foot: 175, shin: 87, thigh: 87, torso: 87, upperArm: 275, forearm: 135 },
  },
  lunge: {
    x: 0.3,
    top: { shin: -15, thigh: -24, rearThigh: 200, rearShin: 218 },
    bottom: { shin: 8, thigh: -90, rearThigh: 175, rearShin: 278 },
  },
  'pull-up': {
    anchor: 'wrist',
    y: -2.15,
    top: { ...HANGING, torso: -8, upperArm: 145, forearm: 5 },
    bottom: { ...HANGING, upperArm: 8, forearm: 4 },
  },
  curl: { top: { upperArm: 170, forearm: 40 } },
  row: {
    top: { ...BENT_OVER, upperArm: 255, forearm: 165 },
    bottom: { ...BENT_OVER, upperArm: 180, forearm: 180 },
  },
};

function buildChain(directions) {
  function extendPoint(point, segment, directionDeg = directions[segment]) {
    const angle = (directionDeg * Math.PI) / 180;
    const length = SEGMENT_LENGTHS_M[segment];
    return { x: point.x + length * Math.sin(angle), y: point.y - length * Math.cos(angle) };
  }

  const ankle = { x: 0, y: 0 };
  const knee = extendPoint(ankle, 'shin');
  const hip = extendPoint(knee, 'thigh');
  const shoulder = extendPoint(hip, 'torso');
  const elbow = extendPoint(shoulder, 'upperArm');
  const wrist = extendPoint(elbow, 'forearm');
  const ear = extendPoint(shoulder, 'neck', directions.torso);
  const left = { ear, shoulder, elbow, wrist, hip, knee, ankle, toe: extendPoint(ankle, 'foot') };
  if (directions.rearThigh === undefined) return { left, right: left };

  const rearKnee = extendPoint(hip, 'rearThigh');
  const rearAnkle = extendPoint(rearKnee, 'rearShin');
  const rearLeg = { knee: rearKnee, ankle: rearAnkle, toe: extendPoint(rearAnkle, 'foot') };
  return { left, right: { ...left, ...rearLeg } };
}

/**
 * Returns the side view of a lifter who faces right, in metres, with the floor at y = 0 and y
 * pointing down. `progress` is 0 at the start position of the lift and 1 at its other end.
 */
export function buildFigure(liftId, progress) {
  const { top, bottom, anchor = 'ankle', x = 0, y = -ANKLE_HEIGHT_M } = KEYFRAMES[liftId];
  const depth = LIFTS[liftId].startPosition === 'top' ? progress : 1 - progress;
  const bottomDirections = { ...STANDING, ...bottom };
  const chain = buildChain(
    mapValues(
      { ...STANDING, ...top },
      (topDirection, segment) => topDirection + depth * (bottomDirections[segment] - topDirection),
    ),
  );
  const origin = chain.left[anchor];
  return mapValues(chain, (side) =>
    mapValues(side, (point) => ({ x: x + point.x - origin.x, y: y + point.y - origin.y })),
  );
}
