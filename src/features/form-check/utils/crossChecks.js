// Each signal's candidate rep is checked against the other signal, as kept in `motionHistory`.
import sumBy from 'lodash/sumBy';
import { listRepStrokes } from './findCandidate';
import { selectStrokeSamples } from './selectSamples';

const MAX_OUT_OF_POSITION_SHARE = 0.5;
// Beside a bench, the tracker can follow the standing spotter for most of a rep.
const MAX_LYING_OUT_OF_POSITION_SHARE = 0.8;
const MIN_TRACKED_SHARE = 0.85;
const MIN_POSE_TRAVEL_RATIO = 0.75;
const MIN_CONFIRMING_TRAVEL_RATIO = 0.4;
const MAX_OPPOSITE_TRAVEL_RATIO = 1;
const SETUP_WINDOW_MS = 550;
const MAX_SETUP_PROGRESS = 0.5;
const MIN_SETUP_SHARE = 0.4;

const getShare = (samples, predicate) => samples.filter(predicate).length / samples.length;
const isTracked = (sample) => sample.isTracked;
const isOutOfPosition = (sample) => sample.isTracked && !sample.isUsable;
const isInStartPosition = (sample) =>
  sample.isUsable && sample.isTracked && sample.progress <= MAX_SETUP_PROGRESS;

function isMostlyOutOfPosition({ isLying }, samples) {
  const maxShare = isLying ? MAX_LYING_OUT_OF_POSITION_SHARE : MAX_OUT_OF_POSITION_SHARE;
  return getShare(samples, isOutOfPosition) > maxShare;
}

/** Someone who walks away from the camera also rises in the picture, but was never set up. */
function hasSetUp({ startPosition }, { lifting: { startMs } }, motionHistory) {
  if (startPosition === 'top') return true;
  const samples = selectStrokeSamples(motionHistory, {
    startMs: startMs - SETUP_WINDOW_MS,
    endMs: startMs,
  });
  return getShare(samples, isInStartPosition) >= MIN_SETUP_SHARE;
}

/** What moves is someone or something else when the lifter is seen clearly and does not lift. */
export function isRefutedByPose(lift, candidate, motionHistory) {
  const samples = listRepStrokes(lift, candidate).flatMap(({ movingSamples }) => movingSamples);
  if (!samples.some(({ isUsable }) => isUsable)) return true;
  if (!hasSetUp(lift, candidate, motionHistory)) return true;
  if (isMostlyOutOfPosition(lift, samples)) return true;
  if (getShare(samples, isTracked) < MIN_TRACKED_SHARE) return false;

  const heightsM = samples.filter(isTracked).map(({ poseHeightM }) => poseHeightM);
  return Math.max(...heightsM) - Math.min(...heightsM) < MIN_POSE_TRAVEL_RATIO * lift.minTravelM;
}

/** Returns how far the picture moved with `stroke`, which is negative when it moved against it. */
function measureMotionTravelM(stroke, motionHistory) {
  return stroke.direction * sumBy(selectStrokeSamples(motionHistory, stroke), 'riseM');
}

/**
 * A wrong pose jumps about, so the picture has to move with each of its strokes. A certain pose is
 * exempt while `isLoadVisible` is false, because an empty bar moves too little of the picture.
 */
export function isRefutedByMotion(lift, candidate, motionHistory, isLoadVisible) {
  const strokes = listRepStrokes(lift, candidate);
  const samples = strokes.flatMap((stroke) => selectStrokeSamples(motionHistory, stroke));
  const travelsM = strokes.map((stroke) => measureMotionTravelM(stroke, motionHistory));
  const travelRatio = Math.min(...travelsM) / lift.minTravelM;
  const isExempt = !isLoadVisible && getShare(samples, isTracked) >= MIN_TRACKED_SHARE;
  if (!isExempt) return travelRatio < MIN_CONFIRMING_TRAVEL_RATIO;

  // The model is also certain of wrong lying poses, so opposite movement still refutes those.
  return lift.isLying && travelRatio < -MAX_OPPOSITE_TRAVEL_RATIO;
}
