export const poseEstimator = {};
