import { createStrokeDetector } from './createStrokeDetector';
import { findCandidate } from './findCandidate';

const MAX_REP_DURATION_MS = 15_000;

/** A segment is an uninterrupted run of one signal's samples. No rep spans two segments. */
export function createSegment(lift, createSample) {
  const detectStrokes = createStrokeDetector(lift.minTravelM);
  const history = [];

  /** Returns the candidate rep after `frame`, or null. */
  function addFrame(frame, measurement) {
    const sample = createSample(frame, measurement);
    history.push(sample);
    while (frame.timestampMs - history[0].timestampMs > MAX_REP_DURATION_MS) history.shift();
    return findCandidate(lift, detectStrokes(sample), history);
  }

  return { history, addFrame };
}
