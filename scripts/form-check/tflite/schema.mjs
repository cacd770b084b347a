// The parts of TFLite's FlatBuffers schema in use. A table's fields map to their indexes.
export const FILE_IDENTIFIER = 'TFL3';
export const SCHEMA_VERSION = 3;

export const MODEL = { version: 0, operatorCodes: 1, subgraphs: 2, buffers: 4 };
export const SUBGRAPH = { tensors: 0, inputs: 1, outputs: 2, operators: 3 };
export const TENSOR = { shape: 0, type: 1, buffer: 2, name: 3, quantization: 4 };
export const QUANTIZATION = { scale: 2, zeroPoint: 3 };
export const BUFFER = { data: 0 };
export const OPERATOR_CODE = { builtinCode: 0 };
export const OPERATOR = { opcodeIndex: 0, inputs: 1, outputs: 2, optionsType: 3, options: 4 };
export const CONV_2D_OPTIONS = { strideWidth: 1, strideHeight: 2 };

export const TENSOR_TYPES = { float32: 0, uint8: 3 };
export const BUILTIN_CODES = { conv2d: 3, dequantize: 6 };
export const OPTIONS_TYPES = { conv2d: 1 };
