import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestServer } from './support/createTestServer.js';
import {
  buildBodyEntry,
  buildCheckIn,
  buildProfile,
  buildProgram,
  buildSession,
  buildSetEntry,
} from './support/factories.js';

const EARLIER = '2027-01-08T08:00:00.000Z';
const LATER = '2027-01-08T12:00:00.000Z';

const server = await createTestServer();
const { api } = await server.createUser();
const otherUser = await server.createUser();

const createEntryPath = () => `/body-entries/${randomUUID()}`;

test('returns the day, weight and updatedAt exactly as sent', async () => {
  const entry = buildBodyEntry({ date: '2027-01-01', weightKg: 105.68702221 });

  const response = await api.put(createEntryPath()).send(entry);

  expect(response.body).toMatchObject(entry);
});

test('a later write replaces an earlier one', async () => {
  const path = createEntryPath();
  await api.put(path).send(buildBodyEntry({ weightKg: 80, updatedAt: EARLIER }));

  const response = await api.put(path).send(buildBodyEntry({ weightKg: 81, updatedAt: LATER }));

  expect(response.body.weightKg).toBe(81);
});

test('an earlier write is answered with the stored record', async () => {
  const path = createEntryPath();
  await api.put(path).send(buildBodyEntry({ weightKg: 81, updatedAt: LATER }));

  const response = await api.put(path).send(buildBodyEntry({ weightKg: 80, updatedAt: EARLIER }));

  expect(response.body.weightKg).toBe(81);
});

test('an earlier write cannot undo a deletion', async () => {
  const path = createEntryPath();
  await api.delete(path).query({ updatedAt: LATER });

  const response = await api.put(path).send(buildBodyEntry({ updatedAt: EARLIER }));

  expect(response.status).toBe(204);
});

test('a later write undoes a deletion', async () => {
  const path = createEntryPath();
  await api.delete(path).query({ updatedAt: EARLIER });

  const response = await api.put(path).send(buildBodyEntry({ updatedAt: LATER }));

  expect(response.status).toBe(200);
});

test('an earlier deletion is answered with the stored record', async () => {
  const path = createEntryPath();
  await api.put(path).send(buildBodyEntry({ weightKg: 81, updatedAt: LATER }));

  const response = await api.delete(path).query({ updatedAt: EARLIER });

  expect(response.body.weightKg).toBe(81);
});

test("another user's record is a 404", async () => {
  const path = createEntryPath();
  await api.put(path).send(buildBodyEntry());

  const responses = [
    await otherUser.api.put(path).send(buildBodyEntry()),
    await otherUser.api.delete(path),
  ];

  expect(responses.map(({ status }) => status)).toEqual([404, 404]);
});

test("a set cannot refer to another user's session", async () => {
  const sessionId = randomUUID();
  await api.put(`/sessions/${sessionId}`).send(buildSession()).expect(200);

  const response = await otherUser.api
    .put(`/set-entries/${randomUUID()}`)
    .send(buildSetEntry({ sessionId }));

  expect(response.status).toBe(404);
});

test('two users each have their own check-in for one date', async () => {
  await api.put('/check-ins/2027-01-08').send(buildCheckIn({ readiness: 80, updatedAt: LATER }));

  const response = await otherUser.api
    .put('/check-ins/2027-01-08')
    .send(buildCheckIn({ readiness: 30 }));

  expect(response.body.readiness).toBe(30);
});

test('activating a program archives the other one', async () => {
  const firstProgram = await api.put(`/programs/${randomUUID()}`).send(buildProgram());

  await api.put(`/programs/${randomUUID()}`).send(buildProgram());

  expect(
    await server.database('programs').where({ id: firstProgram.body.id }).pluck('status'),
  ).toEqual(['archived']);
});

test("a client cannot set a program's source", async () => {
  const response = await api
    .put(`/programs/${randomUUID()}`)
    .send(buildProgram({ source: 'coach' }));

  expect(response.body.source).toBe('manual');
});

test('a profile write cannot set the role or tier', async () => {
  await api.put('/profile').send(buildProfile({ role: 'coach', tier: 'pro' }));

  const response = await api.get('/profile');

  expect(response.body).toMatchObject({ name: 'Alex', role: 'athlete', tier: 'starter' });
});
