/** Returns `model` with only the outputs at `outputIndexes`, and the operators that they need. */
export function pruneModel(model, outputIndexes) {
  const outputs = outputIndexes.map((index) => model.outputs[index]);
  const requiredTensors = new Set(outputs);
  const operators = [];
  // Operators are stored in execution order, so one backward pass finds all dependencies.
  for (const operator of model.operators.toReversed()) {
    if (operator.outputs.some((tensor) => requiredTensors.has(tensor))) {
      operators.unshift(operator);
      for (const tensor of operator.inputs) requiredTensors.add(tensor);
    }
  }
  return { ...model, outputs, operators };
}
