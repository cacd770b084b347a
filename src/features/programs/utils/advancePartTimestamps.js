import { createTimestampAfter } from '../../../shared/utils/createTimestampAfter';

/**
 * Returns the part timestamps of `program` after a change to `changedParts`. The server merges
 * each part by its timestamp, so the unchanged ones cannot replace another device's edit.
 *
 * @param {('plan' | 'status' | 'progress')[]} changedParts
 */
export function advancePartTimestamps(program, changedParts) {
  function getTimestamp(part, previousTimestamp = program.updatedAt) {
    return changedParts.includes(part)
      ? createTimestampAfter([previousTimestamp])
      : previousTimestamp;
  }

  return {
    planUpdatedAt: getTimestamp('plan', program.planUpdatedAt),
    statusUpdatedAt: getTimestamp('status', program.statusUpdatedAt),
    progressUpdatedAt: getTimestamp('progress', program.progressUpdatedAt),
  };
}
