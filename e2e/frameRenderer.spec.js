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
const ORANGE = [255, 102, 0, 255];
const BLACK = [0, 0, 0, 255];

let pipelinePage;
const readValues = (options) => pipelinePage.page.evaluate(readFromPicture, options);

test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  const { openPipelinePage } = await import('../scripts/form-check/openPipelinePage.mjs');
  pipelinePage = await openPipelinePage();
});

test.afterAll(() => pipelinePage.closePage());

test('the shaders return a region as RGBA bytes, top row first', async () => {
  const pixels = await readValues({
    methodName: 'readFrameRegion',
    parameters: [FRAME_REGION, 2],
  });

  expect(pixels).toEqual([...ORANGE, ...BLACK, ...BLACK, ...BLACK]);
});

test('the shaders mirror a region', async () => {
  const pixels = await readValues({
    methodName: 'readFrameRegion',
    parameters: [FRAME_REGION, 2],
    shouldFlipX: true,
  });

  expect(pixels).toEqual([...BLACK, ...ORANGE, ...BLACK, ...BLACK]);
});

test('the shaders return the luminance grid, top row first', async () => {
  const grid = await readValues({ methodName: 'readLuminance', parameters: [] });

  expect([grid[0], grid[31], grid.at(-32)]).toEqual([0.47, 0, 0]);
});
