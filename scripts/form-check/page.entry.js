// The functions that the evaluation, the benchmark and the model test call inside Chromium.
export { loadLiteRtModel } from '../../dev/pose/loadLiteRtModel';
export { countClipReps } from './countClipReps';
export { measurePipelineFps } from './measurePipelineFps';
