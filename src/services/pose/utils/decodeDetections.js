import { createRegionProjection, getBodyRegion } from './regions';

export const DETECTOR_INPUT_SIZE_PX = 224;

const ANCHOR_GRIDS = [
  { cellsPerSide: 28, anchorsPerCell: 2 },
  { cellsPerSide: 14, anchorsPerCell: 2 },
  { cellsPerSide: 7, anchorsPerCell: 6 },
];
const VALUES_PER_BOX = 12;
const HIP_CENTER_OFFSET = 4;
const HEAD_TOP_OFFSET = 6;
const MIN_SCORE_LOGIT = 0;

function getAnchor(anchorIndex) {
  let index = anchorIndex;
  for (const { cellsPerSide, anchorsPerCell } of ANCHOR_GRIDS) {
    const cellIndex = Math.floor(index / anchorsPerCell);
    if (cellIndex < cellsPerSide ** 2) {
      return {
        x: ((cellIndex % cellsPerSide) + 0.5) / cellsPerSide,
        y: (Math.floor(cellIndex / cellsPerSide) + 0.5) / cellsPerSide,
      };
    }
    index -= cellsPerSide ** 2 * anchorsPerCell;
  }
  throw new RangeError(`anchorIndex is outside the anchor grids, received ${anchorIndex}`);
}

/** Returns `{ scoreLogit, region }` for each anchor at which the detector found a person. */
export function decodeDetections([boxes, scoreLogits], inputRegion) {
  const projectToFrame = createRegionProjection(inputRegion);

  function decodeKeypoint(anchorIndex, valueOffset) {
    const anchor = getAnchor(anchorIndex);
    const offset = anchorIndex * VALUES_PER_BOX + valueOffset;
    return projectToFrame(
      anchor.x + boxes[offset] / DETECTOR_INPUT_SIZE_PX,
      anchor.y + boxes[offset + 1] / DETECTOR_INPUT_SIZE_PX,
    );
  }

  const detections = [];
  for (let index = 0; index < scoreLogits.length; index += 1) {
    if (scoreLogits[index] <= MIN_SCORE_LOGIT) continue;
    detections.push({
      scoreLogit: scoreLogits[index],
      region: getBodyRegion(
        decodeKeypoint(index, HIP_CENTER_OFFSET),
        decodeKeypoint(index, HEAD_TOP_OFFSET),
      ),
    });
  }
  return detections;
}
