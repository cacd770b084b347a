import { calculateMedian, interpolate } from '../../../shared/utils/signalMath';

// Pauses blur both ends of a stroke, so only the middle 80% of its travel is timed. That takes
// 59% of a sinusoidal movement's time and 80% of a uniform one's.
const EDGE_TRAVEL_FRACTION = 0.1;
const TIMED_DURATION_FRACTION = 0.7;

const DRIFT_STEP_COUNT = 4;
const NOMINAL_CAMERA_DISTANCE_M = 3;

/**
 * Returns the moving part of `stroke` as `{ samples, startMs, endMs, durationSec }`, or null when
 * it began before the oldest sample of `history`.
 */
export function findMovement({ from, to }, history) {
  const getFraction = (sample) => (sample.position - from.position) / (to.position - from.position);
  const strokeSamples = history.filter(
    ({ timestampMs }) => timestampMs >= from.timestampMs && timestampMs <= to.timestampMs,
  );
  const startIndex = strokeSamples.findLastIndex(
    (sample) => getFraction(sample) <= EDGE_TRAVEL_FRACTION,
  );
  if (startIndex === -1) return null;
  const endIndex = strokeSamples.findIndex(
    (sample, index) => index > startIndex && getFraction(sample) >= 1 - EDGE_TRAVEL_FRACTION,
  );

  function findCrossingMs(before, after, fraction) {
    const weight = (fraction - getFraction(before)) / (getFraction(after) - getFraction(before));
    return interpolate(before.timestampMs, after.timestampMs, weight);
  }

  const samples = strokeSamples.slice(startIndex, endIndex + 1);
  const startMs = findCrossingMs(samples[0], samples[1], EDGE_TRAVEL_FRACTION);
  const endMs = findCrossingMs(samples.at(-2), samples.at(-1), 1 - EDGE_TRAVEL_FRACTION);
  return {
    samples,
    startMs,
    endMs,
    durationSec: (endMs - startMs) / 1000 / TIMED_DURATION_FRACTION,
  };
}

/** Extrapolates the median step, so that a tracking error or a knocked phone is not movement. */
function measureSteadyChange(samples, measureStep) {
  const lag = Math.max(1, Math.floor(samples.length / DRIFT_STEP_COUNT));
  const steps = samples.slice(lag).map((sample, index) => measureStep(samples[index], sample));
  return (calculateMedian(steps) * (samples.length - 1)) / lag;
}

function measureShiftM(samples, axis) {
  return measureSteadyChange(
    samples,
    (from, to) => (to.base[axis] - from.base[axis]) * to.frameHeightM,
  );
}

/** Returns how far the base joint moved across the picture during `samples`. */
export function measureBaseDriftM(samples) {
  return Math.hypot(measureShiftM(samples, 'x'), measureShiftM(samples, 'y'));
}

/** Returns how far the lifter moved over the floor. Their change in size gives the depth. */
export function measureWalkedDistanceM(samples) {
  const relativeDepthChange = measureSteadyChange(samples, (from, to) =>
    Math.log(to.frameHeightM / from.frameHeightM),
  );
  return Math.hypot(measureShiftM(samples, 'x'), relativeDepthChange * NOMINAL_CAMERA_DISTANCE_M);
}
