import clamp from 'lodash/clamp';
import mapValues from 'lodash/mapValues';
import range from 'lodash/range';
import { buildFrame, getSetDurationMs, getSetProgress } from '../dev/pose/syntheticLifter';
import { createRepCounter } from '../src/features/form-check/utils/createRepCounter';
import { BLOCK_GRID } from '../src/shared/utils/blockGrid';

export { getSetProgress };

// The synthetic lifter is far away, and the near plate is half as far.
const PLATE_MAGNIFICATION = 2;

/**
 * Returns the synthetic lifter's frames. A rep starts at 1 s and every 2 s after that, unless
 * `getProgress(timestampMs)` and `durationMs` describe another movement.
 */
export function buildSetFrames({
  repRanges = [],
  durationMs = getSetDurationMs(repRanges.length),
  getProgress = (timestampMs) => getSetProgress(repRanges, timestampMs),
  fps = 15,
  ...frameOptions
}) {
  return range(0, durationMs, 1000 / fps).map((timestampMs) =>
    buildFrame({ timestampMs, progress: getProgress(timestampMs), ...frameOptions }),
  );
}

export function mapJoints(pose, getChanges) {
  return mapValues(pose, (joints) =>
    mapValues(joints, (joint, name) => ({ ...joint, ...getChanges(joint, name) })),
  );
}

/** Returns the counter's output after the last of `frames`. */
export function countFrames(liftId, frames) {
  return frames.map(createRepCounter(liftId).processFrame).at(-1);
}

/** Rises from 0 at `startMs` to 1 at `endMs`. */
export function getRamp(timestampMs, startMs, endMs) {
  return clamp((timestampMs - startMs) / (endMs - startMs), 0, 1);
}

export function overrideBetween(frames, startMs, endMs, overrides) {
  return frames.map((frame) =>
    frame.timestampMs >= startMs && frame.timestampMs < endMs ? { ...frame, ...overrides } : frame,
  );
}

/**
 * Adds a moving block at the height `getY(frame)`, in frame heights. Blocks in different `column`s
 * never overlap.
 */
export function addBlockMotion(frames, getY, { weight = 1, column = 0 } = {}) {
  return frames.map((frame, frameIndex) => {
    const previousFrame = frames[frameIndex - 1] ?? frame;
    const [previousY, y] = [getY(previousFrame), getY(frame)];
    if (y === previousY) return frame;

    const speed = (1000 * (previousY - y)) / (frame.timestampMs - previousFrame.timestampMs);
    const row = Math.floor(BLOCK_GRID.rowCount * clamp((previousY + y) / 2, 0, 0.99));
    const index = row * BLOCK_GRID.columnCount + column;
    const block = { index, x: frame.aspectRatio / 2, speed, weight };
    return { ...frame, movingBlocks: [...frame.movingBlocks, block] };
  });
}

/** Adds the moving block of a plate in the lifter's hands. */
export function addPlateMotion(frames, weight = 1) {
  const getPlateY = ({ pose }) => 0.5 + PLATE_MAGNIFICATION * (pose.left.wrist.y - 0.5);
  return addBlockMotion(frames, getPlateY, { weight });
}
