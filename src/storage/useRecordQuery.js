import { useQuery } from '@tanstack/react-query';
import { useLocalQueryClient, useRecordStore } from './RecordStoreProvider';

/**
 * Runs `readData(recordStore)` as a react-query query, and again after any of `collections`
 * changes. A storage failure goes to the error boundary. Other options pass to `useQuery`.
 */
export function useRecordQuery({ queryKey, collections, readData, ...options }) {
  const recordStore = useRecordStore();
  const queryFn = () => readData(recordStore);
  return useQuery({ ...options, queryKey, queryFn, meta: { collections } }, useLocalQueryClient());
}

/** Queries every record of `collection`, or those in the inclusive `dayRange`: `{ from, to }`. */
export function useRecords(collection, dayRange, options) {
  return useRecordQuery({
    ...options,
    queryKey: ['records', collection, dayRange],
    collections: [collection],
    readData: (recordStore) => recordStore.getRecords(collection, dayRange),
  });
}
