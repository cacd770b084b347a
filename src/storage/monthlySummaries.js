import { addMonths, getMonth, getToday } from '../shared/utils/days';

const KEY_PREFIX = 'summaries/';

// Recent months are reduced on every read, so editing them does not invalidate the checkpoint.
const RECENT_MONTH_COUNT = 2;

/**
 * A value derived from the whole history of some month-partitioned collections.
 *
 * @typedef {object} SummaryDefinition
 * @property {string} name Change it whenever the value's shape or meaning changes.
 * @property {string[]} collections
 * @property {object} initialValue
 * @property {Function} reduceMonth `(value, recordsByCollection)` returns the next JSON value
 *   without modifying `value`. Months arrive oldest first.
 */

function listCheckpoints(storage) {
  return storage.listKeys(KEY_PREFIX).map((key) => {
    const [name, collections, lastMonth] = key.slice(KEY_PREFIX.length).split('/');
    return { key, name, collections: collections.split('+'), lastMonth };
  });
}

/** Removes the checkpoints that include `month` of `collection`. Call it before that changes. */
export async function invalidateSummaries(storage, collection, month) {
  for (const { key, collections, lastMonth } of listCheckpoints(storage)) {
    if (collections.includes(collection) && month <= lastMonth) await storage.removeValue(key);
  }
}

async function reduceMonths(partitions, { collections, reduceMonth }, initialValue, months) {
  let value = initialValue;
  for (const month of months) {
    const pairs = collections.map(async (collection) => [
      collection,
      await partitions.getPartition(collection, month),
    ]);
    value = reduceMonth(value, Object.fromEntries(await Promise.all(pairs)));
  }
  return value;
}

/** Returns the summary, reading only the months after its stored checkpoint. */
export async function readMonthlySummary({ storage, partitions }, definition) {
  const { name, collections, initialValue } = definition;
  const checkpoint = listCheckpoints(storage).find((candidate) => candidate.name === name);
  const storedValue = checkpoint ? await storage.readValue(checkpoint.key) : null;

  const allMonths = [...new Set(collections.flatMap(partitions.getPartitionKeys))].sort();
  const unreadMonths = storedValue
    ? allMonths.filter((month) => month > checkpoint.lastMonth)
    : allMonths;
  const lastOldMonth = getMonth(addMonths(getToday(), -RECENT_MONTH_COUNT));
  const oldMonths = unreadMonths.filter((month) => month <= lastOldMonth);

  const oldValue = await reduceMonths(
    partitions,
    definition,
    storedValue ?? initialValue,
    oldMonths,
  );
  if (oldMonths.length > 0) {
    if (checkpoint) await storage.removeValue(checkpoint.key);
    await storage.writeValue(
      `${KEY_PREFIX}${name}/${collections.join('+')}/${lastOldMonth}`,
      oldValue,
    );
  }
  return reduceMonths(partitions, definition, oldValue, unreadMonths.slice(oldMonths.length));
}
