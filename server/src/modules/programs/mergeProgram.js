import { maxBy, pick } from 'lodash-es';
import { getNextTimestamp } from '../records/getNextTimestamp.js';
import { alignDayIds } from './alignDayIds.js';

/** Returns the timestamps of a program whose parts were all written at `updatedAt`. */
export function createProgramTimestamps(updatedAt) {
  return {
    planUpdatedAt: updatedAt,
    statusUpdatedAt: updatedAt,
    progressUpdatedAt: updatedAt,
    updatedAt,
  };
}

function selectLaterVersion(stored, incoming, timestampField) {
  const getDifferenceMs = (field) => Date.parse(incoming[field]) - Date.parse(stored[field]);
  const differenceMs = getDifferenceMs(timestampField) || getDifferenceMs('updatedAt');
  return differenceMs > 0 ? incoming : stored;
}

/**
 * Returns the program with the later plan, the later status and the later progress of two
 * versions. A phone uploads whole records, so `incoming` can hold stale parts.
 */
export function mergeProgram(stored, incoming) {
  const planVersion = selectLaterVersion(stored, incoming, 'planUpdatedAt');
  const statusVersion = selectLaterVersion(stored, incoming, 'statusUpdatedAt');
  const progressVersion = selectLaterVersion(stored, incoming, 'progressUpdatedAt');
  if (![planVersion, statusVersion, progressVersion].includes(incoming)) return stored;

  return {
    ...stored,
    ...pick(planVersion, ['title', 'weeks', 'daysPerWeek', 'planUpdatedAt']),
    ...pick(statusVersion, ['status', 'statusUpdatedAt']),
    ...pick(progressVersion, ['skippedDayIds', 'createdAt', 'progressUpdatedAt']),
    days: alignDayIds(planVersion, progressVersion),
    updatedAt: maxBy([incoming.updatedAt, getNextTimestamp(stored.updatedAt)], Date.parse),
  };
}
