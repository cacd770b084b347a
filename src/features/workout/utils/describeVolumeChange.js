/**
 * Compares a session's volume with the latest earlier session that has the same title and shares
 * an exercise. Returns a sentence, or null when there is nothing to compare.
 *
 * @param {{ session: object, sets: object[] }[]} history Oldest first.
 */
export function describeVolumeChange({ session, sets }, history) {
  const exerciseIds = new Set(sets.map(({ exerciseId }) => exerciseId));
  const previous = history.findLast(
    (other) =>
      other.session.startedAt < session.startedAt &&
      other.session.title === session.title &&
      other.sets.some(({ exerciseId }) => exerciseIds.has(exerciseId)),
  );
  if (!previous?.session.volumeKg || !session.volumeKg) return null;

  const changePct = Math.round((session.volumeKg / previous.session.volumeKg - 1) * 100);
  if (changePct === 0) return 'The same volume as last time';
  return `${Math.abs(changePct)}% ${changePct > 0 ? 'more' : 'less'} volume than last time`;
}
