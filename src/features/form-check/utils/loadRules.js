// The model cannot see the bar, so standing up without it looks like a deadlift.
import sumBy from 'lodash/sumBy';
import { measureWalkedDistanceM } from './drift';
import { hasStationaryBase } from './poseRules';
import { selectSamples, selectStrokeSamples } from './selectSamples';

const MIN_VISIBLE_LOAD_MOTION = 0.04;
const MIN_LOAD_MOTION_RATIO = 0.4;
const MIN_DURATION_RATIO = 0.45;
const WALK_WINDOW_MS = 1200;
const MIN_WALKED_DISTANCE_M = 0.7;

/** Returns the weight-seconds of the blocks that moved below the hands, where the plates hang. */
function measureLoadMotion(stroke, motionHistory) {
  const samples = selectStrokeSamples(motionHistory, stroke);
  return Math.abs(sumBy(samples, (sample) => sample.risingWeightBelowHands * sample.elapsedSec));
}

function isAsLoadedAs(previousRep, { lifting, lowering }, motionHistory) {
  const hasLoad = (stroke) =>
    measureLoadMotion(stroke, motionHistory) >= MIN_LOAD_MOTION_RATIO * previousRep.loadMotion;
  const isAsSlow = lifting.durationSec >= MIN_DURATION_RATIO * previousRep.durationSec;
  return (isAsSlow && hasLoad(lifting)) || (lowering !== null && hasLoad(lowering));
}

/**
 * Returns a function that accepts or refuses each new rep of a set. A rise that is much faster than
 * the previous rep, or has no plates with it, is refused until plates are seen coming down.
 */
export function createLoadCheck() {
  let previousRep = { loadMotion: 0 };
  return function acceptRep(candidate, motionHistory) {
    const isLoadVisible = previousRep.loadMotion >= MIN_VISIBLE_LOAD_MOTION;
    if (isLoadVisible && !isAsLoadedAs(previousRep, candidate, motionHistory)) return false;

    const { durationSec } = candidate.lifting;
    previousRep = { durationSec, loadMotion: measureLoadMotion(candidate.lifting, motionHistory) };
    return true;
  };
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
