import clamp from 'lodash/clamp';
import times from 'lodash/times';
import { BLOCK_COUNT, BLOCK_GRID } from '../../../shared/utils/blockGrid';

const BLOCK_COLUMN_COUNT = 2;
const BLOCK_ROW_COUNT = 6;
const MARGIN_ROW_COUNT = 2;
const MAX_SHIFT_ROWS = 6;
const PENALTY_PER_ROW = 0.1;
const MAX_UNCHANGED_ERROR = 0.0005;
const MIN_CONTRAST = 0.00001;

/** The frame's mean luminance in each cell, from 0 to 1, row by row. */
export const LUMINANCE_GRID = {
  columnCount: BLOCK_GRID.columnCount * BLOCK_COLUMN_COUNT,
  rowCount: BLOCK_GRID.rowCount * BLOCK_ROW_COUNT + 2 * MARGIN_ROW_COUNT,
};

const { columnCount, rowCount } = LUMINANCE_GRID;
const BLOCKS = times(BLOCK_COUNT, (index) => ({
  row: MARGIN_ROW_COUNT + BLOCK_ROW_COUNT * Math.floor(index / BLOCK_GRID.columnCount),
  column: BLOCK_COLUMN_COUNT * (index % BLOCK_GRID.columnCount),
}));

/** Returns the mean squared difference between a block and what was `shift` rows below it. */
function measureError(grid, previousGrid, { row, column }, shift) {
  const offset = shift * columnCount;
  const startIndex = row * columnCount + column;
  const endIndex = startIndex + BLOCK_ROW_COUNT * columnCount;
  let sum = 0;
  for (let index = startIndex; index < endIndex; index += columnCount) {
    const leftDifference = grid[index] - previousGrid[index + offset];
    const rightDifference = grid[index + 1] - previousGrid[index + offset + 1];
    sum += leftDifference * leftDifference + rightDifference * rightDifference;
  }
  return sum / (BLOCK_COLUMN_COUNT * BLOCK_ROW_COUNT);
}

/** Of similar matches, as in a striped pattern, the penalty selects the nearest. */
function findBestShift(grid, previousGrid, block) {
  let bestShift = 0;
  let bestScore = Infinity;
  const minShift = Math.max(-MAX_SHIFT_ROWS, 1 - block.row);
  const maxShift = Math.min(MAX_SHIFT_ROWS, rowCount - BLOCK_ROW_COUNT - 1 - block.row);
  for (let shift = minShift; shift <= maxShift; shift += 1) {
    const penalty = 1 + PENALTY_PER_ROW * Math.abs(shift);
    const score = penalty * measureError(grid, previousGrid, block, shift);
    if (score < bestScore) {
      bestShift = shift;
      bestScore = score;
    }
  }
  return bestShift;
}

function matchBlock(grid, previousGrid, block, index) {
  const change = measureError(grid, previousGrid, block, 0);
  const shift = change > MAX_UNCHANGED_ERROR ? findBestShift(grid, previousGrid, block) : 0;
  const errorAbove = measureError(grid, previousGrid, block, shift - 1);
  const error = measureError(grid, previousGrid, block, shift);
  const errorBelow = measureError(grid, previousGrid, block, shift + 1);
  const contrast = (errorAbove + errorBelow) / 2 - error;
  if (contrast < MIN_CONTRAST) return null;

  // The vertex of the parabola through the three errors gives the fraction of a row.
  const fraction = clamp((errorAbove - errorBelow) / (4 * contrast), -0.5, 0.5);
  return {
    index,
    x: (block.column + BLOCK_COLUMN_COUNT / 2) / columnCount,
    riseRows: shift + fraction,
    change,
    contrast,
    error: Math.max(0, error - contrast * fraction ** 2),
  };
}

/**
 * Returns how far each textured block of `grid` has risen since `previousGrid`. `x` runs from 0
 * to 1. The block's mean squared difference is `change` without a shift and `error` with it, and
 * a miss by one row would add `contrast`.
 */
export function matchBlocks(grid, previousGrid) {
  return BLOCKS.map((block, index) => matchBlock(grid, previousGrid, block, index)).filter(Boolean);
}
