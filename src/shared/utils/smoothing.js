export function interpolate(from, to, fraction) {
  return from + fraction * (to - from);
}

/** Returns the weight of a new value in an exponential average that ignores the sampling rate. */
export function getSmoothingWeight(elapsedMs, timeConstantMs) {
  return 1 - Math.exp(-elapsedMs / timeConstantMs);
}
