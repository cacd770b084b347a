import { randomUUID } from 'node:crypto';
import { times } from 'lodash-es';
import { expect, test } from 'vitest';
import { bodyEntries } from '../src/modules/body/collections.js';
import { insertRecordBatches, saveRecords } from '../src/modules/records/repository.js';
import { createTestServer } from './support/createTestServer.js';
import { buildBodyEntry } from './support/factories.js';

const server = await createTestServer();

const getPage = async ({ api }, cursor) =>
  (await api.get('/sync/changes').query({ cursor }).expect(200)).body;
const saveEntry = ({ api }, id = randomUUID()) =>
  api.put(`/body-entries/${id}`).send(buildBodyEntry()).expect(200);

test("omits other users' changes", async () => {
  await saveEntry(await server.createUser());

  const page = await getPage(await server.createUser());

  expect(page.changes).toEqual([]);
});

test('a repeated write adds no change', async () => {
  const user = await server.createUser();
  const { body } = await saveEntry(user);
  const { cursor } = await getPage(user);

  await saveEntry(user, body.id);

  expect((await getPage(user, cursor)).changes).toEqual([]);
});

test('reports a deletion with a null record', async () => {
  const user = await server.createUser();
  const { body } = await saveEntry(user);

  await user.api.delete(`/body-entries/${body.id}`).query({ updatedAt: '2027-01-09T00:00:00Z' });

  expect((await getPage(user)).changes).toMatchObject([
    { collection: 'bodyEntries', id: body.id, record: null },
  ]);
});

test('continues a full page at its cursor', async () => {
  const user = await server.createUser();
  const entries = times(2001, () => buildBodyEntry({ id: randomUUID() }));
  await server.database.transaction((transaction) =>
    saveRecords(transaction, bodyEntries, user.id, entries),
  );

  const firstPage = await getPage(user);
  const secondPage = await getPage(user, firstPage.cursor);

  expect([firstPage.changes.length, firstPage.hasMore]).toEqual([2000, true]);
  expect([secondPage.changes.length, secondPage.hasMore]).toEqual([1, false]);
});

test('lists inserted batches in order between the earlier and the later write', async () => {
  const user = await server.createUser();
  const batches = times(2, () => times(2, () => buildBodyEntry({ id: randomUUID() })));

  const { body: earlierEntry } = await saveEntry(user);
  await server.database.transaction((transaction) =>
    insertRecordBatches(transaction, bodyEntries, user.id, batches),
  );
  const { body: laterEntry } = await saveEntry(user);

  expect((await getPage(user)).changes.map(({ id }) => id)).toEqual(
    [earlierEntry, ...batches.flat(), laterEntry].map(({ id }) => id),
  );
});

test('a reader that pages during concurrent writes skips none', async () => {
  const user = await server.createUser();
  const seenIds = new Set();
  let cursor;
  async function readPage() {
    const page = await getPage(user, cursor);
    page.changes.forEach(({ id }) => seenIds.add(id));
    cursor = page.cursor;
  }

  for (let round = 0; round < 10; round += 1) {
    await Promise.all([...times(6, () => saveEntry(user)), readPage()]);
  }
  await readPage();

  expect(seenIds.size).toBe(60);
});
