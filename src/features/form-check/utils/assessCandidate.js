// An assessed candidate has its strokes, the `signal` that found it, a description of the picture's
// movement, its `figures`, and `isValid` if it is a rep without regard to the rest of the set.
import mapValues from 'lodash/mapValues';
import sumBy from 'lodash/sumBy';
import { isConfirmedByMotion, isPoseSteady, isRefutedByPose } from './crossChecks';
import { measureCandidate } from './measureRep';
import { buildMotionMap, measureOverlap } from './motionMaps';
import { isMotionComplete, isMotionRep } from './motionRules';
import { isPoseRep } from './poseRules';
import { selectStrokeSamples } from './selectSamples';

// The pose signal's filter delays it by this much more than block matching delays the other.
const POSE_LAG_MS = 100;

function removePoseLag(stroke) {
  if (!stroke) return null;
  return { ...stroke, startMs: stroke.startMs - POSE_LAG_MS, endMs: stroke.endMs - POSE_LAG_MS };
}

function describeStrokes(lift, signal, { lifting, lowering }, motionHistory) {
  const liftingMap = buildMotionMap(lifting, motionHistory);
  const loweringMap = lowering && buildMotionMap(lowering, motionHistory);
  return {
    signal,
    lifting,
    lowering,
    liftingMap,
    returnOverlap: loweringMap ? measureOverlap(liftingMap, loweringMap) : 0,
    motionRiseM: sumBy(selectStrokeSamples(motionHistory, lifting), 'riseM'),
    figures: measureCandidate(lift, signal, { lifting, lowering }),
  };
}

/**
 * Returns null unless the pose makes a rep. A steady pose needs no confirmation, because an empty
 * bar moves too little of the picture.
 */
export function assessPoseCandidate(lift, strokes, motionHistory, timestampMs) {
  if (!isPoseRep(lift, strokes, timestampMs)) return null;

  const candidate = describeStrokes(lift, 'pose', mapValues(strokes, removePoseLag), motionHistory);
  const isSteady = isPoseSteady(lift, candidate, motionHistory);
  return { ...candidate, isSteady, isValid: isSteady || isConfirmedByMotion(lift, candidate) };
}

/** Returns null while the rise is incomplete. */
export function assessMotionCandidate(lift, strokes, motionHistory, timestampMs) {
  if (!isMotionComplete(lift, strokes, timestampMs)) return null;

  const candidate = describeStrokes(lift, 'motion', strokes, motionHistory);
  const isValid = isMotionRep(lift, candidate) && !isRefutedByPose(lift, candidate, motionHistory);
  return { ...candidate, isValid };
}
