// Field indexes in TFLite's FlatBuffers schema.
const MODEL_SUBGRAPHS_FIELD = 2;
const SUBGRAPH_OUTPUTS_FIELD = 2;
const SUBGRAPH_OPERATORS_FIELD = 3;
const OPERATOR_INPUTS_FIELD = 1;
const OPERATOR_OUTPUTS_FIELD = 2;

const WORD_BYTES = 4;

/** Returns the byte offsets of the length and the elements of a vector field of a table. */
function locateVector(model, tableOffset, fieldIndex) {
  const vtableOffset = tableOffset - model.readInt32LE(tableOffset);
  const fieldOffset = tableOffset + model.readUInt16LE(vtableOffset + WORD_BYTES + 2 * fieldIndex);
  const lengthOffset = fieldOffset + model.readUInt32LE(fieldOffset);
  const elementOffsets = Array.from(
    { length: model.readUInt32LE(lengthOffset) },
    (_, index) => lengthOffset + WORD_BYTES * (index + 1),
  );
  return { lengthOffset, elementOffsets };
}

function readIntegers(model, { elementOffsets }) {
  return elementOffsets.map((offset) => model.readInt32LE(offset));
}

function readTableOffsets(model, { elementOffsets }) {
  return elementOffsets.map((offset) => offset + model.readUInt32LE(offset));
}

/** Operators are stored in execution order, so one backward pass finds all dependencies. */
function selectRequiredOperators(model, operatorOffsets, outputTensors) {
  const requiredTensors = new Set(outputTensors);
  const requiredOperatorOffsets = [];
  for (const offset of operatorOffsets.toReversed()) {
    const readTensors = (field) => readIntegers(model, locateVector(model, offset, field));
    if (readTensors(OPERATOR_OUTPUTS_FIELD).some((tensor) => requiredTensors.has(tensor))) {
      requiredOperatorOffsets.unshift(offset);
      for (const tensor of readTensors(OPERATOR_INPUTS_FIELD)) requiredTensors.add(tensor);
    }
  }
  return requiredOperatorOffsets;
}

/**
 * Returns a copy of the TFLite file `sourceModel` that has only the outputs at `outputIndexes`, and
 * only the operators that they depend on. Both vectors are shortened in place.
 */
export function pruneModel(sourceModel, outputIndexes) {
  const model = Buffer.from(sourceModel);
  const subgraphs = locateVector(model, model.readUInt32LE(0), MODEL_SUBGRAPHS_FIELD);
  const [subgraphOffset] = readTableOffsets(model, subgraphs);
  const outputs = locateVector(model, subgraphOffset, SUBGRAPH_OUTPUTS_FIELD);
  const operators = locateVector(model, subgraphOffset, SUBGRAPH_OPERATORS_FIELD);

  const sourceTensors = readIntegers(model, outputs);
  const outputTensors = outputIndexes.map((index) => sourceTensors[index]);
  const operatorOffsets = selectRequiredOperators(
    model,
    readTableOffsets(model, operators),
    outputTensors,
  );

  model.writeUInt32LE(outputTensors.length, outputs.lengthOffset);
  outputTensors.forEach((tensor, index) =>
    model.writeInt32LE(tensor, outputs.elementOffsets[index]),
  );
  model.writeUInt32LE(operatorOffsets.length, operators.lengthOffset);
  operatorOffsets.forEach((operatorOffset, index) => {
    const elementOffset = operators.elementOffsets[index];
    model.writeUInt32LE(operatorOffset - elementOffset, elementOffset);
  });
  return model;
}
