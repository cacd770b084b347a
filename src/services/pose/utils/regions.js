// Frame coordinates are in frame heights: y runs from 0 (top) to 1, and x from 0 to the aspect
// ratio. A region is a rotated square, `{ x, y, size, rotation }`, whose centre is (x, y).

import { measureDistance } from '../../../shared/utils/signalMath';

const BODY_REGION_SCALE = 2.5;
const MAX_SAME_PERSON_OFFSET = 0.25;

/** Returns the upright region of side `size` at the centre of the frame. */
export function getCenteredRegion(aspectRatio, size) {
  return { x: aspectRatio / 2, y: 0.5, size, rotation: 0 };
}

/** Returns the crop that BlazePose expects: centred on `hipCenter`, with `headTop` straight up. */
export function getBodyRegion(hipCenter, headTop) {
  const deltaX = headTop.x - hipCenter.x;
  const deltaY = headTop.y - hipCenter.y;
  return {
    x: hipCenter.x,
    y: hipCenter.y,
    size: BODY_REGION_SCALE * Math.hypot(deltaX, deltaY),
    rotation: Math.atan2(deltaX, -deltaY),
  };
}

/** Returns a function from coordinates within `region` (0 to 1) to frame coordinates. */
export function createRegionProjection({ x, y, size, rotation }) {
  const scaledCosine = size * Math.cos(rotation);
  const scaledSine = size * Math.sin(rotation);
  return (regionX, regionY) => ({
    x: x + (regionX - 0.5) * scaledCosine - (regionY - 0.5) * scaledSine,
    y: y + (regionX - 0.5) * scaledSine + (regionY - 0.5) * scaledCosine,
  });
}

export function isSamePerson(firstRegion, secondRegion) {
  const size = Math.max(firstRegion.size, secondRegion.size);
  return measureDistance(firstRegion, secondRegion) < MAX_SAME_PERSON_OFFSET * size;
}
