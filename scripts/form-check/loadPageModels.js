import once from 'lodash/once';
import { loadLiteRtModel } from '../../dev/pose/loadLiteRtModel';

export const loadPageModels = once(async () => ({
  runDetector: await loadLiteRtModel('/pose_detector.tflite'),
  runLandmarks: await loadLiteRtModel('/pose_landmarks.tflite'),
}));
