import { useEffect, useEffectEvent, useRef } from 'react';
import { startFrameLoop } from '../../src/services/pose/startFrameLoop';
import { createVideoRenderer, describeVideo } from './createVideoRenderer';

const CANVAS_STYLE = { position: 'absolute', width: '100%', height: '100%' };

function callOnAbort(signal, callback) {
  if (signal.aborted) callback();
  else signal.addEventListener('abort', callback);
}

async function trackWebcam({ canvas, facing, signal, ...loopOptions }) {
  const isFrontCamera = facing === 'front';
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: isFrontCamera ? 'user' : 'environment' },
  });
  callOnAbort(signal, () => stream.getTracks().forEach((track) => track.stop()));

  const video = Object.assign(document.createElement('video'), { srcObject: stream, muted: true });
  await video.play();
  canvas.width = canvas.clientWidth;
  canvas.height = canvas.clientHeight;
  const renderer = createVideoRenderer({
    ...describeVideo(video),
    canvas,
    shouldFlipX: isFrontCamera,
  });
  callOnAbort(signal, startFrameLoop({ renderer, ...loopOptions }));
}

/** The phone's shaders, tracker and frame loop on the browser's webcam. */
export function WebcamPoseCamera({ models, target, facing, onFrame, onError }) {
  const canvasRef = useRef(null);
  const handleFrame = useEffectEvent(onFrame);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const reportError = (error) => signal.aborted || handleError(error);
    trackWebcam({
      canvas: canvasRef.current,
      facing,
      signal,
      models,
      target,
      onFrame: (frame) => handleFrame(frame),
      onError: reportError,
    }).catch(reportError);
    return () => controller.abort();
  }, [facing, models, target]);

  return <canvas ref={canvasRef} style={CANVAS_STYLE} />;
}
