import { loadTfliteModel } from './loadTfliteModel';
import { MODEL_ASSETS } from './modelAssets';
import { PoseCamera } from './PoseCamera';

/**
 * `loadModels()` resolves to the `models` of `<PoseCamera models target facing onFrame onError />`,
 * which fills its parent with the preview and passes each tracked frame to `onFrame`.
 */
export const poseEstimator = {
  loadModels: async () => ({
    runDetector: await loadTfliteModel(MODEL_ASSETS.detector),
    runLandmarks: await loadTfliteModel(MODEL_ASSETS.landmarks),
  }),
  PoseCamera,
};
