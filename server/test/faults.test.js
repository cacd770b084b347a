import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { difference, times } from 'lodash-es';
import supertest from 'supertest';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { spawnServer } from '../dev/spawnServer.js';
import { connectDatabase } from '../src/database/connectDatabase.js';
import { migrateDatabase } from '../src/database/migrateDatabase.js';
import { createPrivateCluster } from './support/createPrivateCluster.js';
import { buildBodyEntry, buildCredentials } from './support/factories.js';

const WRITER_COUNT = 6;
const MAX_WRITES_PER_WRITER = 2000;
const RETRY_DELAY_MS = 50;
const WAIT_OPTIONS = { timeout: 60_000 };

vi.setConfig({ testTimeout: 120_000 });

const { databaseUrl, startCluster, crashCluster, removeCluster } = await createPrivateCluster();
const database = await connectDatabase(databaseUrl);
await migrateDatabase(database, databaseUrl);
afterAll(() => database.destroy().then(removeCluster));

async function startInstance(port) {
  const instance = await spawnServer({ databaseUrl, port });
  onTestFinished(() => instance.stop('SIGKILL'));
  return { ...instance, api: supertest(instance.apiUrl) };
}

async function signUp({ api, apiUrl }) {
  const { body } = await api.post('/auth/signup').send(buildCredentials());
  return { ...body, api: supertest.agent(apiUrl).auth(body.accessToken, { type: 'bearer' }) };
}

/** Writes before, during and after `injectFault`. Returns the acknowledged ids that are missing. */
async function findLostWrites({ api }, injectFault) {
  const acknowledgedIds = [];
  let isStopped = false;

  async function writeRepeatedly() {
    for (let writeCount = 0; !isStopped && writeCount < MAX_WRITES_PER_WRITER; writeCount += 1) {
      const [result] = await Promise.allSettled([
        api.put(`/body-entries/${randomUUID()}`).send(buildBodyEntry()).expect(200),
      ]);
      if (result.value) acknowledgedIds.push(result.value.body.id);
      else await sleep(RETRY_DELAY_MS);
    }
  }

  function waitForMoreWrites() {
    const targetCount = acknowledgedIds.length + 40;
    return vi.waitUntil(() => acknowledgedIds.length >= targetCount, WAIT_OPTIONS);
  }

  const writers = times(WRITER_COUNT, writeRepeatedly);
  try {
    await waitForMoreWrites();
    await injectFault();
    await waitForMoreWrites();
  } finally {
    isStopped = true;
  }
  await Promise.all(writers);
  return difference(acknowledgedIds, await database('bodyEntries').pluck('id'));
}

test('killing the server under load loses no acknowledged write', async () => {
  const instance = await startInstance();

  const lostIds = await findLostWrites(await signUp(instance), async () => {
    await instance.stop('SIGKILL');
    await startInstance(instance.port);
  });

  expect(lostIds).toEqual([]);
});

test('the server recovers from a PostgreSQL crash under load and loses no acknowledged write', async () => {
  const user = await signUp(await startInstance());

  const lostIds = await findLostWrites(user, () => crashCluster().then(startCluster));

  expect(lostIds).toEqual([]);
});

test('a refresh token from one instance works on another', async () => {
  const [firstInstance, secondInstance] = await Promise.all(times(2, () => startInstance()));
  const { refreshToken } = await signUp(firstInstance);

  const response = await secondInstance.api.post('/auth/refresh').send({ refreshToken });

  expect(response.status).toBe(200);
});

test('two instances share one rate limit', async () => {
  const instances = await Promise.all(times(2, () => startInstance()));
  const credentials = buildCredentials();

  const responses = await Promise.all(
    times(12, (index) => instances[index % 2].api.post('/auth/login').send(credentials)),
  );

  expect(responses.filter(({ status }) => status === 429)).toHaveLength(2);
});

test('SIGTERM finishes a request in progress, then exits', async () => {
  const instance = await startInstance();
  const { api } = await signUp(instance);
  const blockingTransaction = await database.transaction();
  await blockingTransaction.raw('lock table body_entries');
  const pendingResponse = Promise.resolve(
    api.put(`/body-entries/${randomUUID()}`).send(buildBodyEntry()),
  );
  await vi.waitUntil(
    async () => database('pg_locks').where({ granted: false }).first(),
    WAIT_OPTIONS,
  );

  const pendingExitCode = instance.stop('SIGTERM');
  await vi.waitFor(() => expect(instance.api.get('/health')).rejects.toThrow(), WAIT_OPTIONS);
  await blockingTransaction.commit();

  expect((await pendingResponse).status).toBe(200);
  expect(await pendingExitCode).toBe(0);
});
