import { COLLECTIONS } from './collections';

const KEY_PREFIX = 'outbox/';

/**
 * A local write that the server has not acknowledged. A record has at most one entry: a further
 * write replaces it and keeps its position, so a parent is still sent before its dependents.
 *
 * @typedef {object} OutboxEntry
 * @property {string} collection
 * @property {string} id
 * @property {string} path
 * @property {object | null} record Null for a deletion.
 * @property {string} updatedAt
 * @property {string[]} stalePartitionKeys Partitions that may hold an earlier version.
 * @property {number} sequenceNumber
 * @property {string} [failureCode] Set when the server refused the entry.
 */

function getEntryKey({ collection, id }) {
  return `${KEY_PREFIX}${collection}/${id}`;
}

export function isDependentEntry(entry, parentEntry) {
  const { parentField } = COLLECTIONS[entry.collection];
  return entry.record?.[parentField] === parentEntry.id;
}

export async function openOutbox(storage) {
  const storedEntries = await Promise.all(
    storage.listKeys(KEY_PREFIX).map((key) => storage.readValue(key)),
  );
  const sortedEntries = storedEntries
    .filter(Boolean)
    .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
  const entriesByKey = new Map(sortedEntries.map((entry) => [getEntryKey(entry), entry]));
  let lastSequenceNumber = sortedEntries.at(-1)?.sequenceNumber ?? 0;

  async function saveEntry(fields) {
    const key = getEntryKey(fields);
    lastSequenceNumber += 1;
    const entry = {
      ...fields,
      sequenceNumber: entriesByKey.get(key)?.sequenceNumber ?? lastSequenceNumber,
    };
    await storage.writeValue(key, entry);
    entriesByKey.set(key, entry);
  }

  async function removeEntry(entry) {
    await storage.removeValue(getEntryKey(entry));
    entriesByKey.delete(getEntryKey(entry));
  }

  return {
    listEntries: () => [...entriesByKey.values()],
    findEntry: ({ collection, id }) => entriesByKey.get(getEntryKey({ collection, id })),
    saveEntry,
    removeEntry,
  };
}
