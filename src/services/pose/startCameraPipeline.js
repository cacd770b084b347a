import { AppState, Platform } from 'react-native';
import { createFrameRenderer } from './createFrameRenderer';
import { startFrameLoop } from './startFrameLoop';

// Both platforms deliver the sensor's 4:3 picture upright.
const ASPECT_RATIO = 3 / 4;

function createCameraRenderer(gl, texture, facing) {
  // expo-gl mirrors every texture. That suits the front camera, unless Android has mirrored it too.
  const shouldFlipX = Platform.OS === 'android' || facing === 'back';
  const renderer = createFrameRenderer(gl, { texture, aspectRatio: ASPECT_RATIO, shouldFlipX });
  return {
    ...renderer,
    drawPreview() {
      renderer.drawPreview();
      gl.endFrameEXP();
    },
  };
}

/** Streams `cameraView` into `glView` and tracks it. Returns a function that stops the pipeline. */
export function startCameraPipeline({ gl, glView, cameraView, facing, ...loopOptions }) {
  let isStopped = false;
  let stopFrameLoop = null;
  let texture = null;

  function releaseTexture() {
    if (texture) glView.destroyObjectAsync(texture);
    texture = null;
  }

  function stopPipeline() {
    isStopped = true;
    appStateSubscription.remove();
    stopFrameLoop?.();
    releaseTexture();
  }

  async function connectCamera() {
    texture = await glView.createCameraTextureAsync(cameraView);
    if (isStopped) {
      releaseTexture();
      return;
    }
    const renderer = createCameraRenderer(gl, texture, facing);
    stopFrameLoop = startFrameLoop({ renderer, ...loopOptions });
  }

  // iOS suspends GL as soon as the app is inactive, which is before React can unmount the view.
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') stopPipeline();
  });
  connectCamera().catch((error) => {
    if (!isStopped) loopOptions.onError(error);
  });
  return stopPipeline;
}
