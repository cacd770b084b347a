import { createFrameRenderer } from '../../src/services/pose/createFrameRenderer';

/** The phone's frame renderer on a `video` element. `drawPreview` takes its current frame. */
export function createVideoRenderer({ video, canvas, shouldFlipX }) {
  const gl = canvas.getContext('webgl2', { antialias: false });
  const texture = gl.createTexture();
  const aspectRatio = video.videoWidth / video.videoHeight;
  const renderer = createFrameRenderer(gl, { texture, aspectRatio, shouldFlipX });

  return {
    ...renderer,
    drawPreview() {
      gl.bindTexture(gl.TEXTURE_2D, texture);
      gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA, gl.RGBA, gl.UNSIGNED_BYTE, video);
      renderer.drawPreview();
    },
  };
}
