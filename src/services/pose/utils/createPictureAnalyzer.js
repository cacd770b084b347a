import mean from 'lodash/mean';
import { BLOCK_COUNT } from '../../../shared/utils/blockGrid';
import { calculateWeightedMedian } from '../../../shared/utils/signalMath';
import { LUMINANCE_GRID, matchBlocks } from './matchBlocks';

// A slow lift moves too little between consecutive frames, and any lift too far across a long gap.
const MIN_INTERVAL_MS = 90;
const MAX_INTERVAL_MS = 400;
const NOISE_ERROR = 0.0005;
const ERROR_TO_CONTRAST_RATIO = 4;
const NOISE_LUMINANCE = 0.005;
const BLANK_BLOCK_WEIGHT = 0.3;

/**
 * Most clearly matched blocks are background, so their median is the camera's own movement. Blocks
 * without texture count as still, or else a lifter before a blank wall would be the majority.
 */
function measureCameraRiseRows(blocks) {
  return calculateWeightedMedian([
    { value: 0, weight: BLANK_BLOCK_WEIGHT * (BLOCK_COUNT - blocks.length) },
    ...blocks.map(({ riseRows, contrast, error }) => ({
      value: riseRows,
      weight: contrast / (contrast + ERROR_TO_CONTRAST_RATIO * error + NOISE_ERROR),
    })),
  ]);
}

function listMovingBlocks(blocks, aspectRatio, elapsedMs) {
  const cameraRiseRows = measureCameraRiseRows(blocks);
  return blocks
    .map(({ index, x, riseRows, change, contrast, error }) => {
      const ownRiseRows = riseRows - cameraRiseRows;
      const explainedChange = Math.sqrt(Math.min(change, contrast * ownRiseRows ** 2));
      return {
        index,
        x: x * aspectRatio,
        speed: ownRiseRows / LUMINANCE_GRID.rowCount / (elapsedMs / 1000),
        weight: explainedChange - Math.sqrt(error) - NOISE_LUMINANCE,
      };
    })
    .filter(({ weight }) => weight > 0);
}

/**
 * Returns a function that describes the camera's picture as `{ brightness, isFrozen, movingBlocks }`.
 * A block moves up or down against the background. Its `speed` is in frame heights a second,
 * upwards, and its `weight` is the change of luminance that this movement explains.
 */
export function createPictureAnalyzer({ readLuminance, aspectRatio }) {
  let reference = { grid: null, timestampMs: -Infinity };
  let analysis = { brightness: 0 };

  return function analyzePicture(timestampMs) {
    const elapsedMs = timestampMs - reference.timestampMs;
    if (elapsedMs < MIN_INTERVAL_MS) return analysis;

    const grid = readLuminance().slice();
    const brightness = mean(grid);
    const blocks = elapsedMs <= MAX_INTERVAL_MS ? matchBlocks(grid, reference.grid) : [];
    reference = { grid, timestampMs };
    analysis = {
      brightness,
      // No event announces a camera frame. Sensor noise changes the brightness of each new one,
      // whereas a texture that is still empty stays at 0, and a frozen one at its last value.
      isFrozen: brightness === analysis.brightness,
      movingBlocks: listMovingBlocks(blocks, aspectRatio, elapsedMs),
    };
    return analysis;
  };
}
