import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';

// No delegate selects the CPU. The library's GPU and Core ML delegates fail on these models.
const DELEGATES = [];

/** Returns a function that runs the model `assetId`. Its outputs are valid until its next call. */
export async function loadTfliteModel(assetId) {
  // The library reads only URLs, and an Android release build has none for a bundled asset.
  const { localUri } = await Asset.fromModule(assetId).downloadAsync();
  const model = await loadTensorflowModel({ url: localUri }, DELEGATES);
  const inputLength = model.inputs[0].shape.reduce((product, size) => product * size);

  return async function runModel(input) {
    // The library ignores an input of another size, and runs on the previous one.
    if (input.length !== inputLength)
      throw new RangeError(`input.length must be ${inputLength}, received ${input.length}`);

    const outputBuffers = await model.run([input.buffer]);
    return outputBuffers.map((buffer) => new Float32Array(buffer));
  };
}
