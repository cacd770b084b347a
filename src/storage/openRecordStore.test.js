import { buildEntry, openTestStore } from '../../test/syncFixtures';
import { openRecordStore } from './openRecordStore';

const FUTURE = '2099-01-01T00:00:00.000Z';

let store;
beforeEach(async () => {
  store = await openTestStore();
});

test('launch restores a write that reached only the outbox', async () => {
  const { setItem } = store.keyValueStore;
  store.keyValueStore.setItem = (key, text) =>
    key.includes('/outbox/') ? setItem(key, text) : Promise.reject(new Error('killed'));
  await expect(store.saveEntry(buildEntry())).rejects.toThrow('killed');

  const reopenedStore = await store.reopenStore();

  expect(await reopenedStore.listEntries()).toMatchObject([{ weightKg: 80 }]);
});

test('another account on the phone sees no records', async () => {
  await store.saveEntry(buildEntry());

  const otherStore = await openRecordStore(store.keyValueStore, 'other-user');

  expect(await otherStore.getRecords('bodyEntries')).toEqual([]);
});

test('a date edit leaves one copy, in the new month', async () => {
  await store.saveEntry(buildEntry({ date: '2027-01-08' }));

  await store.saveEntry(buildEntry({ date: '2026-12-30' }));

  expect(await store.listEntries()).toMatchObject([{ date: '2026-12-30' }]);
});

test('a downloaded date edit removes the copy in a month that was not loaded', async () => {
  await store.downloadEntries([buildEntry({ date: '2024-03-01' })]);
  const reopenedStore = await store.reopenStore();

  await reopenedStore.downloadEntries([buildEntry({ date: '2027-01-08' })], { isEdit: true });

  expect(await reopenedStore.listEntries()).toMatchObject([{ date: '2027-01-08' }]);
});

test('a download does not overwrite a pending write', async () => {
  await store.saveEntry(buildEntry({ weightKg: 81 }));

  await store.downloadEntries([buildEntry({ weightKg: 70 })]);

  expect(await store.listEntries()).toMatchObject([{ weightKg: 81 }]);
});

test('an edit is later than the version it edits, whatever the clock says', async () => {
  await store.downloadEntries([buildEntry({ updatedAt: FUTURE })]);

  const entry = await store.saveEntry(buildEntry());

  expect(entry.updatedAt).toBe('2099-01-01T00:00:00.001Z');
});

test('an Undo is later than its deletion, whatever the clock says', async () => {
  await store.downloadEntries([buildEntry({ updatedAt: FUTURE })]);
  await store.deleteEntry(buildEntry());

  const entry = await store.saveEntry(buildEntry());

  expect(entry.updatedAt).toBe('2099-01-01T00:00:00.002Z');
});

test('an edit made during an upload stays queued', async () => {
  await store.saveEntry(buildEntry({ weightKg: 80 }));
  const [sentEntry] = store.listOutboxEntries();
  await store.saveEntry(buildEntry({ weightKg: 81 }));

  await store.acknowledgeEntry(sentEntry, sentEntry.record);

  expect(store.listOutboxEntries()).toMatchObject([{ record: { weightKg: 81 } }]);
});

test("a crash while the server's version replaces a write leaves one copy", async () => {
  await store.saveEntry(buildEntry({ date: '2027-01-08' }));
  const { removeItem } = store.keyValueStore;
  store.keyValueStore.removeItem = (key) =>
    key.includes('/outbox/') ? Promise.reject(new Error('killed')) : removeItem(key);
  const serverRecord = buildEntry({ date: '2026-11-30', updatedAt: FUTURE });
  await expect(store.acknowledgeEntry(store.listOutboxEntries()[0], serverRecord)).rejects.toThrow(
    'killed',
  );

  const reopenedStore = await store.reopenStore();

  expect(await reopenedStore.listEntries()).toHaveLength(1);
});

test('a day range reads only its months', async () => {
  await store.downloadEntries([buildEntry({ id: 'old', date: '2020-01-01' }), buildEntry()]);
  const reopenedStore = await store.reopenStore();
  const getItem = jest.spyOn(reopenedStore.keyValueStore, 'getItem');

  await reopenedStore.listEntries({ from: '2027-01-01', to: '2027-01-31' });

  expect(getItem).toHaveBeenCalledTimes(1);
});

test('a corrupt partition is copied aside and downloaded again', async () => {
  await store.downloadEntries([buildEntry()]);
  const { values } = store.keyValueStore;
  values.set(
    [...values.keys()].find((key) => key.endsWith('2027-01')),
    '[{"id":',
  );
  const reopenedStore = await store.reopenStore();

  await reopenedStore.listEntries();

  expect(reopenedStore.storage.listKeys('corrupt/')).toHaveLength(1);
  expect(reopenedStore.getCursor()).toBe('0');
});

test('a write that follows sign-out leaves nothing on the phone', async () => {
  await store.saveEntry(buildEntry());

  await Promise.all([store.eraseAllData(), store.saveEntry(buildEntry({ id: 'late' }))]);

  expect(store.keyValueStore.values.size).toBe(0);
});

describe('a monthly summary', () => {
  const COUNT_SUMMARY = {
    name: 'count',
    collections: ['bodyEntries'],
    initialValue: { count: 0 },
    reduceMonth: ({ count }, { bodyEntries }) => ({ count: count + bodyEntries.length }),
  };

  beforeEach(async () => {
    await store.downloadEntries(
      ['2020-01-01', '2020-02-01'].map((date) => buildEntry({ id: date, date })),
    );
    await store.getMonthlySummary(COUNT_SUMMARY);
  });

  test('reads its checkpoint instead of old months', async () => {
    const reopenedStore = await store.reopenStore();
    const getItem = jest.spyOn(reopenedStore.keyValueStore, 'getItem');

    expect(await reopenedStore.getMonthlySummary(COUNT_SUMMARY)).toEqual({ count: 2 });
    expect(getItem).toHaveBeenCalledTimes(1);
  });

  test('is rebuilt after an old month changes', async () => {
    await store.saveEntry(buildEntry({ date: '2020-01-15' }));

    expect(await store.getMonthlySummary(COUNT_SUMMARY)).toEqual({ count: 3 });
  });
});
