import defaults from 'lodash/defaults';
import isEqual from 'lodash/isEqual';
import { COLLECTIONS } from './collections';

/** Returns `record` with each absent optional field set to its default. */
export function applyDefaults(collection, record) {
  return defaults({ ...record }, COLLECTIONS[collection].defaults);
}

function omitDefaults(collection, record) {
  const defaultValues = COLLECTIONS[collection].defaults;
  return Object.fromEntries(
    Object.entries(record).filter(([field, value]) => value !== defaultValues[field]),
  );
}

function getStorageKey(collection, partitionKey) {
  return `records/${collection}/${partitionKey}`;
}

/** Reads and writes partitions, keeping those it has read in memory. Callers serialize writes. */
export function createPartitionStore({ storage, onCorruption, beforeWrite, afterWrite }) {
  const recordsByStorageKey = new Map();

  async function loadPartition(collection, storageKey) {
    try {
      const records = (await storage.readValue(storageKey, onCorruption)) ?? [];
      return records.map((record) => ({ ...COLLECTIONS[collection].defaults, ...record }));
    } catch (error) {
      recordsByStorageKey.delete(storageKey);
      throw error;
    }
  }

  function getPartition(collection, partitionKey) {
    const storageKey = getStorageKey(collection, partitionKey);
    if (!recordsByStorageKey.has(storageKey)) {
      recordsByStorageKey.set(storageKey, loadPartition(collection, storageKey));
    }
    return recordsByStorageKey.get(storageKey);
  }

  /** Returns the collection's partition keys in ascending order. */
  function getPartitionKeys(collection) {
    const prefix = getStorageKey(collection, '');
    return storage
      .listKeys(prefix)
      .map((key) => key.slice(prefix.length))
      .sort();
  }

  async function writePartition(collection, partitionKey, records) {
    const storageKey = getStorageKey(collection, partitionKey);
    await beforeWrite(collection, partitionKey);
    if (records.length === 0) {
      await storage.removeValue(storageKey);
    } else {
      await storage.writeValue(
        storageKey,
        records.map((record) => omitDefaults(collection, record)),
      );
    }
    recordsByStorageKey.set(storageKey, Promise.resolve(records));
    afterWrite(collection);
  }

  /** Inserts or replaces `records`. The partition is not written when none of them changed. */
  async function putRecords(collection, partitionKey, records) {
    const storedRecords = await getPartition(collection, partitionKey);
    const recordsById = new Map(storedRecords.map((record) => [record.id, record]));
    const changedRecords = records.filter((record) => !isEqual(record, recordsById.get(record.id)));
    if (changedRecords.length === 0) return;

    for (const record of changedRecords) recordsById.set(record.id, record);
    await writePartition(collection, partitionKey, [...recordsById.values()]);
  }

  /** Removes the records whose id is in the Set `ids`. */
  async function removeRecords(collection, partitionKey, ids) {
    const storedRecords = await getPartition(collection, partitionKey);
    const remainingRecords = storedRecords.filter(({ id }) => !ids.has(id));
    if (remainingRecords.length < storedRecords.length) {
      await writePartition(collection, partitionKey, remainingRecords);
    }
  }

  /** Returns the record with `id` or null, searching the partitions in memory first. */
  async function findRecord(collection, id, { isMemoryOnly = false } = {}) {
    const allKeys = getPartitionKeys(collection).reverse();
    const loadedKeys = allKeys.filter((key) =>
      recordsByStorageKey.has(getStorageKey(collection, key)),
    );
    for (const partitionKey of isMemoryOnly ? loadedKeys : new Set([...loadedKeys, ...allKeys])) {
      const match = (await getPartition(collection, partitionKey)).find(
        (record) => record.id === id,
      );
      if (match) return match;
    }
    return null;
  }

  return { getPartition, getPartitionKeys, findRecord, putRecords, removeRecords };
}
