import { BUILTIN_CODES, TENSOR_TYPES } from './schema.mjs';

// One row for each of red, green and blue. The fourth column drops alpha.
const RGBA_TO_RGB = [
  [1, 0, 0, 0],
  [0, 1, 0, 0],
  [0, 0, 1, 0],
];

/**
 * Returns `model` with an input of RGBA bytes, the format of readPixels. Two new operators convert
 * them to the former input: RGB floats from `normalizationMin` to 1.
 */
export function addRgbaInput(model, { normalizationMin }) {
  const tensors = [...model.tensors];
  const buffers = [...model.buffers];
  const addTensor = (tensor) => tensors.push(tensor) - 1;
  const addConstant = (name, shape, values) =>
    addTensor({ name, shape, bufferIndex: buffers.push({ data: Float32Array.from(values) }) - 1 });
  const findOpcodeIndex = (code) =>
    model.operatorCodes.findIndex(({ builtinCode }) => builtinCode === code);

  const [rgbFloats] = model.inputs;
  const shape = tensors[rgbFloats].shape.with(-1, 4);
  const rgbaBytes = addTensor({
    name: 'rgba_bytes',
    shape,
    type: TENSOR_TYPES.uint8,
    scale: 1 / 255,
  });
  const rgbaFloats = addTensor({ name: 'rgba_floats', shape });
  const weights = RGBA_TO_RGB.flat().map((weight) => weight * (1 - normalizationMin));
  const filter = addConstant('rgb_filter', [3, 1, 1, 4], weights);
  const bias = addConstant('rgb_bias', [3], Array(3).fill(normalizationMin));

  const operators = [
    {
      opcodeIndex: findOpcodeIndex(BUILTIN_CODES.dequantize),
      inputs: [rgbaBytes],
      outputs: [rgbaFloats],
    },
    {
      opcodeIndex: findOpcodeIndex(BUILTIN_CODES.conv2d),
      inputs: [rgbaFloats, filter, bias],
      outputs: [rgbFloats],
      stride: 1,
    },
    ...model.operators,
  ];
  return { ...model, inputs: [rgbaBytes], tensors, buffers, operators };
}
