import times from 'lodash/times';
import { ALL_FORMATS, BlobSource, CanvasSink, Input } from 'mediabunny';
import { createVideoRenderer } from '../../dev/pose/createVideoRenderer';
import { createRepCounter } from '../../src/features/form-check/utils/createRepCounter';
import { createPoseTracker } from '../../src/services/pose/utils/createPoseTracker';
import { loadPageModels } from './loadPageModels';

async function openVideoTrack(url) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`Expected status 200 for ${url}, received ${response.status}`);
  const source = new BlobSource(await response.blob());
  return new Input({ source, formats: ALL_FORMATS }).getPrimaryVideoTrack();
}

/** Yields `{ canvas }` with the frame at the middle of each interval of 1 / `fps` seconds. */
async function* decodeFrames(track, fps) {
  const [startSec, endSec] = [await track.getFirstTimestamp(), await track.computeDuration()];
  const frameCount = Math.round((endSec - startSec) * fps);
  const timestampsSec = times(frameCount, (index) => startSec + (index + 0.5) / fps);
  yield* new CanvasSink(track, { poolSize: 1 }).canvasesAtTimestamps(timestampsSec);
}

/**
 * Feeds the video at `url` through the tracker and the counter, one frame at a time. Returns
 * `{ repCount, frameCount, durationMs }`, where `durationMs` excludes the wait for each frame.
 */
export async function countClipReps({ url, liftId, fps, shouldFlipX }) {
  const track = await openVideoTrack(url);
  let currentImage = null;
  const renderer = createVideoRenderer({
    getImage: () => currentImage,
    aspectRatio: track.displayWidth / track.displayHeight,
    canvas: new OffscreenCanvas(1, 1),
    shouldFlipX,
  });
  const { processFrame, target } = createRepCounter(liftId);
  const tracker = createPoseTracker({ ...renderer, models: await loadPageModels(), target });

  let repCount = 0;
  let frameCount = 0;
  let durationMs = 0;
  for await (const { canvas } of decodeFrames(track, fps)) {
    currentImage = canvas;
    const startMs = performance.now();
    renderer.drawPreview();
    repCount = processFrame(await tracker.trackFrame((1000 * frameCount) / fps)).reps.length;
    durationMs += performance.now() - startMs;
    frameCount += 1;
  }
  return { repCount, frameCount, durationMs };
}
