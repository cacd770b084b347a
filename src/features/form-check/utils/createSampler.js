import { createMedianFilter, createSignalFilter } from './filters';

const CONTEXT_WINDOW_MS = 1500;
const MIN_UNOCCLUDED_VISIBILITY = 0.95;

/**
 * Behind a plate the model misplaces the legs, but its shoulders still follow the bar. Their
 * movement in the picture then continues the signal, which is only valid for a still camera.
 */
function createOcclusionFallback() {
  const filterShoulderY = createSignalFilter();
  const filterVisibility = createMedianFilter(CONTEXT_WINDOW_MS);
  const filterFrameHeightM = createMedianFilter(CONTEXT_WINDOW_MS);
  let previous = null;

  return function correctHeight({ timestampMs, heightM, visibility, frameHeightM, joints }) {
    const shoulderY = filterShoulderY(joints.shoulder.y, timestampMs);
    const steadyFrameHeightM = filterFrameHeightM(frameHeightM, timestampMs);
    const isOccluded = filterVisibility(visibility, timestampMs) < MIN_UNOCCLUDED_VISIBILITY;
    previous ??= { heightM, shoulderY, correctedHeightM: heightM };
    const riseM = isOccluded
      ? (previous.shoulderY - shoulderY) * steadyFrameHeightM
      : heightM - previous.heightM;
    previous = { heightM, shoulderY, correctedHeightM: previous.correctedHeightM + riseM };
    return previous.correctedHeightM;
  };
}

/** Returns a function that turns consecutive results of `measurePose` into filtered samples. */
export function createSampler(lift) {
  const filterHeight = createSignalFilter();
  const filterProgress = createSignalFilter();
  const correctHeight = createOcclusionFallback();

  return function createSample(measurement, timestampMs) {
    const sample = {
      ...measurement,
      timestampMs,
      heightM: filterHeight(measurement.heightM, timestampMs),
      progress: filterProgress(measurement.progress, timestampMs),
    };
    return lift.canPlatesHideLegs ? { ...sample, heightM: correctHeight(sample) } : sample;
  };
}
