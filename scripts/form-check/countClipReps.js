import { createVideoRenderer } from '../../dev/pose/createVideoRenderer';
import { createRepCounter } from '../../src/features/form-check/utils/createRepCounter';
import { createPoseTracker } from '../../src/services/pose/utils/createPoseTracker';
import { loadPageModels } from './loadPageModels';

/** Assigns `properties` to `video`, and waits for the event that they cause. */
function updateVideo(video, properties, eventName) {
  return new Promise((resolve, reject) => {
    video.addEventListener(eventName, resolve, { once: true });
    video.onerror = () => reject(new Error(`Cannot decode ${video.src}: ${video.error.message}`));
    Object.assign(video, properties);
  });
}

/** Feeds the video at `url` through the tracker and the counter, one frame at a time. */
export async function countClipReps({ url, liftId, fps, shouldFlipX }) {
  const video = document.createElement('video');
  await updateVideo(video, { preload: 'auto', src: url }, 'loadeddata');
  const seekToFrame = (index) => updateVideo(video, { currentTime: (index + 0.5) / fps }, 'seeked');

  const renderer = createVideoRenderer({ video, canvas: new OffscreenCanvas(1, 1), shouldFlipX });
  const { processFrame, target } = createRepCounter(liftId);
  const tracker = createPoseTracker({ ...renderer, models: await loadPageModels(), target });

  let repCount = 0;
  await seekToFrame(0);
  for (let index = 0; index < Math.round(video.duration * fps); index += 1) {
    renderer.drawPreview();
    // The texture holds this frame, so the next one can be decoded during inference.
    const nextSeek = seekToFrame(index + 1);
    repCount = processFrame(await tracker.trackFrame((1000 * index) / fps)).reps.length;
    await nextSeek;
  }
  return repCount;
}
