import clamp from 'lodash/clamp';
import { LUMINANCE_GRID } from '../src/services/pose/utils/matchBlocks';
import { interpolate } from '../src/shared/utils/signalMath';

const { columnCount, rowCount } = LUMINANCE_GRID;
const PLATE_RADIUS = 0.15;
const PLATE_EDGE_WIDTH = 0.03;
const PLATE_LUMINANCE = 0.05;

/**
 * Returns a textured wall with a dark plate whose centre is at `plateY`. The whole picture is moved
 * up by `cameraRise`. Both are in frame heights.
 */
export function drawLuminanceGrid({ plateY = Infinity, cameraRise = 0, wallContrast = 0.05 } = {}) {
  return Float32Array.from({ length: columnCount * rowCount }, (_, index) => {
    const x = ((index % columnCount) + 0.5) / columnCount;
    const y = (Math.floor(index / columnCount) + 0.5) / rowCount + cameraRise;
    const wallLuminance =
      0.6 + wallContrast * (Math.sin(23 * y + 9 * x) + Math.sin(37 * y - 31 * x));
    const insideDistance = PLATE_RADIUS - Math.hypot(x - 0.5, y - plateY);
    return interpolate(
      wallLuminance,
      PLATE_LUMINANCE,
      clamp(insideDistance / PLATE_EDGE_WIDTH, 0, 1),
    );
  });
}
