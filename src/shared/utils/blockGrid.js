/** The blocks in which a camera frame's movement is measured. A block's index counts row by row. */
export const BLOCK_GRID = { columnCount: 16, rowCount: 10 };
export const BLOCK_COUNT = BLOCK_GRID.columnCount * BLOCK_GRID.rowCount;
