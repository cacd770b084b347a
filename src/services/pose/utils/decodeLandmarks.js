import mapValues from 'lodash/mapValues';
import { measureDistance } from '../../../shared/utils/signalMath';
import { createRegionProjection, getBodyRegion } from './regions';

export const LANDMARK_INPUT_SIZE_PX = 256;

/** BlazePose's index of each joint that the app uses. */
export const LANDMARK_INDEXES = {
  left: { ear: 7, shoulder: 11, elbow: 13, wrist: 15, hip: 23, knee: 25, ankle: 27, toe: 31 },
  right: { ear: 8, shoulder: 12, elbow: 14, wrist: 16, hip: 24, knee: 26, ankle: 28, toe: 32 },
};
const HIP_CENTER_INDEX = 33;
const HEAD_TOP_INDEX = 34;

const VALUES_PER_LANDMARK = 5;
const VALUES_PER_WORLD_LANDMARK = 3;
const VISIBILITY_OFFSET = 3;
const MIN_PRESENCE = 0.5;
const MIN_END_ON_WIDTH_RATIO = 1.1;

/** A torso that points at the camera has no stable direction, and an upright crop tracks better. */
function isSeenEndOn({ left, right }) {
  const torsoLength =
    (measureDistance(left.hip, left.shoulder) + measureDistance(right.hip, right.shoulder)) / 2;
  return measureDistance(left.shoulder, right.shoulder) > MIN_END_ON_WIDTH_RATIO * torsoLength;
}

/** Returns the `pose` in `inputRegion` and the `region` to crop next, or null without a person. */
export function decodeLandmarks([landmarks, [presence], worldLandmarks], inputRegion) {
  if (presence < MIN_PRESENCE) return null;

  const projectToFrame = createRegionProjection(inputRegion);
  const cosine = Math.cos(inputRegion.rotation);
  const sine = Math.sin(inputRegion.rotation);

  function decodePoint(index) {
    const offset = index * VALUES_PER_LANDMARK;
    return projectToFrame(
      landmarks[offset] / LANDMARK_INPUT_SIZE_PX,
      landmarks[offset + 1] / LANDMARK_INPUT_SIZE_PX,
    );
  }

  function decodeWorldPoint(index) {
    const offset = index * VALUES_PER_WORLD_LANDMARK;
    const x = worldLandmarks[offset];
    const y = worldLandmarks[offset + 1];
    return { x: x * cosine - y * sine, y: x * sine + y * cosine, z: worldLandmarks[offset + 2] };
  }

  function decodeJoint(index) {
    const { x, y } = decodePoint(index);
    const logit = landmarks[index * VALUES_PER_LANDMARK + VISIBILITY_OFFSET];
    return { x, y, visibility: 1 / (1 + Math.exp(-logit)), world: decodeWorldPoint(index) };
  }

  const pose = mapValues(LANDMARK_INDEXES, (indexes) => mapValues(indexes, decodeJoint));
  const region = getBodyRegion(decodePoint(HIP_CENTER_INDEX), decodePoint(HEAD_TOP_INDEX));
  return { presence, pose, region: isSeenEndOn(pose) ? { ...region, rotation: 0 } : region };
}
