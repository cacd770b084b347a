// Each filter is a function of `(value, timestampMs)`, and behaves alike at any frame rate.
import { calculateMedian, getSmoothingWeight, interpolate } from '../../../shared/utils/signalMath';

const SIGNAL_WINDOW_MS = 290;
const SIGNAL_TIME_CONSTANT_MS = 60;

export function createMedianFilter(windowMs) {
  const entries = [];
  return function filterValue(value, timestampMs) {
    entries.push({ value, timestampMs });
    while (timestampMs - entries[0].timestampMs > windowMs) entries.shift();
    return calculateMedian(entries.map((entry) => entry.value));
  };
}

/** The median removes frames in which the model fails, and the average removes its jitter. */
export function createSignalFilter() {
  const filterMedian = createMedianFilter(SIGNAL_WINDOW_MS);
  let average = 0;
  let previousMs = -Infinity;
  return function filterValue(value, timestampMs) {
    const weight = getSmoothingWeight(timestampMs - previousMs, SIGNAL_TIME_CONSTANT_MS);
    average = interpolate(average, filterMedian(value, timestampMs), weight);
    previousMs = timestampMs;
    return average;
  };
}
