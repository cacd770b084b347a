import memoize from 'lodash/memoize';
import { VERTEX_SHADER } from './shaders';

const COVERING_TRIANGLE = [0, 0, 2, 0, 0, 2];
const BYTES_PER_PIXEL = 4;

export function createProgram(gl, fragmentSource) {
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

/** Returns an RGBA8 render target, with the `pixels` array that readTarget fills. */
export function createRenderTarget(gl, width, height) {
  const texture = gl.createTexture();
  gl.bindTexture(gl.TEXTURE_2D, texture);
  gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA8, width, height, 0, gl.RGBA, gl.UNSIGNED_BYTE, null);
  const framebuffer = gl.createFramebuffer();
  gl.bindFramebuffer(gl.FRAMEBUFFER, framebuffer);
  gl.framebufferTexture2D(gl.FRAMEBUFFER, gl.COLOR_ATTACHMENT0, gl.TEXTURE_2D, texture, 0);
  return { framebuffer, width, height, pixels: new Uint8Array(BYTES_PER_PIXEL * width * height) };
}

export function bindCoveringTriangle(gl) {
  gl.bindBuffer(gl.ARRAY_BUFFER, gl.createBuffer());
  gl.bufferData(gl.ARRAY_BUFFER, new Float32Array(COVERING_TRIANGLE), gl.STATIC_DRAW);
  gl.enableVertexAttribArray(0);
  gl.vertexAttribPointer(0, 2, gl.FLOAT, false, 0, 0);
}

/** Runs the current program on `sourceTexture` for every texel of the target. */
export function drawTexture(gl, sourceTexture, { framebuffer, width, height }) {
  gl.bindFramebuffer(gl.FRAMEBUFFER, framebuffer);
  gl.viewport(0, 0, width, height);
  // iOS supplies a new texture for each frame, so the binding and parameters never carry over.
  gl.bindTexture(gl.TEXTURE_2D, sourceTexture);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MIN_FILTER, gl.LINEAR);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_S, gl.CLAMP_TO_EDGE);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_T, gl.CLAMP_TO_EDGE);
  gl.drawArrays(gl.TRIANGLES, 0, COVERING_TRIANGLE.length / 2);
}

/** Returns the `pixels` of the target that was drawn last. The array is reused. */
export function readTarget(gl, { pixels, width, height }) {
  gl.readPixels(0, 0, width, height, gl.RGBA, gl.UNSIGNED_BYTE, pixels);
  return pixels;
}
