import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { showToast } from '../shared/components';
import { useRecordStore } from './RecordStoreProvider';
import { useWriteFailureHandler } from './useWriteFailureHandler';

/**
 * Returns functions that write records locally and queue them for upload. They never reject: a
 * storage failure is shown to the user and resolves to null, so a form can stay open.
 */
export function useRecordWriter() {
  const recordStore = useRecordStore();
  const handleWriteFailure = useWriteFailureHandler();

  return useMemo(() => {
    /** @param {{ collection: string, record: object, isDeletion?: boolean }[]} writes */
    function writeRecords(writes) {
      const writesWithIds = writes.map((write) => ({
        ...write,
        record: { ...write.record, id: write.record.id ?? randomUUID() },
      }));
      return recordStore.writeRecords(writesWithIds).catch(handleWriteFailure);
    }

    /** Inserts `record`, or replaces the record with its id. Resolves to the stored record. */
    async function saveRecord(collection, record) {
      const records = await writeRecords([{ collection, record }]);
      return records && records[0];
    }

    /** With `undoMessage`, shows a toast that can restore the record. Resolves to the record. */
    async function deleteRecord(collection, record, { undoMessage } = {}) {
      if (!(await writeRecords([{ collection, record, isDeletion: true }]))) return null;
      if (undoMessage)
        showToast({ message: undoMessage, onUndo: () => saveRecord(collection, record) });
      return record;
    }

    return { writeRecords, saveRecord, deleteRecord };
  }, [recordStore, handleWriteFailure]);
}
