import { calculateMedian } from '../../../shared/utils/signalMath';

const STEP_COUNT = 4;
const NOMINAL_CAMERA_DISTANCE_M = 3;

/** Extrapolates the median step, so that a tracking error or a knocked phone is not movement. */
function measureSteadyChange(samples, measureStep) {
  const lag = Math.max(1, Math.floor(samples.length / STEP_COUNT));
  const steps = samples.slice(lag).map((sample, index) => measureStep(samples[index], sample));
  return Math.abs((calculateMedian(steps) * (samples.length - 1)) / lag);
}

/** Returns how far `jointName` moved along the picture's `axis` during `samples`. */
export function measureDriftM(samples, jointName, axis) {
  return measureSteadyChange(
    samples,
    (from, to) => (to.joints[jointName][axis] - from.joints[jointName][axis]) * to.frameHeightM,
  );
}

/** Returns how far the lifter moved over the floor. Their change in size gives the depth. */
export function measureWalkedDistanceM(samples) {
  const relativeDepthChange = measureSteadyChange(samples, (from, to) =>
    Math.log(to.frameHeightM / from.frameHeightM),
  );
  const depthChangeM = relativeDepthChange * NOMINAL_CAMERA_DISTANCE_M;
  return Math.hypot(measureDriftM(samples, 'hip', 'x'), depthChangeM);
}
