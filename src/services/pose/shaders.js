export const VERTEX_SHADER = `#version 300 es
layout(location = 0) in vec2 position;
out vec2 targetPoint;

void main() {
  targetPoint = position;
  gl_Position = vec4(2.0 * position - 1.0, 0.0, 1.0);
}`;

// origin, xAxis and yAxis span the sampled area in texture coordinates. Outside the frame is black.
const FRAGMENT_HEADER = `#version 300 es
precision highp float;
precision highp int;
uniform sampler2D frame;
uniform vec2 origin;
uniform vec2 xAxis;
uniform vec2 yAxis;
in vec2 targetPoint;
out vec4 color;

vec3 sampleFrame(vec2 point) {
  vec2 texturePoint = origin + point.x * xAxis + point.y * yAxis;
  return texture(frame, texturePoint).rgb * float(texturePoint == clamp(texturePoint, 0.0, 1.0));
}`;

export const PREVIEW_SHADER = `${FRAGMENT_HEADER}
void main() {
  color = vec4(sampleFrame(vec2(targetPoint.x, 1.0 - targetPoint.y)), 1.0);
}`;

// Each RGBA8 texel holds the bytes of one float32, and three texels make a pixel. readPixels
// therefore returns the model's input tensor, and no JavaScript runs per pixel.
export const CROP_SHADER = `${FRAGMENT_HEADER}
uniform float sizePx;
uniform float normalizationMin;

void main() {
  ivec2 texel = ivec2(gl_FragCoord.xy);
  vec3 pixel = sampleFrame((vec2(texel.x / 3, texel.y) + 0.5) / sizePx);
  uint bits = floatBitsToUint(mix(normalizationMin, 1.0, pixel[texel.x % 3]));
  color = vec4(uvec4(bits, bits >> 8, bits >> 16, bits >> 24) & 255u) / 255.0;
}`;
