import { openRecordStore } from '../src/storage/openRecordStore';
import { createMemoryKeyValueStore } from './createMemoryKeyValueStore';
import { USER_ID } from './factories';

export function buildEntry(fields) {
  return {
    id: 'entry',
    date: '2027-01-08',
    weightKg: 80,
    updatedAt: '2020-01-01T00:00:00.000Z',
    ...fields,
  };
}

/** Opens a record store with shorthands for its `bodyEntries`. Reopening simulates a relaunch. */
export async function openTestStore(keyValueStore = createMemoryKeyValueStore()) {
  const store = await openRecordStore(keyValueStore, USER_ID);
  const collection = 'bodyEntries';

  function downloadEntries(records, change) {
    const changes = records.map((record) => ({
      collection,
      id: record.id,
      updatedAt: record.updatedAt,
      record,
      ...change,
    }));
    return store.applyChangePage(store.getCursor(), { changes, cursor: '9', hasMore: false });
  }

  return {
    ...store,
    keyValueStore,
    downloadEntries,
    saveEntry: async (record) => (await store.writeRecords([{ collection, record }]))[0],
    deleteEntry: (record) => store.writeRecords([{ collection, record, isDeletion: true }]),
    listEntries: (dayRange) => store.getRecords(collection, dayRange),
    reopenStore: () => openTestStore(createMemoryKeyValueStore(keyValueStore.values)),
  };
}
