export const VERTEX_SHADER = `#version 300 es
layout(location = 0) in vec2 position;
out vec2 targetPoint;

void main() {
  targetPoint = position;
  gl_Position = vec4(2.0 * position - 1.0, 0.0, 1.0);
}`;

const FRAGMENT_HEADER = `#version 300 es
precision highp float;
precision highp int;
uniform sampler2D source;
in vec2 targetPoint;
out vec4 color;`;

// origin, xAxis and yAxis span the sampled area in texture coordinates. Outside the frame is black.
const SAMPLE_AREA_SOURCE = `
uniform vec2 origin;
uniform vec2 xAxis;
uniform vec2 yAxis;

vec3 sampleArea(vec2 point) {
  vec2 texturePoint = origin + point.x * xAxis + point.y * yAxis;
  return texture(source, texturePoint).rgb * float(texturePoint == clamp(texturePoint, 0.0, 1.0));
}`;

// An RGBA8 texel holds the bytes of one float32. readPixels therefore returns finished floats,
// and no JavaScript converts them.
const ENCODE_FLOAT_SOURCE = `
vec4 encodeFloat(float value) {
  uint bits = floatBitsToUint(value);
  return vec4(uvec4(bits, bits >> 8, bits >> 16, bits >> 24) & 255u) / 255.0;
}`;

export const AREA_SHADER = `${FRAGMENT_HEADER}${SAMPLE_AREA_SOURCE}
void main() {
  color = vec4(sampleArea(targetPoint), 1.0);
}`;

// A cell covers many of the camera's pixels, so it is the mean of 3×3 samples.
export const LUMINANCE_SHADER = `${FRAGMENT_HEADER}${SAMPLE_AREA_SOURCE}${ENCODE_FLOAT_SOURCE}
uniform vec2 cellSize;

void main() {
  vec3 sum = vec3(0.0);
  for (int row = -1; row <= 1; row++)
    for (int column = -1; column <= 1; column++)
      sum += sampleArea(targetPoint + cellSize * vec2(column, row) / 3.0);
  color = encodeFloat((sum.r + sum.g + sum.b) / 27.0);
}`;
