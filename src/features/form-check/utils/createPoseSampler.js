import { createSignalFilter } from './filters';

/** Returns a function that turns consecutive results of `measurePose` into filtered samples. */
export function createPoseSampler() {
  const filterHeight = createSignalFilter();
  const filterProgress = createSignalFilter();

  return function createSample({ timestampMs, presence }, measurement) {
    return {
      ...measurement,
      presence,
      timestampMs,
      heightM: filterHeight(measurement.heightM, timestampMs),
      progress: filterProgress(measurement.progress, timestampMs),
    };
  };
}
