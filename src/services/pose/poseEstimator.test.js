import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import { poseEstimator } from './poseEstimator';

const CAMERA_TEXTURE = { id: 77 };
const TARGET = { isLocked: () => true, isInPosture: () => true };

const mockCreateCameraTexture = jest.fn(async () => CAMERA_TEXTURE);
const mockDestroyObject = jest.fn(async () => true);

jest.mock('./modelAssets', () => ({ MODEL_ASSETS: { detector: 224, landmarks: 256 } }));
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: (id) => ({ downloadAsync: async () => ({ localUri: `file:///${id}` }) }) },
}));
jest.mock('expo-camera', () => {
  const { View } = require('react-native');
  return { CameraView: (props) => <View testID="camera" {...props} /> };
});
jest.mock('expo-gl', () => {
  const { Component } = require('react');
  const { View } = require('react-native');
  class GLView extends Component {
    createCameraTextureAsync = mockCreateCameraTexture;
    destroyObjectAsync = mockDestroyObject;
    render() {
      return <View testID="gl" {...this.props} />;
    }
  }
  return { GLView };
});

/** As HybridTfliteModel.cpp: `run` takes ArrayBuffers, works off-thread and reuses its outputs. */
function createFakeModel(sizePx) {
  const outputLengths = sizePx === 224 ? [2254 * 12, 2254] : [195, 1, 117];
  const outputs = outputLengths.map((length) => new Float32Array(length));
  outputs[1][0] = 1;
  return {
    inputs: [{ name: 'rgba_bytes', dataType: 'uint8', shape: [1, sizePx, sizePx, 4] }],
    run: jest.fn(async ([input]) => {
      if (ArrayBuffer.isView(input)) throw new Error('Object is not an ArrayBuffer');
      await new Promise((resolve) => setTimeout(resolve, 100));
      return outputs.map(({ buffer }) => buffer);
    }),
  };
}

/** A context whose constants are their names, and whose camera texture changes on every read. */
function createFakeGl() {
  const members = {
    drawingBufferWidth: 300,
    drawingBufferHeight: 400,
    getProgramParameter: jest.fn(() => true),
    getUniformLocation: (_, name) => name,
    readPixels: jest.fn((...parameters) => {
      new Float32Array(parameters.at(-1).buffer)[0] = members.readPixels.mock.calls.length;
    }),
  };
  return new Proxy(members, {
    get: (_, name) =>
      /^[A-Z]/.test(String(name)) ? name : (members[name] ??= jest.fn(() => ({}))),
  });
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function startCamera({ facing = 'back', gl = createFakeGl() } = {}) {
  const handlers = { onFrame: jest.fn(), onError: jest.fn() };
  const models = await poseEstimator.loadModels();
  render(
    <poseEstimator.PoseCamera models={models} target={TARGET} facing={facing} {...handlers} />,
  );
  await act(async () => {
    fireEvent(screen.getByTestId('gl'), 'contextCreate', gl);
    fireEvent(screen.getByTestId('camera'), 'cameraReady');
  });
  return { gl, ...handlers };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  loadTensorflowModel.mockImplementation(async ({ url }) => createFakeModel(Number(url.slice(-3))));
});

test('loads both models from local files for the CPU', async () => {
  await poseEstimator.loadModels();

  expect(loadTensorflowModel.mock.calls).toEqual([
    [{ url: 'file:///224' }, []],
    [{ url: 'file:///256' }, []],
  ]);
});

test('rejects an input of the wrong size', async () => {
  const { runLandmarks } = await poseEstimator.loadModels();

  await expect(runLandmarks(new Uint8Array(3))).rejects.toThrow('must be 262144, received 3');
});

test('delivers poses from the camera texture', async () => {
  const { onFrame } = await startCamera();

  await advanceTime(300);

  expect(onFrame.mock.calls[0][0]).toMatchObject({ aspectRatio: 0.75, pose: { left: {} } });
});

test('binds the camera texture for every area that it draws', async () => {
  const { gl } = await startCamera();

  await advanceTime(300);

  const bindings = gl.bindTexture.mock.calls.filter(([, texture]) => texture === CAMERA_TEXTURE);
  const areaCount = gl.uniform2f.mock.calls.filter(([name]) => name === 'origin').length;
  expect(bindings).toHaveLength(areaCount);
});

test('keeps presenting the preview while one inference is in flight', async () => {
  const { gl } = await startCamera();
  const detector = await loadTensorflowModel.mock.results[0].value;

  await advanceTime(95);

  expect(detector.run).toHaveBeenCalledTimes(1);
  expect(gl.endFrameEXP.mock.calls.length).toBeGreaterThan(2);
});

test.each([
  ['back', 1],
  ['front', Platform.select({ ios: 0, android: 1 })],
])('draws the %s camera from texture x = %i', async (facing, originX) => {
  const { gl } = await startCamera({ facing });

  await advanceTime(20);

  expect(gl.uniform2f).toHaveBeenNthCalledWith(1, 'origin', originX, 1);
});

test('ignores the second onCameraReady that Android sends after rebinding', async () => {
  await startCamera();

  fireEvent(screen.getByTestId('camera'), 'cameraReady');

  expect(mockCreateCameraTexture).toHaveBeenCalledTimes(1);
});

test('delivers no frame while the texture is empty', async () => {
  const { gl, onFrame } = await startCamera();
  gl.readPixels.mockImplementation(() => {});

  await advanceTime(1000);

  expect(onFrame).not.toHaveBeenCalled();
});

test.each([
  ['the view unmounts', () => screen.unmount()],
  ['the app turns inactive', () => AppState.addEventListener.mock.lastCall[1]('inactive')],
])('stops reading pixels and frees the texture when %s during inference', async (_, interrupt) => {
  const { gl, onError } = await startCamera();
  await advanceTime(50);
  gl.readPixels.mockClear();

  interrupt();
  await advanceTime(1000);

  expect(gl.readPixels).not.toHaveBeenCalled();
  expect(mockDestroyObject.mock.calls).toEqual([[CAMERA_TEXTURE]]);
  expect(onError).not.toHaveBeenCalled();
});

test('reports a shader that fails to link', async () => {
  const gl = createFakeGl();
  gl.getProgramParameter.mockReturnValue(false);

  const { onError } = await startCamera({ gl });

  expect(onError.mock.lastCall[0].message).toMatch('failed to link');
});

test('reports a camera that fails to start', async () => {
  const { onError } = await startCamera();

  fireEvent(screen.getByTestId('camera'), 'mountError', { message: 'Camera is in use' });

  expect(onError).toHaveBeenCalledWith(new Error('Camera is in use'));
});
