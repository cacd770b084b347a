import { createVideoRenderer, describeVideo } from '../../dev/pose/createVideoRenderer';
import { loadPageModels } from './loadPageModels';
import { timeSquatSet } from './timeSquatSet';

/** Times the texture upload, shaders, inference, tracker and counter on the browser's camera. */
export async function measurePipelineFps() {
  const video = document.createElement('video');
  video.srcObject = await navigator.mediaDevices.getUserMedia({ video: true });
  await video.play();

  const renderer = createVideoRenderer({
    ...describeVideo(video),
    canvas: new OffscreenCanvas(1, 1),
  });
  return 1000 / (await timeSquatSet({ renderer, models: await loadPageModels() }));
}
