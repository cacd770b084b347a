import orderBy from 'lodash/orderBy';
import { useState } from 'react';
import { useRecordQuery } from './useRecordQuery';

const PAGE_SIZE = 30;

/** Queries a dated collection newest first, reading older months only as `loadMore` asks. */
export function usePagedRecords(collection) {
  const [minCount, setMinCount] = useState(PAGE_SIZE);

  async function readNewestRecords(recordStore) {
    const records = [];
    for (const month of recordStore.getPartitionKeys(collection).reverse()) {
      if (records.length >= minCount) break;
      records.push(...(await recordStore.getPartition(collection, month)));
    }
    return orderBy(records, ['date', 'startedAt', 'updatedAt'], ['desc', 'desc', 'desc']);
  }

  const { data: records } = useRecordQuery({
    queryKey: ['pagedRecords', collection, minCount],
    collections: [collection],
    readData: readNewestRecords,
    placeholderData: (previousData) => previousData,
  });

  return { records, loadMore: () => setMinCount(records.length + PAGE_SIZE) };
}
