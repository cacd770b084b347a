// The reps of a set move the same part of the picture. Setting up and racking move other parts.
import { isSameRise } from './mergeCandidates';
import { measureOverlap } from './motionMaps';

const MIN_REPETITION_OVERLAP = 0.38;
const MIN_REPETITION_RETURN_OVERLAP = 0.05;
const MIN_REPETITION_RISE_SHARE = 0.6;
const MIN_RELATIVE_CONSISTENCY = 0.3;
const MIN_STEADY_RELATIVE_CONSISTENCY = 0.17;

/** Tells whether `candidate` is a rep because it is like `validCandidate`, whatever its pose shows. */
export function isRepetition(candidate, validCandidate) {
  return (
    !isSameRise(candidate, validCandidate) &&
    candidate.returnOverlap >= MIN_REPETITION_RETURN_OVERLAP &&
    candidate.motionRiseM >= MIN_REPETITION_RISE_SHARE * validCandidate.motionRiseM &&
    measureOverlap(candidate.liftingMap, validCandidate.liftingMap) >= MIN_REPETITION_OVERLAP
  );
}

/** Returns how well the rise of `reps[index]` matches its own descent and an adjacent rep's rise. */
function measureConsistency({ liftingMap, lowering, returnOverlap }, index, reps) {
  const adjacentReps = [reps[index - 1], reps[index + 1]].filter(Boolean);
  const overlaps = adjacentReps.map((rep) => measureOverlap(liftingMap, rep.liftingMap));
  const adjacentOverlap = Math.max(0, ...overlaps);
  return lowering ? (adjacentOverlap + returnOverlap) / 2 : adjacentOverlap;
}

/** The limit is relative to the best rep, since a moving camera or an empty bar lowers them all. */
export function removeOutliers(reps) {
  const consistencies = reps.map(measureConsistency);
  const maxConsistency = Math.max(...consistencies);
  return reps.filter(({ pose }, index) => {
    const minShare = pose?.isSteady ? MIN_STEADY_RELATIVE_CONSISTENCY : MIN_RELATIVE_CONSISTENCY;
    return consistencies[index] >= minShare * maxConsistency;
  });
}
