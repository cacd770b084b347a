// The reps of a set look alike. A rise that repeats a counted neighbour is therefore a rep, even
// if a wrong pose or the lifter's setting up has hidden it from the other rules.
import sumBy from 'lodash/sumBy';

const MIN_TRAVEL_SIMILARITY = 0.65;
const MIN_DURATION_SIMILARITY = 0.55;
const MIN_WEIGHT_SIMILARITY = 0.65;
const MAX_REST_MS = 8000;
const TOP_DELAY_MS = 450;
const MIN_LOWERED_SHARE = 0.3;

const measureSimilarity = (first, second) => Math.min(first, second) / Math.max(first, second);

function measureMovedWeight({ movingSamples }) {
  return Math.max(
    0,
    sumBy(movingSamples, (sample) => sample.risingWeight * sample.elapsedSec),
  );
}

function isRepetition({ lifting: earlier }, { lifting: later }) {
  return (
    later.startMs - earlier.endMs <= MAX_REST_MS &&
    measureSimilarity(earlier.travelM, later.travelM) >= MIN_TRAVEL_SIMILARITY &&
    measureSimilarity(earlier.durationSec, later.durationSec) >= MIN_DURATION_SIMILARITY &&
    measureSimilarity(measureMovedWeight(earlier), measureMovedWeight(later)) >=
      MIN_WEIGHT_SIMILARITY
  );
}

function wasLowered({ startPosition }, { lifting, lowering }) {
  return startPosition === 'bottom' || lowering.travelM >= MIN_LOWERED_SHARE * lifting.travelM;
}

/**
 * Returns a function that takes every candidate of the motion signal. Once that has reached its
 * top, the function returns the previous candidate if the two are alike, and otherwise null.
 */
export function createRepetitionFinder(lift) {
  let previous = null;
  let current = null;

  return function findRepeatedCandidate(candidate, timestampMs) {
    if (candidate.lifting.from !== current?.lifting.from) previous = current;
    current = candidate;
    if (!previous || timestampMs - current.lifting.endMs < TOP_DELAY_MS) return null;

    const areLowered = wasLowered(lift, previous) && wasLowered(lift, current);
    return areLowered && isRepetition(previous, current) ? previous : null;
  };
}
