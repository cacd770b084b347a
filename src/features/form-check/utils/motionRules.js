import sumBy from 'lodash/sumBy';
import { listRepStrokes, measureReturnedShare } from './findCandidate';

const MIN_LOWERED_SHARE = 0.35;
const MIN_RETURNED_SHARE = 0.6;
const LOCKOUT_DELAY_MS = 300;
const MIN_STROKE_MS = 150;
const MIN_RETURN_OVERLAP = 0.15;
const MIN_AGREEING_SHARE = 0.6;
// Lying down and sitting up again is a descent and a rise too.
const MAX_BOTTOM_PAUSE_MS = 2500;

const hasReturned = (strokes) => measureReturnedShare(strokes) >= MIN_RETURNED_SHARE;

/** A load moves the blocks one way. Walking and a shaken camera move them both ways. */
function isClearRise({ minTravelM }, { travelM, movingSamples }) {
  const agreeingShare = sumBy(movingSamples, 'risingWeight') / sumBy(movingSamples, 'totalWeight');
  return travelM >= minTravelM && agreeingShare >= MIN_AGREEING_SHARE;
}

/** Tells whether enough of the rise has been seen to assess it. */
export function isMotionComplete({ startPosition }, { lifting, lowering }, timestampMs) {
  const hasStopped = timestampMs - lifting.endMs >= LOCKOUT_DELAY_MS;
  if (startPosition === 'bottom') return hasStopped;

  const wasLowered = lowering.travelM >= MIN_LOWERED_SHARE * lifting.travelM;
  return wasLowered && (hasStopped || hasReturned({ lifting, lowering }));
}

/** A load rises through the same part of the picture through which it is lowered. */
export function isMotionRep(lift, candidate) {
  const { lifting, lowering, returnOverlap } = candidate;
  const strokes = listRepStrokes(lift, candidate);
  if (strokes.some(({ startMs, endMs }) => endMs - startMs < MIN_STROKE_MS)) return false;

  const hasSamePath = returnOverlap >= MIN_RETURN_OVERLAP;
  // A load from the floor can be dropped, so it counts without a descent.
  if (lift.isLoadOnFloor && isClearRise(lift, lifting)) return true;
  if (lift.startPosition === 'bottom') return hasSamePath;

  const pauseMs = lifting.startMs - lowering.endMs;
  return hasSamePath && hasReturned(candidate) && pauseMs <= MAX_BOTTOM_PAUSE_MS;
}
