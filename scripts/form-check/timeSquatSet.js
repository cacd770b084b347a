import mean from 'lodash/mean';
import { buildFrame, getSetDurationMs, getSetProgress } from '../../dev/pose/syntheticLifter';
import { createCounterStore } from '../../src/features/form-check/utils/createCounterStore';
import { createPoseTracker } from '../../src/services/pose/utils/createPoseTracker';
import { createFakePoseModels } from '../../test/createFakePoseModels';

const REP_RANGES = Array(10).fill(1);
const FRAME_INTERVAL_MS = 1000 / 30;
// Shaders and WebAssembly are compiled during these, before the first rep.
const WARM_UP_FRAME_COUNT = 30;

/**
 * Returns the mean milliseconds a frame over a set of synthetic squats. The optional `renderer`
 * and `models` run for their cost alone, which does not depend on the picture.
 */
export async function timeSquatSet({ renderer, models } = {}) {
  const store = createCounterStore('squat');
  const fake = createFakePoseModels();
  let fakeModelMs = 0;
  let luminanceGrid = null;

  const createModelRunner = (name) => async (input) => {
    await models?.[name](input);
    const startMs = performance.now();
    const outputs = await fake.models[name]();
    fakeModelMs += performance.now() - startMs;
    return outputs;
  };

  const tracker = createPoseTracker({
    aspectRatio: 3 / 4,
    target: store.getState().target,
    models: {
      runDetector: createModelRunner('runDetector'),
      runLandmarks: createModelRunner('runLandmarks'),
    },
    readFrameRegion(...parameters) {
      const fakeInput = fake.readFrameRegion(...parameters);
      return renderer?.readFrameRegion(...parameters) ?? fakeInput;
    },
    readLuminance() {
      renderer?.readLuminance();
      return luminanceGrid;
    },
  });

  const durationsMs = [];
  const endMs = getSetDurationMs(REP_RANGES.length);
  for (let timestampMs = 0; timestampMs < endMs; timestampMs += FRAME_INTERVAL_MS) {
    const progress = getSetProgress(REP_RANGES, timestampMs);
    fake.setPoses([buildFrame({ liftId: 'squat', progress }).pose]);
    luminanceGrid = fake.readLuminance();
    fakeModelMs = 0;

    const startMs = performance.now();
    renderer?.drawPreview();
    store.getState().processFrame(await tracker.trackFrame(timestampMs));
    durationsMs.push(performance.now() - startMs - fakeModelMs);
  }

  const repCount = store.getState().reps.length;
  if (repCount !== REP_RANGES.length)
    throw new Error(`repCount must be ${REP_RANGES.length}, received ${repCount}`);
  return mean(durationsMs.slice(WARM_UP_FRAME_COUNT));
}
