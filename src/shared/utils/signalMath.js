export function interpolate(from, to, fraction) {
  return from + fraction * (to - from);
}

/** Returns the weight of a new value in an exponential average that ignores the sampling rate. */
export function getSmoothingWeight(elapsedMs, timeConstantMs) {
  return 1 - Math.exp(-elapsedMs / timeConstantMs);
}

export function measureDistance(from, to) {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function calculateMedian(values) {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (sortedValues.length - 1) / 2;
  return (sortedValues[Math.floor(middleIndex)] + sortedValues[Math.ceil(middleIndex)]) / 2;
}

/** Returns the `value` at which half of the entries' `weight` is reached, or 0 without entries. */
export function calculateWeightedMedian(entries) {
  let remainingWeight = entries.reduce((sum, { weight }) => sum + weight, 0) / 2;
  for (const { value, weight } of [...entries].sort(
    (first, second) => first.value - second.value,
  )) {
    remainingWeight -= weight;
    if (remainingWeight <= 0) return value;
  }
  return 0;
}
