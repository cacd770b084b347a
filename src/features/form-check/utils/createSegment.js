import { createStrokeDetector } from './createStrokeDetector';
import { findCandidate } from './findCandidate';

const MAX_REP_DURATION_MS = 15_000;
const MIN_SEARCH_INTERVAL_MS = 90;

/** A segment is an uninterrupted run of one signal's samples. No rep spans two segments. */
export function createSegment(lift, createSample, minTravelM = lift.minTravelM) {
  const detectStrokes = createStrokeDetector(minTravelM);
  const history = [];
  let searchMs = -Infinity;

  /** Returns the strokes of the candidate rep about ten times a second, and otherwise null. */
  function addFrame(frame, measurement) {
    const sample = createSample(frame, measurement);
    history.push(sample);
    while (frame.timestampMs - history[0].timestampMs > MAX_REP_DURATION_MS) history.shift();
    const strokes = detectStrokes(sample);
    if (frame.timestampMs - searchMs < MIN_SEARCH_INTERVAL_MS) return null;

    searchMs = frame.timestampMs;
    return findCandidate(lift, strokes, history);
  }

  return { history, addFrame };
}
