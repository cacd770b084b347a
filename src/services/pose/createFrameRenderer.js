import memoize from 'lodash/memoize';
import {
  bindCoveringTriangle,
  createProgram,
  createRenderTarget,
  drawTexture,
  readTarget,
} from './glResources';
import { AREA_SHADER, LUMINANCE_SHADER } from './shaders';
import { LUMINANCE_GRID } from './utils/matchBlocks';
import { createRegionProjection } from './utils/regions';

/**
 * Draws the preview and the model inputs from the camera's `texture`. `shouldFlipX` applies to
 * both, so landmarks always have the orientation of the preview.
 */
export function createFrameRenderer(gl, { texture, aspectRatio, shouldFlipX }) {
  const { columnCount, rowCount } = LUMINANCE_GRID;
  const areaProgram = createProgram(gl, AREA_SHADER);
  const luminanceProgram = createProgram(gl, LUMINANCE_SHADER);
  const luminanceTarget = createRenderTarget(gl, columnCount, rowCount);
  const getRegionTarget = memoize((sizePx) => createRenderTarget(gl, sizePx, sizePx));
  bindCoveringTriangle(gl);
  // Dithering would alter the bytes of the packed floats.
  gl.disable(gl.DITHER);

  function convertToTexturePoint({ x, y }) {
    return { x: shouldFlipX ? 1 - x / aspectRatio : x / aspectRatio, y };
  }

  function drawArea({ getUniform }, target, projectToFrame) {
    const origin = convertToTexturePoint(projectToFrame(0, 0));
    const topRight = convertToTexturePoint(projectToFrame(1, 0));
    const bottomLeft = convertToTexturePoint(projectToFrame(0, 1));
    gl.uniform2f(getUniform('origin'), origin.x, origin.y);
    gl.uniform2f(getUniform('xAxis'), topRight.x - origin.x, topRight.y - origin.y);
    gl.uniform2f(getUniform('yAxis'), bottomLeft.x - origin.x, bottomLeft.y - origin.y);
    drawTexture(gl, texture, target);
  }

  /** Covers the drawing buffer with the frame, cropping both ends of the longer axis equally. */
  function drawPreview() {
    const { drawingBufferWidth: width, drawingBufferHeight: height } = gl;
    const scale = Math.max(width / aspectRatio, height);
    gl.useProgram(areaProgram.program);
    // The drawing buffer's first row is at the bottom of the view.
    drawArea(areaProgram, { framebuffer: null, width, height }, (bufferX, bufferY) => ({
      x: aspectRatio / 2 + ((bufferX - 0.5) * width) / scale,
      y: 0.5 + ((0.5 - bufferY) * height) / scale,
    }));
  }

  /** Returns `region` as RGBA bytes, the input of the models. The array is reused. */
  function readFrameRegion(region, sizePx) {
    const target = getRegionTarget(sizePx);
    gl.useProgram(areaProgram.program);
    drawArea(areaProgram, target, createRegionProjection(region));
    return readTarget(gl, target);
  }

  /** Returns the whole frame as a LUMINANCE_GRID. The array is reused. */
  function readLuminance() {
    gl.useProgram(luminanceProgram.program);
    gl.uniform2f(luminanceProgram.getUniform('cellSize'), 1 / columnCount, 1 / rowCount);
    drawArea(luminanceProgram, luminanceTarget, (x, y) => ({ x: x * aspectRatio, y }));
    return new Float32Array(readTarget(gl, luminanceTarget).buffer);
  }

  return { aspectRatio, drawPreview, readFrameRegion, readLuminance };
}
