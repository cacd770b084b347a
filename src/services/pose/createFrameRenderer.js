import memoize from 'lodash/memoize';
import { CROP_SHADER, PREVIEW_SHADER, VERTEX_SHADER } from './shaders';
import { createRegionProjection } from './utils/regions';

const CHANNEL_COUNT = 3;
const COVERING_TRIANGLE = [0, 0, 2, 0, 0, 2];

function createProgram(gl, fragmentSource) {
  const program = gl.createProgram();
  for (const [type, source] of [
    [gl.VERTEX_SHADER, VERTEX_SHADER],
    [gl.FRAGMENT_SHADER, fragmentSource],
  ]) {
    const shader = gl.createShader(type);
    gl.shaderSource(shader, source);
    gl.compileShader(shader);
    gl.attachShader(program, shader);
  }
  gl.linkProgram(program);
  if (!gl.getProgramParameter(program, gl.LINK_STATUS))
    throw new Error(`Shader program failed to link: ${gl.getProgramInfoLog(program)}`);

  // In expo-gl, getUniformLocation blocks on the GL thread.
  return { program, getUniform: memoize((name) => gl.getUniformLocation(program, name)) };
}

function bindCoveringTriangle(gl) {
  gl.bindBuffer(gl.ARRAY_BUFFER, gl.createBuffer());
  gl.bufferData(gl.ARRAY_BUFFER, new Float32Array(COVERING_TRIANGLE), gl.STATIC_DRAW);
  gl.enableVertexAttribArray(0);
  gl.vertexAttribPointer(0, 2, gl.FLOAT, false, 0, 0);
}

function createCropTarget(gl, sizePx) {
  const width = CHANNEL_COUNT * sizePx;
  const texture = gl.createTexture();
  gl.bindTexture(gl.TEXTURE_2D, texture);
  gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA8, width, sizePx, 0, gl.RGBA, gl.UNSIGNED_BYTE, null);
  const framebuffer = gl.createFramebuffer();
  gl.bindFramebuffer(gl.FRAMEBUFFER, framebuffer);
  gl.framebufferTexture2D(gl.FRAMEBUFFER, gl.COLOR_ATTACHMENT0, gl.TEXTURE_2D, texture, 0);
  return { framebuffer, width, height: sizePx, tensor: new Float32Array(width * sizePx) };
}

// iOS supplies a new texture for each frame, so the binding and parameters never carry over.
function bindFrameTexture(gl, texture) {
  gl.bindTexture(gl.TEXTURE_2D, texture);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MIN_FILTER, gl.LINEAR);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_S, gl.CLAMP_TO_EDGE);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_T, gl.CLAMP_TO_EDGE);
}

/**
 * Draws the preview and the model inputs from the camera's `texture`. `shouldFlipX` applies to
 * both, so landmarks always have the orientation of the preview.
 */
export function createFrameRenderer(gl, { texture, aspectRatio, shouldFlipX }) {
  const previewProgram = createProgram(gl, PREVIEW_SHADER);
  const cropProgram = createProgram(gl, CROP_SHADER);
  const getCropTarget = memoize((sizePx) => createCropTarget(gl, sizePx));
  bindCoveringTriangle(gl);
  // Dithering would alter the bytes of the packed floats.
  gl.disable(gl.DITHER);

  function convertToTexturePoint({ x, y }) {
    return { x: shouldFlipX ? 1 - x / aspectRatio : x / aspectRatio, y };
  }

  function drawArea({ getUniform }, { framebuffer, width, height }, projectToFrame) {
    const origin = convertToTexturePoint(projectToFrame(0, 0));
    const topRight = convertToTexturePoint(projectToFrame(1, 0));
    const bottomLeft = convertToTexturePoint(projectToFrame(0, 1));
    gl.uniform2f(getUniform('origin'), origin.x, origin.y);
    gl.uniform2f(getUniform('xAxis'), topRight.x - origin.x, topRight.y - origin.y);
    gl.uniform2f(getUniform('yAxis'), bottomLeft.x - origin.x, bottomLeft.y - origin.y);
    gl.bindFramebuffer(gl.FRAMEBUFFER, framebuffer);
    gl.viewport(0, 0, width, height);
    bindFrameTexture(gl, texture);
    gl.drawArrays(gl.TRIANGLES, 0, COVERING_TRIANGLE.length / 2);
  }

  /** Covers the drawing buffer with the frame, cropping both ends of the longer axis equally. */
  function drawPreview() {
    const { drawingBufferWidth: width, drawingBufferHeight: height } = gl;
    const scale = Math.max(width / aspectRatio, height);
    gl.useProgram(previewProgram.program);
    drawArea(previewProgram, { framebuffer: null, width, height }, (viewX, viewY) => ({
      x: aspectRatio / 2 + ((viewX - 0.5) * width) / scale,
      y: 0.5 + ((viewY - 0.5) * height) / scale,
    }));
  }

  /** Returns `region` as RGB floats from `normalizationMin` to 1. The array is reused. */
  function readFrameRegion(region, sizePx, normalizationMin) {
    const target = getCropTarget(sizePx);
    gl.useProgram(cropProgram.program);
    gl.uniform1f(cropProgram.getUniform('sizePx'), sizePx);
    gl.uniform1f(cropProgram.getUniform('normalizationMin'), normalizationMin);
    drawArea(cropProgram, target, createRegionProjection(region));
    const bytes = new Uint8Array(target.tensor.buffer);
    gl.readPixels(0, 0, target.width, target.height, gl.RGBA, gl.UNSIGNED_BYTE, bytes);
    return target.tensor;
  }

  return { aspectRatio, drawPreview, readFrameRegion };
}
