// A candidate is `{ lifting, lowering }`: a stroke that raises the load, and the stroke that lowers
// it in the same rep, if one has been seen. Each has the fields of its movement as well.
import { measureTravel } from './createStrokeDetector';
import { findMovement, measureBaseDriftM, measureWalkedDistanceM } from './strokeMeasures';

const MIN_REP_DURATION_MS = 400;
const MIN_RETURN_FRACTION = 0.7;
const MAX_RETURNED_PROGRESS = 0.2;
const MAX_START_PROGRESS = 0.6;
const FULL_PROGRESS = 0.95;
const PEAK_DELAY_MS = 200;
const MAX_UNRACK_TRAVEL = 0.6;
const MIN_UNRACK_PAUSE_MS = 1500;
const WALK_WINDOW_MS = 1200;
const MIN_WALKED_DISTANCE_M = 0.7;

/** Returns the candidate around the latest lifting stroke, or null without one. */
export function findCandidate(lift, strokes, history) {
  const liftingDirection = lift.startPosition === 'top' ? -1 : 1;
  const liftingIndex = strokes.findLastIndex(({ direction }) => direction === liftingDirection);

  function describeStroke(stroke) {
    const movement = stroke && findMovement(stroke, history);
    return movement ? { ...stroke, ...movement } : null;
  }

  const lifting = describeStroke(strokes[liftingIndex]);
  return lifting && { lifting, lowering: describeStroke(strokes[liftingIndex + liftingDirection]) };
}

/** Getting under a racked bar is a shallow dip, a pause to brace, and a short lift. */
function isUnracking({ lifting, lowering }) {
  return (
    measureTravel(lifting) < MAX_UNRACK_TRAVEL &&
    lifting.startMs - lowering.endMs > MIN_UNRACK_PAUSE_MS
  );
}

function isCompleteFromTop(lift, { lifting, lowering }) {
  if (!lowering) return false;
  const hasReturned =
    measureTravel(lifting) >= MIN_RETURN_FRACTION * measureTravel(lowering) ||
    lifting.to.progress <= MAX_RETURNED_PROGRESS;
  return (
    hasReturned &&
    lifting.from.progress >= lift.minProgress &&
    lifting.endMs - lowering.startMs >= MIN_REP_DURATION_MS &&
    !isUnracking({ lifting, lowering })
  );
}

/** A short rep counts only once it has peaked, because until then it may become a full one. */
function isCompleteFromBottom(lift, { lifting, lowering }, timestampMs) {
  const { from, to } = lifting;
  const hasPeaked = to.progress >= FULL_PROGRESS || timestampMs - to.timestampMs >= PEAK_DELAY_MS;
  return (
    hasPeaked &&
    from.progress <= MAX_START_PROGRESS &&
    to.progress >= lift.minProgress &&
    (lowering?.endMs ?? timestampMs) - lifting.startMs >= MIN_REP_DURATION_MS
  );
}

export function isRep(lift, candidate, timestampMs) {
  const isComplete = lift.startPosition === 'top' ? isCompleteFromTop : isCompleteFromBottom;
  return (
    isComplete(lift, candidate, timestampMs) &&
    measureBaseDriftM(candidate.lifting.samples) <= lift.base.maxDriftM
  );
}

/** The model cannot see the bar, but a lifter who stands up and walks off has left it behind. */
export function hasLeftLoad(lift, { lifting, lowering }, history) {
  const windowStartMs = history.at(-1).timestampMs - WALK_WINDOW_MS;
  if (!lift.isLoadOnFloor || lowering || windowStartMs < lifting.endMs) return false;
  const samples = history.filter(({ timestampMs }) => timestampMs >= windowStartMs);
  return (
    samples.every(({ progress }) => progress >= lift.minProgress) &&
    measureWalkedDistanceM(samples) >= MIN_WALKED_DISTANCE_M
  );
}
