import { ByteBuffer, SIZEOF_INT, SIZEOF_SHORT } from 'flatbuffers';
import { MODEL, OPERATOR, OPERATOR_CODE, SUBGRAPH, TENSOR } from './schema.mjs';

/** Returns the accessors of the table at byte `position`. Each takes a field index. */
function openTable(buffer, position) {
  const locateField = (field) => buffer.__offset(position, SIZEOF_INT + SIZEOF_SHORT * field);

  function readByte(field) {
    const offset = locateField(field);
    return offset === 0 ? 0 : buffer.readInt8(position + offset);
  }

  function readVector(field, readElement) {
    const fieldPosition = position + locateField(field);
    return Array.from({ length: buffer.__vector_len(fieldPosition) }, (_, index) =>
      readElement(buffer.__vector(fieldPosition) + SIZEOF_INT * index),
    );
  }

  return {
    position,
    readByte,
    readIntegers: (field) => readVector(field, (offset) => buffer.readInt32(offset)),
    readTables: (field) =>
      readVector(field, (offset) => openTable(buffer, buffer.__indirect(offset))),
  };
}

/**
 * Returns the graph of the TFLite file `sourceBytes`. Each table has its `position` in that file.
 * `inputs` and `outputs` are indexes of `tensors`.
 */
export function readModel(sourceBytes) {
  const buffer = new ByteBuffer(sourceBytes);
  const model = openTable(buffer, buffer.__indirect(0));
  const [subgraph] = model.readTables(MODEL.subgraphs);

  return {
    sourceBytes,
    inputs: subgraph.readIntegers(SUBGRAPH.inputs),
    outputs: subgraph.readIntegers(SUBGRAPH.outputs),
    buffers: model.readTables(MODEL.buffers).map(({ position }) => ({ position })),
    operatorCodes: model.readTables(MODEL.operatorCodes).map(({ position, readByte }) => ({
      position,
      builtinCode: readByte(OPERATOR_CODE.builtinCode),
    })),
    tensors: subgraph.readTables(SUBGRAPH.tensors).map(({ position, readIntegers }) => ({
      position,
      shape: readIntegers(TENSOR.shape),
    })),
    operators: subgraph.readTables(SUBGRAPH.operators).map(({ position, readIntegers }) => ({
      position,
      inputs: readIntegers(OPERATOR.inputs),
      outputs: readIntegers(OPERATOR.outputs),
    })),
  };
}
