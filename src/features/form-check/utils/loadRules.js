// The model cannot see the bar, so standing up without it looks like a deadlift.
import maxBy from 'lodash/maxBy';
import { measureWalkedDistanceM } from './drift';
import { measureLowerCoverage, sumMotion } from './motionMaps';
import { hasStationaryBase } from './poseRules';
import { selectSamples } from './selectSamples';

const MIN_PLATE_COVERAGE = 0.1;
const MIN_DURATION_RATIO = 0.35;
const WALK_WINDOW_MS = 1200;
const MIN_WALKED_DISTANCE_M = 0.7;

const measureReturnedMotion = (rep) => rep.returnOverlap * sumMotion(rep.liftingMap);

/** The plates are the lowest part of what moved in `referenceRep`. */
function hasPlates(rep, referenceRep) {
  if (referenceRep.returnOverlap === 0) return true;
  return measureLowerCoverage(rep.liftingMap, referenceRep.liftingMap) >= MIN_PLATE_COVERAGE;
}

/** A rise that is much faster than the one before it counts once it is lowered. */
function isTooFast({ lifting, lowering }, previousRep) {
  if (lowering || !previousRep) return false;
  return lifting.durationSec < MIN_DURATION_RATIO * previousRep.lifting.durationSec;
}

/** Walking away means nothing once the picture has shown the load coming down. */
function isAbandoned({ pose, motion }) {
  return pose?.hasWalkedAway && !motion?.lowering;
}

export function removeUnloadedReps({ isLoadOnFloor }, reps) {
  if (!isLoadOnFloor) return reps;
  const referenceRep = maxBy(reps, measureReturnedMotion);
  return reps.filter(
    (rep, index) =>
      hasPlates(rep, referenceRep) && !isTooFast(rep, reps[index - 1]) && !isAbandoned(rep),
  );
}

/** A lifter who stands up and walks off has left the load behind. */
export function hasWalkedAway(lift, { lifting, lowering }, poseHistory) {
  if (lowering) return false;
  if (!hasStationaryBase(lift, lifting)) return true;

  const { timestampMs } = poseHistory.at(-1);
  if (timestampMs - WALK_WINDOW_MS < lifting.endMs) return false;
  const samples = selectSamples(poseHistory, timestampMs - WALK_WINDOW_MS, timestampMs);
  return (
    samples.every(({ progress }) => progress >= lift.minProgress) &&
    measureWalkedDistanceM(samples) >= MIN_WALKED_DISTANCE_M
  );
}
