import { dirname } from 'node:path';
import { expect, test } from '@playwright/test';

/** Runs in the page. Returns the outputs of the prepared model and its source for one picture. */
async function runModelPair({ preparedUrl, sourceUrl, sizePx, normalizationMin }) {
  const pixels = new Uint8Array(4 * sizePx ** 2).map((_, index) => index % 251);
  const floats = Float32Array.from(pixels.filter((_, index) => index % 4 !== 3))
    .map((byte) => byte * Math.fround(1 / 255))
    .map((fraction) => normalizationMin + (1 - normalizationMin) * fraction);

  async function readOutputs(url, input) {
    const runModel = await globalThis.pipeline.loadLiteRtModel(url);
    return (await runModel(input)).map((output) => [...output]);
  }

  return {
    preparedOutputs: await readOutputs(preparedUrl, pixels),
    sourceOutputs: await readOutputs(sourceUrl, floats),
  };
}

async function runInBrowser(options) {
  const { openPipelinePage } = await import('../scripts/form-check/openPipelinePage.mjs');
  const { page, closePage } = await openPipelinePage(dirname(require.resolve('@mediapipe/pose')));
  return page.evaluate(runModelPair, options).finally(closePage);
}

test('the prepared detector has the outputs of its source', async () => {
  const { preparedOutputs, sourceOutputs } = await runInBrowser({
    preparedUrl: '/pose_detector.tflite',
    sourceUrl: '/pose_solution_packed_assets.data',
    sizePx: 224,
    normalizationMin: -1,
  });

  expect(preparedOutputs).toEqual(sourceOutputs);
});

test('the prepared landmark model has the landmarks and presence of its source', async () => {
  const { preparedOutputs, sourceOutputs } = await runInBrowser({
    preparedUrl: '/pose_landmarks.tflite',
    sourceUrl: '/pose_landmark_lite.tflite',
    sizePx: 256,
    normalizationMin: 0,
  });

  const [landmarks, presence, , , worldLandmarks] = sourceOutputs;
  expect(preparedOutputs).toEqual([landmarks, presence, worldLandmarks]);
});
