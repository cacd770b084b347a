import { assessMotionCandidate, assessPoseCandidate } from './assessCandidate';
import { createMotionSampler } from './createMotionSampler';
import { createPoseSampler } from './createPoseSampler';
import { createRepLog } from './createRepLog';
import { createSegment } from './createSegment';
import {
  createEntryDetector,
  findEntryProblem,
  findFrameProblem,
  findStartProblem,
  isDark,
  isStartConfirmed,
} from './framing';
import { LIFTS } from './lifts';
import { hasWalkedAway } from './loadRules';
import { measurePose, mergeSides } from './poseMeasures';

const MAX_POSE_GAP_MS = 1000;
const MAX_OCCLUSION_MS = 3000;
const ASSESSMENT_TIMEOUT_MS = 1000;
// The motion signal understates the travel of a distant or slow load.
const MOTION_TRAVEL_RATIO = 0.7;

/**
 * Counts the reps of one set from the tracker's frames, without look-ahead. The load's height is
 * followed in the pose and in the picture's movement, and either signal can count a rep.
 */
export function createRepCounter(liftId) {
  const lift = LIFTS[liftId];
  if (!lift) throw new RangeError(`liftId must be a key of LIFTS, received ${liftId}`);

  const isEntering = createEntryDetector();
  const repLog = createRepLog(lift);
  let poseSegment = null;
  let motionSegment = null;
  let lastSeenMs = -Infinity;

  /** Strokes that have stopped growing are not assessed again. */
  function saveStrokes(assessCandidate, strokes, timestampMs) {
    const { lifting, lowering } = strokes;
    const changedMs = Math.max(lifting.to.timestampMs, lowering?.to.timestampMs ?? -Infinity);
    if (timestampMs - changedMs > ASSESSMENT_TIMEOUT_MS) return;

    const candidate = assessCandidate(lift, strokes, motionSegment.history, timestampMs);
    if (candidate) repLog.saveCandidate(candidate, timestampMs);
  }

  function followMotion(frame, measurement) {
    const { timestampMs } = frame;
    if (isDark(frame) || timestampMs - lastSeenMs > MAX_OCCLUSION_MS) motionSegment = null;
    if (measurement) {
      const minTravelM = MOTION_TRAVEL_RATIO * lift.minTravelM;
      lastSeenMs = timestampMs;
      motionSegment ??= createSegment(lift, createMotionSampler(lift), minTravelM);
    }
    const strokes = motionSegment?.addFrame(frame, measurement);
    if (strokes && timestampMs - lastSeenMs <= MAX_POSE_GAP_MS)
      saveStrokes(assessMotionCandidate, strokes, timestampMs);
  }

  function followPose(frame, measurement) {
    poseSegment ??= createSegment(lift, createPoseSampler());
    const strokes = poseSegment.addFrame(frame, measurement);
    if (!strokes) return;

    const canLeaveLoad = lift.isLoadOnFloor && repLog.hasValidCandidate(strokes);
    if (canLeaveLoad && hasWalkedAway(lift, strokes, poseSegment.history)) {
      repLog.markWalkedAway(strokes);
      poseSegment = null;
    } else {
      saveStrokes(assessPoseCandidate, strokes, frame.timestampMs);
    }
  }

  function hasStarted({ timestampMs }) {
    if (!poseSegment) return false;
    return isStartConfirmed(lift, timestampMs - poseSegment.history[0].timestampMs);
  }

  function findProblem(frame, measurement) {
    if (!poseSegment) return findStartProblem(lift, frame, measurement);
    if (!hasStarted(frame)) return findEntryProblem(lift, frame, measurement);
    return findFrameProblem(lift, frame, measurement);
  }

  /** Returns `{ status, progress, reps }`. `reps` keeps its identity until a rep changes. */
  function processFrame(frame) {
    if (poseSegment && frame.timestampMs - poseSegment.history.at(-1).timestampMs > MAX_POSE_GAP_MS)
      poseSegment = null;

    const measurement = frame.pose && measurePose(lift, frame.pose);
    followMotion(frame, measurement);

    const problem = findProblem(frame, isEntering(frame) ? null : measurement);
    if (!problem) followPose(frame, measurement);
    else if (!hasStarted(frame)) poseSegment = null;

    return {
      status: hasStarted(frame) ? 'counting' : (problem ?? 'outOfPosition'),
      progress: poseSegment?.history.at(-1).progress ?? 0,
      reps: repLog.getReps(),
    };
  }

  /** Tells the tracker whom to follow. From the first rep on, it stays with that person. */
  const target = {
    liftId,
    isLying: lift.isLying,
    isLocked: () => repLog.getReps().length > 0,
    isInPosture: (pose) => (lift.isPlausible ?? lift.isInPosture)(mergeSides(pose)),
  };

  return { processFrame, target };
}
