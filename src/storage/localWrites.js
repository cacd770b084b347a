import groupBy from 'lodash/groupBy';
import { createTimestampAfter } from '../shared/utils/createTimestampAfter';
import { COLLECTIONS } from './collections';
import { applyDefaults } from './createPartitionStore';

export function getPartitionKey({ collection, record }) {
  return record ? COLLECTIONS[collection].getPartitionKey(record) : null;
}

/** Stores the records among `changes`, with one write for each partition. */
export async function putChangedRecords(partitions, changes) {
  const upserts = changes.filter(({ record }) => record);
  const groups = groupBy(upserts, (change) => `${change.collection}/${getPartitionKey(change)}`);
  for (const group of Object.values(groups)) {
    const records = group.map(({ collection, record }) => applyDefaults(collection, record));
    await partitions.putRecords(group[0].collection, getPartitionKey(group[0]), records);
  }
}

/** Applies outbox entries to their partitions. Idempotent, so launch repeats it after a crash. */
export async function applyOutboxEntries({ partitions, tombstoneLog }, entries) {
  await putChangedRecords(partitions, entries);
  for (const { collection, id, stalePartitionKeys } of entries) {
    for (const partitionKey of stalePartitionKeys) {
      await partitions.removeRecords(collection, partitionKey, new Set([id]));
    }
  }
  await tombstoneLog.addTombstones(entries);
}

async function buildOutboxEntry(
  { partitions, outbox, tombstoneLog },
  { collection, record, isDeletion },
) {
  const { id } = record;
  const partitionKey = getPartitionKey({ collection, record });
  // An edited record was read before, so it is in memory. A daily record is in its own partition.
  await partitions.getPartition(collection, partitionKey);
  const previousRecord = await partitions.findRecord(collection, id, { isMemoryOnly: true });

  const updatedAt = createTimestampAfter([
    previousRecord?.updatedAt,
    tombstoneLog.getDeletionTime({ collection, id }),
  ]);
  const stalePartitionKeys = new Set(outbox.findEntry({ collection, id })?.stalePartitionKeys);
  if (previousRecord)
    stalePartitionKeys.add(getPartitionKey({ collection, record: previousRecord }));
  if (!isDeletion) stalePartitionKeys.delete(partitionKey);

  return {
    collection,
    id,
    path: COLLECTIONS[collection].getPath(record),
    record: isDeletion ? null : applyDefaults(collection, { ...record, updatedAt }),
    updatedAt,
    stalePartitionKeys: [...stalePartitionKeys],
  };
}

/** Persists each of `writes` in the outbox, then applies them. Returns the stored records. */
export async function commitLocalWrites(stores, writes) {
  const entries = [];
  try {
    for (const write of writes) {
      const entry = await buildOutboxEntry(stores, write);
      await stores.outbox.saveEntry(entry);
      entries.push(entry);
    }
  } finally {
    await applyOutboxEntries(stores, entries);
  }
  return entries.map(({ record }) => record);
}
