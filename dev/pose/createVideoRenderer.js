import { createFrameRenderer } from '../../src/services/pose/createFrameRenderer';

/** The phone's frame renderer in a browser. `drawPreview` uploads the image from `getImage()`. */
export function createVideoRenderer({ getImage, aspectRatio, canvas, shouldFlipX }) {
  const gl = canvas.getContext('webgl2', { antialias: false });
  const texture = gl.createTexture();
  const renderer = createFrameRenderer(gl, { texture, aspectRatio, shouldFlipX });

  return {
    ...renderer,
    drawPreview() {
      gl.bindTexture(gl.TEXTURE_2D, texture);
      gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA, gl.RGBA, gl.UNSIGNED_BYTE, getImage());
      renderer.drawPreview();
    },
  };
}

/** Returns the `getImage` and `aspectRatio` of a playing `video` element. */
export function describeVideo(video) {
  return { getImage: () => video, aspectRatio: video.videoWidth / video.videoHeight };
}
