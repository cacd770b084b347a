import maxBy from 'lodash/maxBy';
import { getMonth } from '../shared/utils/days';

const LAST_DAY = '9999-12-31';

/** Returns every record of `collection`, or those whose date is in the inclusive `dayRange`. */
export async function readRecords(partitions, collection, dayRange) {
  async function readPartitions(partitionKeys) {
    const recordLists = await Promise.all(
      partitionKeys.map((key) => partitions.getPartition(collection, key)),
    );
    return recordLists.flat();
  }

  const allKeys = partitions.getPartitionKeys(collection);
  if (!dayRange) return readPartitions(allKeys);

  const { from = '', to = LAST_DAY } = dayRange;
  const records = await readPartitions(
    allKeys.filter((month) => month >= getMonth(from) && month <= getMonth(to)),
  );
  return records.filter(({ date }) => date >= from && date <= to);
}

/** Returns the latest-dated record that satisfies `isMatch`, or null. Reads newest month first. */
export async function findLatestRecord(partitions, collection, isMatch = () => true) {
  for (const month of partitions.getPartitionKeys(collection).reverse()) {
    const matches = (await partitions.getPartition(collection, month)).filter(isMatch);
    if (matches.length > 0) return maxBy(matches, ({ date, updatedAt }) => date + updatedAt);
  }
  return null;
}
