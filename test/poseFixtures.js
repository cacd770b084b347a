import mapValues from 'lodash/mapValues';
import range from 'lodash/range';
import { buildFrame, getSetDurationMs, getSetProgress } from '../dev/pose/syntheticLifter';
import { createRepCounter } from '../src/features/form-check/utils/createRepCounter';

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
