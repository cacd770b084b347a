import orderBy from 'lodash/orderBy';

/** Returns the time of the lowest point before the candidate's rise. */
function getBottomMs({ lifting, lowering }) {
  const isLoweredFirst = lowering !== null && lowering.endMs < lifting.startMs;
  return isLoweredFirst ? (lowering.endMs + lifting.startMs) / 2 : lifting.startMs;
}

export function isEarlierRise(candidate, otherCandidate) {
  return candidate.lifting.endMs < getBottomMs(otherCandidate);
}

export function isSameRise(first, second) {
  return !isEarlierRise(first, second) && !isEarlierRise(second, first);
}

/**
 * Returns one rep for each rise, oldest first. A rep has the fields of its candidate with the highest
 * `returnOverlap`, and the best candidate of each signal that saw it as `pose` and `motion`.
 */
export function mergeCandidates(candidates) {
  const reps = [];
  for (const candidate of orderBy(candidates, 'returnOverlap', 'desc')) {
    const sameRep = reps.find((rep) => isSameRise(rep, candidate));
    if (sameRep) sameRep[candidate.signal] ??= candidate;
    else reps.push({ ...candidate, [candidate.signal]: candidate });
  }
  return orderBy(reps, getBottomMs);
}
