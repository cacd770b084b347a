import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createFakeLanguageModel } from '../dev/createFakeLanguageModel.js';
import { findUserById } from '../src/modules/users/repository.js';
import { CASES_BY_OPERATION_ID } from './support/authorization/cases.js';
import { acceptInvite, createCoach, inviteClient, putRecord } from './support/coaching.js';
import { createTestServer } from './support/createTestServer.js';
import { buildMeal, buildProfile, buildSession } from './support/factories.js';
import { listOperations } from './support/listOperations.js';

const SHARED_TEXT = 'Only for the active coach';
const PRIVATE_TEXT = 'Only for the client';

const server = await createTestServer({ languageModel: createFakeLanguageModel() });
const operations = await listOperations();

async function createClient() {
  const client = await server.createUser({ tier: 'pro' });
  await client.api.put('/profile').send(buildProfile({ name: SHARED_TEXT }));
  await putRecord(client, '/sessions', buildSession({ title: SHARED_TEXT }));
  await putRecord(client, '/meals', buildMeal({ name: PRIVATE_TEXT }));
  await server.database('chatTurns').insert({
    userId: client.id,
    id: randomUUID(),
    role: 'assistant',
    text: PRIVATE_TEXT,
    proposal: { type: 'exercise_swap', status: 'pending' },
  });
  return client;
}

async function createLinkedCoach(client, status) {
  const coach = await createCoach(server);
  const link = await inviteClient(coach, client.email);
  if (status !== 'pending') await acceptInvite(client, link).expect(200);
  if (status === 'ended') await client.api.delete(`/coach-links/${link.id}`).expect(204);
  return { ...coach, link };
}

/** Each caller has the `link` that it puts in a path: its own, or else the active one. */
async function createCallers(client) {
  const [pendingCoach, endedCoach, activeCoach] = await Promise.all(
    ['pending', 'ended', 'active'].map((status) => createLinkedCoach(client, status)),
  );
  const { link } = activeCoach;
  const otherUser = { ...(await server.createUser({ tier: 'pro' })), link };
  // The active coach is last, because its request can end the link.
  return { anonymous: { api: server.api, link }, otherUser, pendingCoach, endedCoach, activeCoach };
}

async function sendRequest(caller, { method, path, operationId }, values) {
  const { buildBody, query = {} } = CASES_BY_OPERATION_ID[operationId];
  const pathValues = { id: caller.link.id, ...values };
  const { file, ...fields } = (await buildBody?.(values)) ?? {};
  const url = path.replace(/\{(\w+)\}/g, (_match, name) => pathValues[name]);
  const request = caller.api[method](url).query(query);
  if (file) return request.field(fields).attach('file', file, 'upload');
  return buildBody ? request.send(fields) : request;
}

/** Sends `operation` as each caller, and returns what each of them achieved. */
async function runOperation(operation) {
  const client = await createClient();
  const callers = await createCallers(client);
  const { activeCoach } = callers;
  const { arrange } = CASES_BY_OPERATION_ID[operation.operationId];
  const values = {
    email: client.email,
    inviteCode: activeCoach.link.inviteCode,
    ...(await arrange?.({ client, activeCoach, linkPath: `/coach-links/${activeCoach.link.id}` })),
  };
  const readRevision = async () => (await findUserById(server.database, client.id)).revision;

  const result = { statuses: {}, writers: [], unauthorizedReaders: [] };
  for (const [name, caller] of Object.entries(callers)) {
    const revision = await readRevision();
    const { status, text = '' } = await sendRequest(caller, operation, values);
    const hiddenTexts = caller === activeCoach ? [PRIVATE_TEXT] : [PRIVATE_TEXT, SHARED_TEXT];
    result.statuses[name] = status;
    if ((await readRevision()) !== revision) result.writers.push(name);
    if (hiddenTexts.some((hiddenText) => text.includes(hiddenText)))
      result.unauthorizedReaders.push(name);
  }
  return result;
}

test('every operation has an expected result, and every expected result an operation', () => {
  const operationIds = operations.map(({ operationId }) => operationId);

  expect(Object.keys(CASES_BY_OPERATION_ID).sort()).toEqual(operationIds.sort());
});

test.each(operations)('$method $path answers each caller as expected', async (operation) => {
  const { statuses, isCoachWrite } = CASES_BY_OPERATION_ID[operation.operationId];

  const result = await runOperation(operation);

  expect(result).toEqual({
    statuses,
    writers: isCoachWrite ? ['activeCoach'] : [],
    unauthorizedReaders: [],
  });
});

test("an active coach gets a 404 under another coach's link to the same client", async () => {
  const client = await createClient();
  const coach = await createLinkedCoach(client, 'active');
  const { link: otherLink } = await createLinkedCoach(client, 'active');

  const response = await coach.api.get(`/coach-links/${otherLink.id}/messages`);

  expect(response.status).toBe(404);
});
