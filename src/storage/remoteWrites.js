import groupBy from 'lodash/groupBy';
import { getPartitionKey, putChangedRecords } from './localWrites';
import { isDependentEntry } from './openOutbox';

async function removeFromAllPartitions(partitions, changes) {
  for (const [collection, group] of Object.entries(groupBy(changes, 'collection'))) {
    const ids = new Set(group.map(({ id }) => id));
    for (const partitionKey of partitions.getPartitionKeys(collection)) {
      await partitions.removeRecords(collection, partitionKey, ids);
    }
  }
}

/** Returns whether an earlier version of the changed record can be in a different partition. */
async function canHaveStaleCopy({ partitions, tombstoneLog }, change) {
  if (!change.isEdit) return false;
  if (!change.record) return tombstoneLog.getDeletionTime(change) !== change.updatedAt;
  const records = await partitions.getPartition(change.collection, getPartitionKey(change));
  return !records.some(({ id }) => id === change.id);
}

/**
 * Applies a page of the change feed. Stale copies are removed first and the cursor is saved last,
 * so repeating the page after a crash leaves exactly one copy of each record.
 */
export async function applyChangePage(stores, requestedCursor, page) {
  const { partitions, outbox, tombstoneLog, syncCursor } = stores;
  const changes = page.changes.filter((change) => !outbox.findEntry(change));
  const staleFlags = await Promise.all(changes.map((change) => canHaveStaleCopy(stores, change)));

  await removeFromAllPartitions(
    partitions,
    changes.filter((_change, index) => staleFlags[index]),
  );
  await putChangedRecords(partitions, changes);
  await tombstoneLog.addTombstones(page.changes);
  await syncCursor.advanceCursor(requestedCursor, page);
}

function isCurrentEntry(outbox, entry) {
  return outbox.findEntry(entry)?.updatedAt === entry.updatedAt;
}

/** Replaces the sent version by `storedRecord` (null for a deletion), unless it changed since. */
export async function acknowledgeEntry({ partitions, outbox }, entry, storedRecord) {
  if (!isCurrentEntry(outbox, entry)) return;

  const change = { ...entry, record: storedRecord };
  const isSamePartition = getPartitionKey(change) === getPartitionKey(entry);
  const isStoredAsSent = isSamePartition && storedRecord?.updatedAt === entry.record?.updatedAt;
  if (storedRecord && !isSamePartition) {
    // After a crash, launch applies the entry again, and must then remove the server's copy.
    const stalePartitionKeys = [...entry.stalePartitionKeys, getPartitionKey(change)];
    await outbox.saveEntry({ ...entry, stalePartitionKeys });
  }
  if (!isStoredAsSent) await removeFromAllPartitions(partitions, [change]);
  await putChangedRecords(partitions, [change]);
  await outbox.removeEntry(entry);
}

/** Returns the current version of `entry`, preceded by its dependents. */
function listWithDependents(outbox, entry) {
  const dependents = outbox.listEntries().filter((other) => isDependentEntry(other, entry));
  return [...dependents, outbox.findEntry(entry)].filter(Boolean);
}

/** Marks `entry` and its dependents as failed, or as pending when `failureCode` is undefined. */
export async function setFailureCode({ outbox }, entry, failureCode) {
  if (!isCurrentEntry(outbox, entry)) return;
  for (const member of listWithDependents(outbox, entry)) {
    await outbox.saveEntry({ ...member, failureCode });
  }
}

/** Drops `entry` and its dependents. The next download restores the server's versions. */
export async function discardEntry({ partitions, outbox, syncCursor }, entry) {
  const entries = listWithDependents(outbox, entry);
  await syncCursor.resetCursor();
  await removeFromAllPartitions(partitions, entries);
  for (const member of entries) await outbox.removeEntry(member);
}
