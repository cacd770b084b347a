import isEqual from 'lodash/isEqual';
import { createSampler } from './createSampler';
import { createStrokeDetector } from './createStrokeDetector';
import { findFrameProblem, findStartProblem } from './framing';
import { LIFTS } from './lifts';
import { measureRep } from './measureRep';
import { measurePose, mergeSides } from './poseMeasures';
import { findCandidate, hasLeftLoad, isRep } from './repRules';

const MAX_GAP_MS = 800;
const MAX_REP_DURATION_MS = 15_000;

/** A segment is a run of usable frames. No rep spans two segments. */
function createSegment(lift) {
  return { createSample: createSampler(lift), detectStrokes: createStrokeDetector(), history: [] };
}

/** Counts the reps of one set from the tracker's frames, without look-ahead. */
export function createRepCounter(liftId) {
  const lift = LIFTS[liftId];
  if (!lift) throw new RangeError(`liftId must be a key of LIFTS, received ${liftId}`);

  let segment = null;
  let reps = [];
  let countedTurningPoint = null;

  // The figures of the last rep keep changing after it is counted, until its strokes end.
  function updateReps(candidate, history) {
    const isCounted = candidate.lifting.from === countedTurningPoint;
    const previousReps = isCounted ? reps.slice(0, -1) : reps;
    if (hasLeftLoad(lift, candidate, history)) {
      reps = previousReps;
      segment = null;
    } else if (isCounted || isRep(lift, candidate, history.at(-1).timestampMs)) {
      const nextReps = [...previousReps, measureRep(lift, candidate)];
      if (!isEqual(nextReps, reps)) reps = nextReps;
      countedTurningPoint = candidate.lifting.from;
    }
  }

  function addMeasurement(measurement, timestampMs) {
    segment ??= createSegment(lift);
    const { createSample, detectStrokes, history } = segment;
    const sample = createSample(measurement, timestampMs);
    history.push(sample);
    while (sample.timestampMs - history[0].timestampMs > MAX_REP_DURATION_MS) history.shift();

    const candidate = findCandidate(lift, detectStrokes(sample), history);
    if (candidate) updateReps(candidate, history);
  }

  /** Returns `{ status, progress, reps }`. `reps` keeps its identity until a rep changes. */
  function processFrame(frame) {
    if (segment && frame.timestampMs - segment.history.at(-1).timestampMs > MAX_GAP_MS)
      segment = null;

    const measurement = frame.pose && measurePose(lift, frame.pose);
    const problem =
      findFrameProblem(lift, frame, measurement) ??
      (segment ? null : findStartProblem(lift, measurement));
    if (!problem) addMeasurement(measurement, frame.timestampMs);
    return {
      status: segment ? 'counting' : problem,
      progress: segment?.history.at(-1).progress ?? 0,
      reps,
    };
  }

  /** Tells the tracker whom to follow. From the first rep on, it stays with that person. */
  const target = {
    liftId,
    isLocked: () => reps.length > 0,
    isInPosture: (pose) => lift.isInPosture(mergeSides(pose)),
  };

  return { processFrame, target };
}
