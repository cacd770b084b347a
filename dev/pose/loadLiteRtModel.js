import { getGlobalLiteRtPromise, loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';

// scripts/form-check/prepareModels.mjs copies the runtime to dev/public/.
const RUNTIME_PATH = '/litert/';

/** Returns a function that runs the TFLite model at `url` on one WebAssembly thread. */
export async function loadLiteRtModel(url) {
  await (getGlobalLiteRtPromise() ?? loadLiteRt(RUNTIME_PATH));
  const model = await loadAndCompile(url, { accelerator: 'wasm' });
  const [{ shape }] = model.getInputDetails();

  return async function runModel(input) {
    const inputTensor = new Tensor(input, shape);
    const outputTensors = await model.run([inputTensor]);
    const outputs = outputTensors.map((tensor) => tensor.toTypedArray());
    for (const tensor of [inputTensor, ...outputTensors]) tensor.delete();
    return outputs;
  };
}
