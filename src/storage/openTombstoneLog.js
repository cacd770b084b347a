const STORAGE_KEY = 'sync/tombstones';
const MAX_TOMBSTONE_COUNT = 200;

/**
 * Remembers when the latest deletions happened, so that an Undo or a re-created daily record is
 * later than its deletion even when a clock is wrong.
 */
export async function openTombstoneLog(storage) {
  let deletionTimes = new Map(await storage.readValue(STORAGE_KEY));

  const getKey = ({ collection, id }) => `${collection}/${id}`;
  const getDeletionTime = (change) => deletionTimes.get(getKey(change));

  /** Adds those of `changes` that are deletions. */
  async function addTombstones(changes) {
    const deletions = changes.filter(
      (change) => !change.record && change.updatedAt > (getDeletionTime(change) ?? ''),
    );
    if (deletions.length === 0) return;

    const newPairs = deletions.map((change) => [getKey(change), change.updatedAt]);
    const pairs = [...deletionTimes, ...newPairs].slice(-MAX_TOMBSTONE_COUNT);
    await storage.writeValue(STORAGE_KEY, pairs);
    deletionTimes = new Map(pairs);
  }

  return { getDeletionTime, addTombstones };
}
