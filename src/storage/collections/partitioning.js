import { getMonth } from '../../shared/utils/days';

export function getMonthPartitionKey(record) {
  return getMonth(record.date);
}

export function getSinglePartitionKey() {
  return 'all';
}

/** Spreads records with UUIDs over 16 partitions. */
export function getHashPartitionKey(record) {
  return record.id[0];
}
