import { createPoseTracker } from './utils/createPoseTracker';

// Just under the frame interval of a 30 fps camera, so that a 60 Hz display draws every second time.
const MIN_FRAME_INTERVAL_MS = 30;

/**
 * Draws the preview at the camera's rate, and tracks a frame whenever no inference is in flight.
 * Returns a function that stops the loop, after which no GL call or callback is made.
 */
export function startFrameLoop({ renderer, models, target, onFrame, onError }) {
  let animationFrameId = requestAnimationFrame(handleAnimationFrame);
  let isStopped = false;
  let isTracking = false;
  let previousDrawMs = -Infinity;

  const tracker = createPoseTracker({
    models,
    target,
    aspectRatio: renderer.aspectRatio,
    readLuminance: renderer.readLuminance,
    readFrameRegion(...parameters) {
      // readPixels never returns once the context is suspended or destroyed.
      if (isStopped) throw new Error('readFrameRegion was called after the frame loop stopped');
      return renderer.readFrameRegion(...parameters);
    },
  });

  function stopFrameLoop() {
    isStopped = true;
    cancelAnimationFrame(animationFrameId);
  }

  function handleError(error) {
    if (isStopped) return;
    stopFrameLoop();
    onError(error);
  }

  async function processFrame(timestampMs) {
    renderer.drawPreview();
    if (isTracking) return;

    isTracking = true;
    const frame = await tracker.trackFrame(timestampMs);
    isTracking = false;
    if (!isStopped && !frame.isFrozen) onFrame(frame);
  }

  function handleAnimationFrame(timestampMs) {
    animationFrameId = requestAnimationFrame(handleAnimationFrame);
    if (timestampMs - previousDrawMs < MIN_FRAME_INTERVAL_MS) return;
    previousDrawMs = timestampMs;
    processFrame(timestampMs).catch(handleError);
  }

  return stopFrameLoop;
}
