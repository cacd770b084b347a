import { drawLuminanceGrid } from '../../../../test/drawLuminanceGrid';
import { calculateWeightedMedian } from '../../../shared/utils/signalMath';
import { createPictureAnalyzer } from './createPictureAnalyzer';

/** Returns the analysis of the second of two scenes. */
function analyzeScenes(firstScene, secondScene, intervalMs = 100) {
  const grids = [firstScene, secondScene].map((scene) => drawLuminanceGrid(scene));
  const analyzePicture = createPictureAnalyzer({
    readLuminance: () => grids.shift(),
    aspectRatio: 1,
  });
  analyzePicture(0);
  return analyzePicture(intervalMs);
}

function getSpeed({ movingBlocks }) {
  return calculateWeightedMedian(
    movingBlocks.map(({ speed, weight }) => ({ value: speed, weight })),
  );
}

test.each([
  [0.45, 0.5],
  [0.495, 0.05],
  [0.53, -0.3],
])('a plate that moves from y = 0.5 to %f in 100 ms has the speed %f', (plateY, speed) => {
  const analysis = analyzeScenes({ plateY: 0.5 }, { plateY });

  expect(Math.abs(getSpeed(analysis) / speed - 1)).toBeLessThan(0.2);
});

test("a camera's tilt is not taken for a moving load", () => {
  const analysis = analyzeScenes({ plateY: 0.5 }, { plateY: 0.5, cameraRise: 0.03 });

  expect(getSpeed(analysis)).toBeCloseTo(0, 1);
});

test("a plate's speed excludes the camera's tilt", () => {
  const analysis = analyzeScenes({ plateY: 0.5 }, { plateY: 0.47, cameraRise: 0.03 });

  expect(getSpeed(analysis)).toBeCloseTo(0.3, 1);
});

test('a plate before a blank wall is not taken for a moving camera', () => {
  const analysis = analyzeScenes(
    { plateY: 0.5, wallContrast: 0 },
    { plateY: 0.47, wallContrast: 0 },
  );

  expect(getSpeed(analysis)).toBeCloseTo(0.3, 1);
});

test('reports no movement across a gap of a second', () => {
  expect(analyzeScenes({ plateY: 0.5 }, { plateY: 0.45 }, 1000).movingBlocks).toEqual([]);
});

test('an unchanged picture is frozen', () => {
  expect(analyzeScenes({ plateY: 0.5 }, { plateY: 0.5 }).isFrozen).toBe(true);
});
