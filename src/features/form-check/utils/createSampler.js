import { createMedianFilter, createSignalFilter } from './filters';
import { measureFrameHeightM } from './poseMeasures';

const CONTEXT_WINDOW_MS = 2000;
const MIN_UNOCCLUDED_VISIBILITY = 0.93;
const FULL_SHOULDER_TRAVEL_M = 0.5;

/**
 * When a plate hides the head, the model misplaces the legs, but its shoulders still follow the
 * plate. Their movement in the picture then continues the position, which needs a still camera.
 */
function createOcclusionFallback() {
  const filterShoulderY = createSignalFilter();
  const filterVisibility = createMedianFilter(CONTEXT_WINDOW_MS);
  const filterFrameHeightM = createMedianFilter(CONTEXT_WINDOW_MS);
  let previous = null;

  return function estimatePosition({ timestampMs, progress, visibility, frameHeightM }, shoulder) {
    const shoulderY = filterShoulderY(shoulder.y, timestampMs);
    const isOccluded = filterVisibility(visibility, timestampMs) < MIN_UNOCCLUDED_VISIBILITY;
    const scale = filterFrameHeightM(frameHeightM, timestampMs) / FULL_SHOULDER_TRAVEL_M;
    previous ??= { progress, shoulderY, position: progress };
    const step = isOccluded
      ? (shoulderY - previous.shoulderY) * scale
      : progress - previous.progress;
    previous = { progress, shoulderY, position: previous.position + step };
    return previous.position;
  };
}

/**
 * Returns a function that turns consecutive results of `measurePose` into samples. A sample's
 * `progress` gives the range of motion. Its `position`, in the same unit, gives the strokes.
 */
export function createSampler(lift) {
  const filterProgress = createSignalFilter();
  const estimatePosition = createOcclusionFallback();

  return function createSample({ joints, progress, visibility, viewAngleDeg }, timestampMs) {
    const sample = {
      timestampMs,
      progress: filterProgress(progress, timestampMs),
      visibility,
      viewAngleDeg,
      base: joints[lift.base.joint],
      frameHeightM: measureFrameHeightM(joints),
    };
    const position = lift.canPlatesHideLegs
      ? estimatePosition(sample, joints.shoulder)
      : Math.max(sample.progress, lift.minPosition);
    return { ...sample, position };
  };
}
