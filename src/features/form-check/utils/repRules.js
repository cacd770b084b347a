import { measureDriftM, measureWalkedDistanceM } from './drift';

const MIN_REP_DURATION_MS = 400;
const MIN_RETURN_FRACTION = 0.65;
const MAX_RETURNED_PROGRESS = 0.1;
const FULL_PROGRESS = 0.95;
const PEAK_DELAY_MS = 200;
const MAX_UNRACK_TRAVEL_RATIO = 1.5;
const MIN_UNRACK_PAUSE_MS = 1500;
const MAX_LOCKOUT_DELAY_MS = 1500;
const WALK_WINDOW_MS = 1200;
const MIN_WALKED_DISTANCE_M = 0.7;

/** Getting under a racked bar is a shallow dip, a pause to brace, and a short lift. */
function isUnracking(lift, { lifting, lowering }) {
  return (
    lifting.travelM < MAX_UNRACK_TRAVEL_RATIO * lift.minTravelM &&
    lifting.startMs - lowering.endMs > MIN_UNRACK_PAUSE_MS
  );
}

function isCompleteFromTop(lift, { lifting, lowering }) {
  if (isUnracking(lift, { lifting, lowering })) return false;
  const hasReturned =
    lifting.travelM >= MIN_RETURN_FRACTION * lowering.travelM ||
    lifting.to.progress <= MAX_RETURNED_PROGRESS;
  return hasReturned && lifting.endMs - lowering.startMs >= MIN_REP_DURATION_MS;
}

/** A short rep counts only once it has peaked, because until then it may become a full one. */
function isCompleteFromBottom({ lifting, lowering }, timestampMs) {
  const hasPeaked =
    lifting.to.progress >= FULL_PROGRESS || timestampMs - lifting.endMs >= PEAK_DELAY_MS;
  return hasPeaked && (lowering?.endMs ?? timestampMs) - lifting.startMs >= MIN_REP_DURATION_MS;
}

function hasReachedMinProgress({ minProgress = -Infinity }, { progressValues }) {
  return Math.max(...progressValues) >= minProgress;
}

function hasPassedKeyPosture({ isInKeyPosture }, { movingSamples }) {
  return !isInKeyPosture || movingSamples.some(({ joints }) => isInKeyPosture(joints));
}

function hasStationaryBase({ base: { joint, maxDriftM } }, { movingSamples }) {
  return ['x', 'y'].every((axis) => measureDriftM(movingSamples, joint, axis) <= maxDriftM[axis]);
}

export function isRep(lift, candidate, timestampMs) {
  const isComplete =
    lift.startPosition === 'top'
      ? isCompleteFromTop(lift, candidate)
      : isCompleteFromBottom(candidate, timestampMs);
  return (
    isComplete &&
    hasReachedMinProgress(lift, candidate.lifting) &&
    hasPassedKeyPosture(lift, candidate.lifting) &&
    hasStationaryBase(lift, candidate.lifting)
  );
}

/** A rep that ends at the top is soon final, or walking to the rack would prolong its lifting. */
export function isRepFinal(lift, msSinceCount) {
  return lift.startPosition === 'top' && msSinceCount > MAX_LOCKOUT_DELAY_MS;
}

/** The model cannot see the bar, but a lifter who stands up and walks off has left it behind. */
export function hasLeftLoad(lift, { lifting, lowering }, history) {
  if (!lift.isLoadOnFloor || lowering) return false;
  if (!hasStationaryBase(lift, lifting)) return true;

  const windowStartMs = history.at(-1).timestampMs - WALK_WINDOW_MS;
  if (windowStartMs < lifting.endMs) return false;
  const samples = history.filter(({ timestampMs }) => timestampMs >= windowStartMs);
  return (
    samples.every(({ progress }) => progress >= lift.minProgress) &&
    measureWalkedDistanceM(samples) >= MIN_WALKED_DISTANCE_M
  );
}
