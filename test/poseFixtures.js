import clamp from 'lodash/clamp';
import mapValues from 'lodash/mapValues';
import range from 'lodash/range';
import { buildFrame, getSetDurationMs, getSetProgress } from '../dev/pose/syntheticLifter';
import { createRepCounter } from '../src/features/form-check/utils/createRepCounter';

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

/** Adds the moving block of a plate just below the lifter's hands. */
export function addPlateMotion(frames, weight = 1) {
  return frames.map((frame, index) => {
    const previousFrame = frames[index - 1] ?? frame;
    const { x, y } = frame.pose.left.wrist;
    const rise = PLATE_MAGNIFICATION * (previousFrame.pose.left.wrist.y - y);
    if (rise === 0) return frame;

    const speed = (1000 * rise) / (frame.timestampMs - previousFrame.timestampMs);
    return { ...frame, movingBlocks: [{ x, y: y + 0.02, speed, weight }] };
  });
}
