import { createSyntheticPoseEstimator } from '../dev/pose/createSyntheticPoseEstimator';

/** Returns the synthetic `poseEstimator` service, and the mutable `settings` that it reads. */
export function createTestPoseEstimator(poseScenario) {
  const settings = { poseScenario };
  return { settings, poseEstimator: createSyntheticPoseEstimator(() => settings) };
}
