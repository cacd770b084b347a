import sortedIndexBy from 'lodash/sortedIndexBy';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';

const SIGNAL_LAG_MS = 150;

export function selectSamples(history, startMs, endMs) {
  return history.slice(
    sortedIndexBy(history, { timestampMs: startMs }, 'timestampMs'),
    sortedLastIndexBy(history, { timestampMs: endMs }, 'timestampMs'),
  );
}

/** Returns the samples of `history` during a stroke of either signal. Each has its own lag. */
export function selectStrokeSamples(history, { startMs, endMs }) {
  return selectSamples(history, startMs - SIGNAL_LAG_MS, endMs + SIGNAL_LAG_MS);
}
