import { measureDriftM } from './drift';
import { measureReturnedShare } from './findCandidate';

const MIN_REP_DURATION_MS = 400;
const MIN_RETURNED_SHARE = 0.65;
const FULL_PROGRESS = 0.95;
const PEAK_DELAY_MS = 200;
const MAX_UNRACK_TRAVEL_RATIO = 1.5;
const MIN_UNRACK_DURATION_MS = 2000;
const MIN_SHOULDER_RISE_M = 0.06;

/** Getting under a racked bar is a shallow dip, a pause to brace, and a short lift. */
function isUnracking(lift, { lifting, lowering }) {
  return (
    Math.min(lowering.travelM, lifting.travelM) < MAX_UNRACK_TRAVEL_RATIO * lift.minTravelM &&
    lifting.endMs - lowering.endMs > MIN_UNRACK_DURATION_MS
  );
}

function isCompleteFromTop(lift, candidate) {
  const durationMs = candidate.lifting.endMs - candidate.lowering.startMs;
  return (
    durationMs >= MIN_REP_DURATION_MS &&
    measureReturnedShare(candidate) >= MIN_RETURNED_SHARE &&
    !isUnracking(lift, candidate)
  );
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

export function hasStationaryBase({ base: { joint, maxDriftM } }, { movingSamples }) {
  return ['x', 'y'].every((axis) => measureDriftM(movingSamples, joint, axis) <= maxDriftM[axis]);
}

/** The model invents legs behind a bench or a box, and can bend them while the body stays put. */
function hasRaisedShoulders({ limb }, { movingSamples }) {
  return limb !== 'leg' || measureDriftM(movingSamples, 'shoulder', 'y') >= MIN_SHOULDER_RISE_M;
}

export function isPoseRep(lift, candidate, timestampMs) {
  const isComplete =
    lift.startPosition === 'top'
      ? isCompleteFromTop(lift, candidate)
      : isCompleteFromBottom(candidate, timestampMs);
  return (
    isComplete &&
    hasReachedMinProgress(lift, candidate.lifting) &&
    hasPassedKeyPosture(lift, candidate.lifting) &&
    hasRaisedShoulders(lift, candidate.lifting) &&
    hasStationaryBase(lift, candidate.lifting)
  );
}
