import isEqual from 'lodash/isEqual';
import { measureRep } from './measureRep';

const MAX_LOCKOUT_DELAY_MS = 1500;

/** Merges the reps that the signals 'pose' and 'motion' report, so that each counts once. */
export function createRepLog(lift) {
  let reps = [];
  let lastEntry = { candidates: {}, bottomMs: -Infinity, topMs: -Infinity };

  function getBottomMs({ lifting, lowering }) {
    return lift.startPosition === 'top' ? lowering.endMs : lifting.startMs;
  }

  /** Tells whether `candidate` extends the strokes that `signal` reported for the last rep. */
  function hasCandidate(signal, { lifting }) {
    return lifting.from === lastEntry.candidates[signal]?.lifting.from;
  }

  function isEarlierRep({ lifting }) {
    return lifting.to.timestampMs < lastEntry.bottomMs;
  }

  function isNewRep(signal, candidate) {
    return !hasCandidate(signal, candidate) && getBottomMs(candidate) > lastEntry.topMs;
  }

  /** The motion signal does not jump, so while it keeps rising, no further rep has begun. */
  function updateTopMs(signal, { lifting }, isLockedOut) {
    if (signal === 'motion') lastEntry.topMs = lifting.to.timestampMs;
    else if (!lastEntry.candidates.motion && !isLockedOut) lastEntry.topMs = lifting.endMs;
  }

  function updateFigures(signal, candidate) {
    const { index, candidates, isWithdrawn } = lastEntry;
    candidates[signal] = candidate;
    const rep = measureRep(lift, candidates);
    if (!isWithdrawn && !isEqual(rep, reps[index])) reps = [...reps.slice(0, index), rep];
  }

  /** Adds a rep or revises the last one, since a rep is counted before its strokes end. */
  function saveCandidate(signal, candidate, timestampMs) {
    if (isEarlierRep(candidate)) return;
    if (isNewRep(signal, candidate)) {
      const bottomMs = getBottomMs(candidate);
      lastEntry = { index: reps.length, candidates: {}, countedMs: timestampMs, bottomMs };
    }

    const isLockedOut = timestampMs - lastEntry.countedMs > MAX_LOCKOUT_DELAY_MS;
    updateTopMs(signal, candidate, isLockedOut);
    // Walking to the rack would otherwise prolong the lifting.
    const isFinal = isLockedOut && lift.startPosition === 'top' && hasCandidate(signal, candidate);
    if (!isFinal) updateFigures(signal, candidate);
  }

  /** Tells whether the motion signal's `candidate` rose during the last rep. */
  function isLastRep(candidate) {
    return !lastEntry.isWithdrawn && !isEarlierRep(candidate) && !isNewRep('motion', candidate);
  }

  /** Adds the motion signal's `candidate` if it precedes the only rep so far. */
  function prependRep(candidate) {
    if (lastEntry.index !== 0 || !isEarlierRep(candidate)) return;
    reps = [measureRep(lift, { motion: candidate }), ...reps];
    lastEntry.index = 1;
  }

  /** Does nothing once the picture has shown the rep's load coming down. */
  function withdrawLastRep() {
    if (lastEntry.candidates.motion?.lowering) return;
    lastEntry.isWithdrawn = true;
    reps = reps.slice(0, lastEntry.index);
  }

  return {
    getReps: () => reps,
    hasCandidate,
    isLastRep,
    isNewRep,
    prependRep,
    saveCandidate,
    withdrawLastRep,
  };
}
