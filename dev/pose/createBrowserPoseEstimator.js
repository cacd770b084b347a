export const POSE_CONTROLS = [];

export function createBrowserPoseEstimator() {
  return {};
}
