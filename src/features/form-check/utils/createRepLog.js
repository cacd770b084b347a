import isEqual from 'lodash/isEqual';
import { removeUnloadedReps } from './loadRules';
import { mergeFigures } from './measureRep';
import { isEarlierRise, mergeCandidates } from './mergeCandidates';
import { isRepetition, removeOutliers } from './setRules';

const MAX_LOCKOUT_DELAY_MS = 1500;
const INVALID_ENTRY_TIMEOUT_MS = 30_000;
// Older reps are final, so that a frame costs the same however long the set is.
const MAX_REVISABLE_REP_COUNT = 6;

/**
 * Keeps the assessed candidates of both signals, and derives the set's reps from them. A later
 * candidate can add or remove an earlier rep.
 */
export function createRepLog(lift) {
  const finalFigures = [];
  let lastFinalRep = null;
  let entries = [];
  let reps = [];

  /** A candidate keeps the first sample of its rise while its strokes grow. */
  function findEntry({ lifting }) {
    return entries.findLast((entry) => entry.lifting.from === lifting.from);
  }

  /** Walking to the rack would otherwise prolong the lifting. */
  function isLockedOut({ isValid, savedMs }, timestampMs) {
    return lift.startPosition === 'top' && isValid && timestampMs - savedMs > MAX_LOCKOUT_DELAY_MS;
  }

  function isRevisable(candidate) {
    return !lastFinalRep || isEarlierRise(lastFinalRep, candidate);
  }

  function validateRepetitions(entry) {
    entry.isValid ||= entries.some((other) => other.isValid && isRepetition(entry, other));
    if (!entry.isValid) return;
    for (const other of entries) other.isValid ||= isRepetition(other, entry);
  }

  function updateReps() {
    const mergedReps = mergeCandidates(entries.filter(({ isValid }) => isValid));
    const revisableReps = removeUnloadedReps(lift, removeOutliers(mergedReps));
    const figures = revisableReps.map(mergeFigures);
    if (!isEqual(figures, reps.slice(finalFigures.length))) reps = [...finalFigures, ...figures];
    if (revisableReps.length <= MAX_REVISABLE_REP_COUNT) return;

    finalFigures.push(figures[0]);
    [lastFinalRep] = revisableReps;
    entries = entries.filter(isRevisable);
  }

  /** Adds `candidate` or revises its entry, since a rep is counted before its strokes end. */
  function saveCandidate(candidate, timestampMs) {
    const previous = findEntry(candidate);
    if (!isRevisable(candidate) || (previous && isLockedOut(previous, timestampMs))) return;

    const entry = { ...candidate, savedMs: previous?.isValid ? previous.savedMs : timestampMs };
    entry.isValid ||= previous?.isValid;
    entry.isSteady ||= previous?.isSteady;
    const isCurrent = ({ isValid, savedMs }) =>
      isValid || timestampMs - savedMs <= INVALID_ENTRY_TIMEOUT_MS;
    entries = [...entries.filter((other) => other !== previous && isCurrent(other)), entry];
    validateRepetitions(entry);
    if (entry.isValid) updateReps();
  }

  function markWalkedAway(strokes) {
    findEntry(strokes).hasWalkedAway = true;
    updateReps();
  }

  return {
    getReps: () => reps,
    hasValidCandidate: (strokes) => Boolean(findEntry(strokes)?.isValid),
    markWalkedAway,
    saveCandidate,
  };
}
