import { CameraView } from 'expo-camera';
import { GLView } from 'expo-gl';
import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { startCameraPipeline } from './startCameraPipeline';

// Android sizes the camera's buffer from its view, so the view takes a size that sensors offer.
const BUFFER_WIDTH_PX = 1280;
const BUFFER_HEIGHT_PX = 960;

/** The GLView covers the CameraView, because on Android the texture takes its preview surface. */
export function PoseCamera({ models, target, facing, onFrame, onError }) {
  const cameraViewRef = useRef(null);
  const glViewRef = useRef(null);
  const [gl, setGl] = useState(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const handleFrame = useEffectEvent(onFrame);
  const handleError = useEffectEvent(onError);

  // A layout effect is cleaned up before the native views are destroyed.
  useLayoutEffect(() => {
    if (!gl || !isCameraReady) return undefined;
    return startCameraPipeline({
      gl,
      glView: glViewRef.current,
      cameraView: cameraViewRef.current,
      facing,
      models,
      target,
      onFrame: (frame) => handleFrame(frame),
      onError: (error) => handleError(error),
    });
  }, [gl, isCameraReady, facing, models, target]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <CameraView
        ref={cameraViewRef}
        facing={facing}
        onCameraReady={() => setIsCameraReady(true)}
        onMountError={({ message }) => onError(new Error(message))}
        style={styles.camera}
      />
      <GLView
        ref={glViewRef}
        msaaSamples={0}
        onContextCreate={setGl}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  camera: {
    width: BUFFER_WIDTH_PX / PixelRatio.get(),
    height: BUFFER_HEIGHT_PX / PixelRatio.get(),
  },
});
