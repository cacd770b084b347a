import mapValues from 'lodash/mapValues';
import { getSmoothingWeight, interpolate } from '../../../shared/utils/signalMath';

const POSITION_TIME_CONSTANT_MS = 50;
const VISIBILITY_TIME_CONSTANT_MS = 250;

/** Returns the pose to draw `elapsedMs` after `previousPose`. Either pose may be null. */
export function smoothPose(previousPose, pose, elapsedMs) {
  if (!previousPose || !pose) return pose;

  const positionWeight = getSmoothingWeight(elapsedMs, POSITION_TIME_CONSTANT_MS);
  const visibilityWeight = getSmoothingWeight(elapsedMs, VISIBILITY_TIME_CONSTANT_MS);
  return mapValues(pose, (joints, side) =>
    mapValues(joints, ({ x, y, visibility }, name) => {
      const previous = previousPose[side][name];
      return {
        x: interpolate(previous.x, x, positionWeight),
        y: interpolate(previous.y, y, positionWeight),
        visibility: interpolate(previous.visibility, visibility, visibilityWeight),
      };
    }),
  );
}
