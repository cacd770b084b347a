import { createSerialQueue } from '../shared/utils/createSerialQueue';
import { createPartitionStore } from './createPartitionStore';
import { applyOutboxEntries, commitLocalWrites } from './localWrites';
import { invalidateSummaries, readMonthlySummary } from './monthlySummaries';
import { openAccountStorage } from './openAccountStorage';
import { openOutbox } from './openOutbox';
import { openSyncCursor } from './openSyncCursor';
import { openTombstoneLog } from './openTombstoneLog';
import { findLatestRecord, readRecords } from './recordReads';
import { acknowledgeEntry, applyChangePage, discardEntry, setFailureCode } from './remoteWrites';

/** Opens the records of `userId` on this phone. See docs/sync.md for the guarantees. */
export async function openRecordStore(keyValueStore, userId) {
  const storage = await openAccountStorage(keyValueStore, userId);
  const [outbox, tombstoneLog, syncCursor] = await Promise.all([
    openOutbox(storage),
    openTombstoneLog(storage),
    openSyncCursor(storage),
  ]);
  const listeners = new Set();
  const changedCollections = new Set();
  const partitions = createPartitionStore({
    storage,
    onCorruption: syncCursor.resetCursor,
    beforeWrite: (collection, partitionKey) =>
      invalidateSummaries(storage, collection, partitionKey),
    afterWrite: (collection) => changedCollections.add(collection),
  });
  const stores = { storage, partitions, outbox, tombstoneLog, syncCursor };
  const enqueueTask = createSerialQueue();

  function notifyListeners() {
    const collections = [...changedCollections];
    changedCollections.clear();
    for (const listener of listeners) listener(collections);
  }

  function enqueueWrite(write) {
    return enqueueTask(() => write().finally(notifyListeners));
  }

  /** @param {{ collection: string, record: object, isDeletion?: boolean }[]} writes */
  function writeRecords(writes) {
    return enqueueWrite(() => commitLocalWrites(stores, writes));
  }

  /** Calls `listener(changedCollections)` after each write. Returns the unsubscribe function. */
  function addListener(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  // The cursor goes first, so that an interrupted erasure is repaired by the next sign-in.
  function eraseAllData() {
    return enqueueTask(() => syncCursor.resetCursor().finally(storage.eraseAllValues));
  }

  await enqueueWrite(() => applyOutboxEntries(stores, outbox.listEntries()));

  return {
    userId,
    storage,
    addListener,

    getRecords: (collection, dayRange) => readRecords(partitions, collection, dayRange),
    findRecord: partitions.findRecord,
    findLatestRecord: (collection, isMatch) => findLatestRecord(partitions, collection, isMatch),
    getPartition: partitions.getPartition,
    getPartitionKeys: partitions.getPartitionKeys,
    getMonthlySummary: (definition) => enqueueTask(() => readMonthlySummary(stores, definition)),

    writeRecords,
    eraseAllData,

    listOutboxEntries: outbox.listEntries,
    acknowledgeEntry: (entry, record) =>
      enqueueWrite(() => acknowledgeEntry(stores, entry, record)),
    rejectEntry: (entry, code) => enqueueWrite(() => setFailureCode(stores, entry, code)),
    retryEntry: (entry) => enqueueWrite(() => setFailureCode(stores, entry, undefined)),
    discardEntry: (entry) => enqueueWrite(() => discardEntry(stores, entry)),

    getCursor: syncCursor.getCursor,
    hasDownloadedHistory: syncCursor.hasDownloadedHistory,
    applyChangePage: (cursor, page) => enqueueWrite(() => applyChangePage(stores, cursor, page)),
  };
}
