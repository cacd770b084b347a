/** scripts/form-check/prepareModels.mjs writes these files when the packages are installed. */
export const MODEL_ASSETS = {
  detector: require('../../../assets/models/pose_detector.tflite'),
  landmarks: require('../../../assets/models/pose_landmarks.tflite'),
};
