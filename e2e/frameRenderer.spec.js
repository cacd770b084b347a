import { expect, test } from '@playwright/test';

/** Runs in the page. The picture is black, except for rgb(255, 102, 0) in its top left quarter. */
function readFromPicture({ methodName, parameters, shouldFlipX }) {
  const picture = new OffscreenCanvas(64, 64);
  const context = picture.getContext('2d', { alpha: false });
  context.fillStyle = 'rgb(255, 102, 0)';
  context.fillRect(0, 0, 32, 32);

  const canvas = new OffscreenCanvas(1, 1);
  const renderer = globalThis.pipeline.createVideoRenderer({
    getImage: () => picture,
    aspectRatio: 1,
    canvas,
    shouldFlipX,
  });
  renderer.drawPreview();
  return Array.from(renderer[methodName](...parameters), (value) => Number(value.toFixed(2)));
}

const FRAME_REGION = { x: 0.5, y: 0.5, size: 1, rotation: 0 };

let pipelinePage;
const readTensor = (options) => pipelinePage.page.evaluate(readFromPicture, options);

test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  const { openPipelinePage } = await import('../scripts/form-check/openPipelinePage.mjs');
  pipelinePage = await openPipelinePage();
});

test.afterAll(() => pipelinePage.closePage());

test('the shaders return a region as normalized RGB floats, top row first', async () => {
  const tensor = await readTensor({
    methodName: 'readFrameRegion',
    parameters: [FRAME_REGION, 2, -1],
  });

  expect(tensor).toEqual([1, -0.2, -1, ...Array(9).fill(-1)]);
});

test('the shaders mirror a region', async () => {
  const tensor = await readTensor({
    methodName: 'readFrameRegion',
    parameters: [FRAME_REGION, 2, 0],
    shouldFlipX: true,
  });

  expect(tensor.slice(0, 6)).toEqual([0, 0, 0, 1, 0.4, 0]);
});

test('the shaders return the luminance grid, top row first', async () => {
  const grid = await readTensor({ methodName: 'readLuminance', parameters: [] });

  expect([grid[0], grid[31], grid.at(-32)]).toEqual([0.47, 0, 0]);
});
