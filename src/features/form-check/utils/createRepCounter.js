import { createMotionSampler } from './createMotionSampler';
import { createPoseSampler } from './createPoseSampler';
import { createRepetitionFinder } from './createRepetitionFinder';
import { createRepLog } from './createRepLog';
import { createSegment } from './createSegment';
import { isRefutedByMotion, isRefutedByPose } from './crossChecks';
import {
  createEntryDetector,
  findEntryProblem,
  findFrameProblem,
  findStartProblem,
  isDark,
  isStartConfirmed,
} from './framing';
import { LIFTS } from './lifts';
import { createLoadCheck, hasWalkedAway } from './loadRules';
import { isMotionRep, isRacking } from './motionRules';
import { measurePose, mergeSides } from './poseMeasures';
import { isPoseRep } from './poseRules';

const MAX_POSE_GAP_MS = 1000;
const MAX_OCCLUSION_MS = 3000;

/**
 * Counts the reps of one set from the tracker's frames, without look-ahead. The load's height is
 * followed in the pose and in the picture's movement, and either signal can count a rep.
 */
export function createRepCounter(liftId) {
  const lift = LIFTS[liftId];
  if (!lift) throw new RangeError(`liftId must be a key of LIFTS, received ${liftId}`);

  const isEntering = createEntryDetector();
  const acceptLoad = createLoadCheck();
  const findRepeatedCandidate = createRepetitionFinder(lift);
  const repLog = createRepLog(lift);
  let poseSegment = null;
  let motionSegment = null;
  let lastSeenMs = -Infinity;
  let lastMotionRep = null;

  function saveRep(signal, candidate, timestampMs) {
    const shouldCheckLoad = lift.isLoadOnFloor && repLog.isNewRep(signal, candidate);
    if (shouldCheckLoad && !acceptLoad(candidate, motionSegment.history)) return;
    repLog.saveCandidate(signal, candidate, timestampMs);
  }

  function isValidMotionRep(candidate, timestampMs) {
    return (
      isMotionRep(lift, candidate, timestampMs) &&
      !isRacking(lift, candidate, lastMotionRep) &&
      !isRefutedByPose(lift, candidate, motionSegment.history)
    );
  }

  function isValidPoseRep(candidate, timestampMs) {
    if (!isPoseRep(lift, candidate, timestampMs)) return false;
    if (!motionSegment) return true;
    return !isRefutedByMotion(lift, candidate, motionSegment.history, lastMotionRep !== null);
  }

  /** Of two alike rises, the one that is counted also counts the other. */
  function saveRepetition(candidate, timestampMs) {
    const previousCandidate = findRepeatedCandidate(candidate, timestampMs);
    if (!previousCandidate) return;
    if (repLog.isLastRep(candidate)) repLog.prependRep(previousCandidate);
    else if (repLog.isLastRep(previousCandidate)) saveRep('motion', candidate, timestampMs);
  }

  function followMotion(frame, measurement) {
    const { timestampMs } = frame;
    if (isDark(frame) || timestampMs - lastSeenMs > MAX_OCCLUSION_MS) motionSegment = null;
    if (measurement) {
      lastSeenMs = timestampMs;
      motionSegment ??= createSegment(lift, createMotionSampler(lift));
    }
    const candidate = motionSegment?.addFrame(frame, measurement);
    if (!candidate || timestampMs - lastSeenMs > MAX_POSE_GAP_MS) return;

    if (repLog.hasCandidate('motion', candidate) || isValidMotionRep(candidate, timestampMs)) {
      lastMotionRep = candidate;
      saveRep('motion', candidate, timestampMs);
    }
    saveRepetition(candidate, timestampMs);
  }

  function followPose(frame, measurement) {
    poseSegment ??= createSegment(lift, createPoseSampler());
    const candidate = poseSegment.addFrame(frame, measurement);
    if (!candidate) return;

    const isCounted = repLog.hasCandidate('pose', candidate);
    if (isCounted && lift.isLoadOnFloor && hasWalkedAway(lift, candidate, poseSegment.history)) {
      repLog.withdrawLastRep();
      poseSegment = null;
    } else if (isCounted || isValidPoseRep(candidate, frame.timestampMs)) {
      saveRep('pose', candidate, frame.timestampMs);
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
    if (lift.canPlatesHideBody) followMotion(frame, measurement);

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
