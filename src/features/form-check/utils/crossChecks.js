// Each signal's candidate rep is checked against the other signal, as kept in `motionHistory`.
import { listRepStrokes } from './findCandidate';
import { selectStrokeSamples } from './selectSamples';

const MIN_CONFIRMING_OVERLAP = 0.05;
const MIN_DECISIVE_OVERLAP = 0.22;
const MIN_CONFIRMING_TRAVEL_RATIO = 0.4;
const MIN_POSE_TRAVEL_RATIO = 0.6;
const MIN_CERTAIN_SHARE = 0.85;
const MAX_OUT_OF_POSITION_SHARE = 0.5;
const MAX_STEP_SHARE = 0.6;
const SETUP_WINDOW_MS = 550;
const MAX_SETUP_PROGRESS = 0.5;
const MIN_SETUP_SHARE = 0.4;

const getShare = (samples, predicate) => samples.filter(predicate).length / samples.length;
const isPresent = (sample) => sample.isPresent;
const isTracked = (sample) => sample.isTracked;
const isOutOfPosition = (sample) => sample.isTracked && !sample.isUsable;
const isInStartPosition = (sample) =>
  sample.isUsable && sample.isTracked && sample.progress <= MAX_SETUP_PROGRESS;

function selectRepSamples(lift, candidate, motionHistory) {
  const strokes = listRepStrokes(lift, candidate);
  return strokes.flatMap((stroke) => selectStrokeSamples(motionHistory, stroke));
}

/** Returns how far the unfiltered pose moved with `stroke` from each frame to the next. */
function listPoseStepsM(stroke, motionHistory) {
  const samples = selectStrokeSamples(motionHistory, stroke);
  const heightsM = samples.flatMap(({ poseHeightM }) => poseHeightM ?? []);
  return heightsM.slice(1).map((heightM, index) => stroke.direction * (heightM - heightsM[index]));
}

/** Returns the furthest that the pose moved with `stroke` during any part of it. */
function measurePoseTravelM(stroke, motionHistory) {
  let travelM = 0;
  let maxTravelM = 0;
  for (const stepM of listPoseStepsM(stroke, motionHistory)) {
    travelM = Math.max(0, travelM + stepM);
    maxTravelM = Math.max(maxTravelM, travelM);
  }
  return maxTravelM;
}

/** Someone who walks away from the camera also rises in the picture, but was never set up. */
function hasSetUp({ startPosition }, { lifting: { startMs }, returnOverlap }, motionHistory) {
  if (startPosition === 'top' || returnOverlap >= MIN_DECISIVE_OVERLAP) return true;
  const samples = selectStrokeSamples(motionHistory, {
    startMs: startMs - SETUP_WINDOW_MS,
    endMs: startMs,
  });
  return getShare(samples, isInStartPosition) >= MIN_SETUP_SHARE;
}

/** Once the lifter has lain down, the tracker can follow a standing spotter for the whole set. */
function hasKeptPosition(lift, candidate, motionHistory) {
  const hasLainDown = lift.isLying && motionHistory.some(isInStartPosition);
  if (hasLainDown && candidate.returnOverlap >= MIN_DECISIVE_OVERLAP) return true;

  const samples = selectRepSamples(lift, candidate, motionHistory);
  return (
    samples.some(({ isUsable }) => isUsable) &&
    getShare(samples, isOutOfPosition) <= MAX_OUT_OF_POSITION_SHARE
  );
}

/** What moves is someone or something else when the lifter is seen clearly and does not lift. */
export function isRefutedByPose(lift, candidate, motionHistory) {
  if (!hasSetUp(lift, candidate, motionHistory)) return true;
  if (!hasKeptPosition(lift, candidate, motionHistory)) return true;

  // A plate lowers the model's presence. Legs below the frame lower only their visibility.
  const samples = selectRepSamples(lift, candidate, motionHistory);
  if (getShare(samples, isPresent) < MIN_CERTAIN_SHARE) return false;

  return listRepStrokes(lift, candidate).some(
    (stroke) => measurePoseTravelM(stroke, motionHistory) < MIN_POSE_TRAVEL_RATIO * lift.minTravelM,
  );
}

/** The model is also certain of wrong poses, but it jumps into and out of those. */
export function isPoseSteady(lift, candidate, motionHistory) {
  const isGradual = (stroke) =>
    listPoseStepsM(stroke, motionHistory).every(
      (stepM) => Math.abs(stepM) <= MAX_STEP_SHARE * stroke.travelM,
    );
  const samples = selectRepSamples(lift, candidate, motionHistory);
  return (
    getShare(samples, isTracked) >= MIN_CERTAIN_SHARE &&
    listRepStrokes(lift, candidate).every(isGradual)
  );
}

export function isConfirmedByMotion({ startPosition, minTravelM }, { returnOverlap, motionRiseM }) {
  const hasRisen = motionRiseM >= MIN_CONFIRMING_TRAVEL_RATIO * minTravelM;
  return returnOverlap >= MIN_CONFIRMING_OVERLAP || (startPosition === 'bottom' && hasRisen);
}
