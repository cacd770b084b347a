import isEqual from 'lodash/isEqual';
import { createSampler } from './createSampler';
import { createStrokeDetector } from './createStrokeDetector';
import { findCandidate } from './findCandidate';
import { createEntryDetector, findFrameProblem, findStartProblem } from './framing';
import { LIFTS } from './lifts';
import { measureRep } from './measureRep';
import { measurePose, mergeSides } from './poseMeasures';
import { hasLeftLoad, isRep, isRepFinal } from './repRules';

const MAX_GAP_MS = 1000;
const MAX_REP_DURATION_MS = 15_000;

/** A segment is a run of usable frames. No rep spans two segments. */
function createSegment(lift) {
  const createSample = createSampler(lift);
  const detectStrokes = createStrokeDetector(lift.minTravelM);
  const history = [];

  /** Returns the candidate rep after `measurement`, or null. */
  function addMeasurement(measurement, timestampMs) {
    const sample = createSample(measurement, timestampMs);
    history.push(sample);
    while (timestampMs - history[0].timestampMs > MAX_REP_DURATION_MS) history.shift();
    return findCandidate(lift, detectStrokes(sample), history);
  }

  return { history, addMeasurement };
}

/** Counts the reps of one set from the tracker's frames, without look-ahead. */
export function createRepCounter(liftId) {
  const lift = LIFTS[liftId];
  if (!lift) throw new RangeError(`liftId must be a key of LIFTS, received ${liftId}`);

  const isEntering = createEntryDetector();
  let segment = null;
  let reps = [];
  let lastCount = null;

  // A rep is counted before its strokes end, so later frames revise its figures.
  function reviseLastRep(candidate, history) {
    if (hasLeftLoad(lift, candidate, history)) {
      reps = reps.slice(0, -1);
      segment = null;
    } else if (!isRepFinal(lift, history.at(-1).timestampMs - lastCount.timestampMs)) {
      const rep = measureRep(lift, candidate);
      if (!isEqual(rep, reps.at(-1))) reps = [...reps.slice(0, -1), rep];
    }
  }

  function updateReps(candidate, history) {
    const { timestampMs } = history.at(-1);
    const turningPoint = candidate.lifting.from;
    if (turningPoint === lastCount?.turningPoint) {
      reviseLastRep(candidate, history);
    } else if (isRep(lift, candidate, timestampMs)) {
      reps = [...reps, measureRep(lift, candidate)];
      lastCount = { turningPoint, timestampMs };
    }
  }

  /** Returns `{ status, progress, reps }`. `reps` keeps its identity until a rep changes. */
  function processFrame(frame) {
    if (segment && frame.timestampMs - segment.history.at(-1).timestampMs > MAX_GAP_MS)
      segment = null;

    const pose = isEntering(frame) ? null : frame.pose;
    const measurement = pose && measurePose(lift, pose);
    const findProblem = segment ? findFrameProblem : findStartProblem;
    const problem = findProblem(lift, frame, measurement);
    if (!problem) {
      segment ??= createSegment(lift);
      const candidate = segment.addMeasurement(measurement, frame.timestampMs);
      if (candidate) updateReps(candidate, segment.history);
    }

    return {
      status: segment ? 'counting' : (problem ?? 'outOfPosition'),
      progress: segment?.history.at(-1).progress ?? 0,
      reps,
    };
  }

  /** Tells the tracker whom to follow. From the first rep on, it stays with that person. */
  const target = {
    liftId,
    isTorsoStationary: lift.isTorsoStationary,
    isLocked: () => reps.length > 0,
    isInPosture: (pose) => lift.isInPosture(mergeSides(pose)),
  };

  return { processFrame, target };
}
