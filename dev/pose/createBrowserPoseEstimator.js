import { Asset } from 'expo-asset';
import memoize from 'lodash/memoize';
import { MODEL_ASSETS } from '../../src/services/pose/modelAssets';
import { createSyntheticPoseEstimator, SCENARIO_NAMES } from './createSyntheticPoseEstimator';
import { loadLiteRtModel } from './loadLiteRtModel';
import { WebcamPoseCamera } from './WebcamPoseCamera';

export const POSE_CONTROLS = [
  { name: 'poseSource', label: 'Form check camera', values: ['syntheticLifter', 'webcam'] },
  { name: 'poseScenario', label: 'Synthetic lifter', values: SCENARIO_NAMES },
];

// WebAssembly memory is not garbage collected, so each model is loaded once.
const loadModel = memoize((asset) => loadLiteRtModel(Asset.fromModule(asset).uri));

const webcamEstimator = {
  loadModels: async () => ({
    runDetector: await loadModel(MODEL_ASSETS.detector),
    runLandmarks: await loadModel(MODEL_ASSETS.landmarks),
  }),
  PoseCamera: WebcamPoseCamera,
};

/** The real models on the webcam, or the synthetic lifter, as the `poseSource` setting selects. */
export function createBrowserPoseEstimator(getSettings) {
  const syntheticEstimator = createSyntheticPoseEstimator(getSettings);
  const selectEstimator = () =>
    getSettings().poseSource === 'webcam' ? webcamEstimator : syntheticEstimator;

  function SelectedPoseCamera(props) {
    const estimator = selectEstimator();
    return <estimator.PoseCamera {...props} />;
  }

  return { loadModels: () => selectEstimator().loadModels(), PoseCamera: SelectedPoseCamera };
}
