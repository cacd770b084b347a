// The functions that the evaluation, the benchmark and the tests call inside Chromium.
export { createVideoRenderer } from '../../dev/pose/createVideoRenderer';
export { loadLiteRtModel } from '../../dev/pose/loadLiteRtModel';
export { countClipReps } from './countClipReps';
export { measurePipelineFps } from './measurePipelineFps';
