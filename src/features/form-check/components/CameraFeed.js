import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from '../../../shared/hooks/useServices';
import { useIsForeground } from '../hooks/useIsForeground';

const FRAME_TIMEOUT_MS = 5000;
const TIMEOUT_POLL_INTERVAL_MS = 250;

function MonitoredCamera({ onFrame, onError, ...props }) {
  const { PoseCamera } = useServices().poseEstimator;
  const idleMs = useRef(0);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    const timer = setInterval(() => {
      idleMs.current += TIMEOUT_POLL_INTERVAL_MS;
      if (idleMs.current === FRAME_TIMEOUT_MS)
        handleError(new Error(`No camera frame arrived within ${FRAME_TIMEOUT_MS} ms`));
    }, TIMEOUT_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  function handleFrame(frame) {
    idleMs.current = 0;
    onFrame(frame);
  }

  return <PoseCamera {...props} onFrame={handleFrame} onError={onError} />;
}

/**
 * Loads the models, and holds the camera while the screen is in the foreground. `onFailure`
 * receives the cause: 'model' or 'camera'.
 */
export function CameraFeed({ target, facing, onFrame, onFailure }) {
  const { poseEstimator, crashReporter } = useServices();
  const [models, setModels] = useState(null);
  const isForeground = useIsForeground();

  function reportFailure(cause, error) {
    crashReporter.reportError(error);
    onFailure(cause);
  }

  const handleModelError = useEffectEvent((error) => reportFailure('model', error));
  useEffect(() => {
    let isMounted = true;
    poseEstimator.loadModels().then(setModels, (error) => isMounted && handleModelError(error));
    return () => {
      isMounted = false;
    };
  }, [poseEstimator]);

  if (!models || !isForeground) return null;
  return (
    <MonitoredCamera
      key={facing}
      models={models}
      target={target}
      facing={facing}
      onFrame={onFrame}
      onError={(error) => reportFailure('camera', error)}
    />
  );
}
