import { SIZEOF_INT } from 'flatbuffers';
import { createTableWriter } from './createTableWriter.mjs';
import {
  BUFFER,
  CONV_2D_OPTIONS,
  FILE_IDENTIFIER,
  MODEL,
  OPERATOR,
  OPTIONS_TYPES,
  QUANTIZATION,
  SCHEMA_VERSION,
  SUBGRAPH,
  TENSOR,
} from './schema.mjs';

function writeBuffer({ writeArray, writeTable }, { data }) {
  return writeTable([[BUFFER.data, 'Offset', writeArray(new Uint8Array(data.buffer))]]);
}

function writeQuantization({ writeArray, writeTable }, scale) {
  return writeTable([
    [QUANTIZATION.scale, 'Offset', writeArray(Float32Array.of(scale))],
    [QUANTIZATION.zeroPoint, 'Offset', writeArray(BigInt64Array.of(0n))],
  ]);
}

function writeTensor(writer, { name, shape, type, bufferIndex, scale }) {
  return writer.writeTable([
    [TENSOR.shape, 'Offset', writer.writeArray(Int32Array.from(shape))],
    [TENSOR.type, 'Int8', type],
    [TENSOR.buffer, 'Int32', bufferIndex],
    [TENSOR.name, 'Offset', writer.writeString(name)],
    [TENSOR.quantization, 'Offset', scale && writeQuantization(writer, scale)],
  ]);
}

function writeConvolutionOptions({ writeTable }, stride) {
  return writeTable([
    [CONV_2D_OPTIONS.strideWidth, 'Int32', stride],
    [CONV_2D_OPTIONS.strideHeight, 'Int32', stride],
  ]);
}

function writeOperator(writer, { opcodeIndex, inputs, outputs, stride }) {
  return writer.writeTable([
    [OPERATOR.opcodeIndex, 'Int32', opcodeIndex],
    [OPERATOR.inputs, 'Offset', writer.writeArray(Int32Array.from(inputs))],
    [OPERATOR.outputs, 'Offset', writer.writeArray(Int32Array.from(outputs))],
    [OPERATOR.optionsType, 'Int8', stride && OPTIONS_TYPES.conv2d],
    [OPERATOR.options, 'Offset', stride && writeConvolutionOptions(writer, stride)],
  ]);
}

/**
 * Returns the TFLite file of `model`. The file ends with `model.sourceBytes`, so a table with a
 * `position` is referenced there, and only the other tables are written.
 */
export function writeModel(model) {
  const writer = createTableWriter();
  const { writeArray, writeOffsets, writeTable, finishFile } = writer;
  // A vector starts with its length.
  const sourceOffset = writeArray(model.sourceBytes) - SIZEOF_INT;
  const writeTables = (tables, writeNewTable) =>
    writeOffsets(
      tables.map((table) =>
        table.position ? sourceOffset - table.position : writeNewTable(writer, table),
      ),
    );

  const subgraphOffset = writeTable([
    [SUBGRAPH.tensors, 'Offset', writeTables(model.tensors, writeTensor)],
    [SUBGRAPH.inputs, 'Offset', writeArray(Int32Array.from(model.inputs))],
    [SUBGRAPH.outputs, 'Offset', writeArray(Int32Array.from(model.outputs))],
    [SUBGRAPH.operators, 'Offset', writeTables(model.operators, writeOperator)],
  ]);
  const modelOffset = writeTable([
    [MODEL.version, 'Int32', SCHEMA_VERSION],
    [MODEL.operatorCodes, 'Offset', writeTables(model.operatorCodes)],
    [MODEL.subgraphs, 'Offset', writeOffsets([subgraphOffset])],
    [MODEL.buffers, 'Offset', writeTables(model.buffers, writeBuffer)],
  ]);
  return finishFile(modelOffset, FILE_IDENTIFIER);
}
