import mapValues from 'lodash/mapValues';
import { buildFigure } from '../../src/features/form-check/utils/buildFigure';

const ASPECT_RATIO = 3 / 4;
const FRAME_HEIGHT_M = 4.4;
const FLOOR_Y = 0.73;
const HALF_BODY_WIDTH_M = 0.16;

const SETUP_MS = 1000;
const REP_PERIOD_MS = 2000;
const REP_MOVEMENT_MS = 1700;

/** Returns the time that `getSetProgress` needs to finish `repCount` reps and come to rest. */
export function getSetDurationMs(repCount) {
  return 2 * SETUP_MS + repCount * REP_PERIOD_MS;
}

/** Returns the lifter's distance from the start position, where 1 is the full movement. */
export function getSetProgress(repRanges, timestampMs) {
  const elapsedMs = timestampMs - SETUP_MS;
  const range = repRanges[Math.floor(elapsedMs / REP_PERIOD_MS)] ?? 0;
  const phase = Math.min((elapsedMs % REP_PERIOD_MS) / REP_MOVEMENT_MS, 1);
  return range * Math.sin(Math.PI * phase) ** 2;
}

/** Returns a frame as the tracker would. `yawDeg` is 0 from the side and 90 from the front. */
export function buildFrame({ liftId, progress, timestampMs, yawDeg = 0 }) {
  const figure = buildFigure(liftId, progress);
  const { hip } = figure.left;
  const yaw = (yawDeg * Math.PI) / 180;

  function rotateToCamera(x, y, z) {
    return {
      x: x * Math.cos(yaw) - z * Math.sin(yaw),
      y,
      z: x * Math.sin(yaw) + z * Math.cos(yaw),
    };
  }

  function buildJoint({ x, y }, z) {
    return {
      x: ASPECT_RATIO / 2 + rotateToCamera(x, y, z).x / FRAME_HEIGHT_M,
      y: FLOOR_Y + y / FRAME_HEIGHT_M,
      visibility: 1,
      world: rotateToCamera(x - hip.x, y - hip.y, z),
    };
  }

  const pose = {
    left: mapValues(figure.left, (point) => buildJoint(point, HALF_BODY_WIDTH_M)),
    right: mapValues(figure.right, (point) => buildJoint(point, -HALF_BODY_WIDTH_M)),
  };
  return {
    timestampMs,
    aspectRatio: ASPECT_RATIO,
    brightness: 0.4,
    movingBlocks: [],
    pose,
    presence: 1,
  };
}
