// The model still tracks a nearly black frame, so light has its own check.
const MIN_BRIGHTNESS = 0.05;
const REQUIRED_JOINTS = { leg: ['hip', 'knee'], arm: ['shoulder', 'elbow'] };
const MIN_EDGE_DISTANCE = -0.05;
const ENTRY_EDGE_DISTANCE = 0.18;
const ENTRY_VISIBILITY = 0.6;
const MIN_ABSENCE_MS = 2000;
const ENTRY_DURATION_MS = 1200;
const MAX_TOP_START_PROGRESS = 0.55;
const MIN_START_DURATION_MS = 500;

export function isDark({ brightness }) {
  return brightness < MIN_BRIGHTNESS;
}

/** Returns the frame heights from the limb to the nearest edge, which are negative outside it. */
function measureEdgeDistance({ limb }, { aspectRatio }, { joints }) {
  const points = REQUIRED_JOINTS[limb].map((name) => joints[name]);
  return Math.min(...points.flatMap(({ x, y }) => [x, y, aspectRatio - x, 1 - y]));
}

/** Returns why `frame` cannot be counted ('dark', 'outOfFrame' or 'outOfPosition'), or null. */
export function findFrameProblem(lift, frame, measurement) {
  if (isDark(frame)) return 'dark';
  if (!measurement || measureEdgeDistance(lift, frame, measurement) < MIN_EDGE_DISTANCE)
    return 'outOfFrame';
  return lift.isInPosture(measurement.joints) ? null : 'outOfPosition';
}

/** Is stricter, because the model folds a person who is half in the frame into it. */
export function findEntryProblem(lift, frame, measurement) {
  const frameProblem = findFrameProblem(lift, frame, measurement);
  if (frameProblem) return frameProblem;

  const isNearEdge = measureEdgeDistance(lift, frame, measurement) < ENTRY_EDGE_DISTANCE;
  return isNearEdge && measurement.visibility < ENTRY_VISIBILITY ? 'outOfFrame' : null;
}

/** The first frame of a lift from the top also has to show the top. */
export function findStartProblem(lift, frame, measurement) {
  const entryProblem = findEntryProblem(lift, frame, measurement);
  if (entryProblem) return entryProblem;

  const isLowered = lift.startPosition === 'top' && measurement.progress > MAX_TOP_START_PROGRESS;
  return isLowered ? 'outOfPosition' : null;
}

/**
 * Tells whether `durationMs` without an entry problem suffices to start counting. A folded pose
 * passes for a few frames by chance, and then unfolds like a rep. A lying pose is exempt, because it
 * is often too unsteady to pass for that long.
 */
export function isStartConfirmed({ isLying }, durationMs) {
  return isLying || durationMs > MIN_START_DURATION_MS;
}

/** Returns a function that takes every frame and tells whether the person has only just walked in. */
export function createEntryDetector() {
  let lastSeenMs = null;
  let entryMs = -Infinity;
  return function isEntering({ pose, timestampMs }) {
    lastSeenMs ??= timestampMs;
    if (pose) {
      if (timestampMs - lastSeenMs >= MIN_ABSENCE_MS) entryMs = timestampMs;
      lastSeenMs = timestampMs;
    }
    return timestampMs - entryMs < ENTRY_DURATION_MS;
  };
}
