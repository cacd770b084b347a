import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { lockUser } from '../src/modules/users/repository.js';
import { createTestServer } from './support/createTestServer.js';
import { buildSession, buildSetEntry } from './support/factories.js';

const MOVED_SESSION = buildSession({ date: '2026-12-30', updatedAt: '2027-01-08T12:00:00.000Z' });

const server = await createTestServer();

async function createUserWithSession() {
  const { api, id: userId } = await server.createUser();
  const sessionId = randomUUID();
  await api.put(`/sessions/${sessionId}`).send(buildSession());

  async function listSets() {
    const { changes } = (await api.get('/sync/changes')).body;
    return changes
      .filter(({ collection }) => collection === 'setEntries')
      .map(({ record }) => record);
  }

  return {
    userId,
    listSets,
    moveSession: () => api.put(`/sessions/${sessionId}`).send(MOVED_SESSION),
    saveSet: ({ id = randomUUID(), ...fields } = {}) =>
      api
        .put(`/set-entries/${id}`)
        .send(buildSetEntry({ sessionId, date: '2027-01-08', ...fields })),
  };
}

function listBlockedStatements() {
  return server
    .database('pg_stat_activity')
    .whereRaw("datname = current_database() and wait_event_type = 'Lock'");
}

test('moving a session to another month moves its sets', async () => {
  const { saveSet, moveSession, listSets } = await createUserWithSession();
  await saveSet();

  await moveSession();

  expect(await listSets()).toMatchObject([{ date: '2026-12-30' }]);
});

test("a set that arrives after the move takes the session's new date", async () => {
  const { saveSet, moveSession } = await createUserWithSession();
  await moveSession();

  const response = await saveSet();

  expect(response.body.date).toBe('2026-12-30');
});

test('an offline edit of a set survives the move', async () => {
  const { saveSet, moveSession, listSets } = await createUserWithSession();
  const { id } = (await saveSet()).body;
  await moveSession();

  await saveSet({ id, reps: 9, updatedAt: '2027-01-08T11:00:00.000Z' });

  expect(await listSets()).toMatchObject([{ date: '2026-12-30', reps: 9 }]);
});

test('a set that waits for a move in progress takes the new date', async () => {
  const { userId, saveSet } = await createUserWithSession();
  const transaction = await server.database.transaction();
  await lockUser(transaction, userId);
  await transaction('sessions').where({ userId }).update({ date: '2026-12-30' });

  const pendingSet = saveSet().then(({ body }) => body);
  await expect.poll(listBlockedStatements, { timeout: 10_000 }).toHaveLength(1);
  await transaction.commit();

  expect((await pendingSet).date).toBe('2026-12-30');
});
