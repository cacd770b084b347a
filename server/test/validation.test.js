import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestServer } from './support/createTestServer.js';
import { buildBodyEntry, buildMeal, buildSession, buildSetEntry } from './support/factories.js';

const server = await createTestServer();
const { api } = await server.createUser();
const sessionId = randomUUID();
await api.put(`/sessions/${sessionId}`).send(buildSession());

test.each([
  ['weight above 500 kg', '/set-entries', buildSetEntry({ sessionId, weightKg: 500.5 })],
  ['negative weight', '/set-entries', buildSetEntry({ sessionId, weightKg: -1 })],
  ['more than 100 reps', '/set-entries', buildSetEntry({ sessionId, reps: 101 })],
  ['RPE below 6', '/set-entries', buildSetEntry({ sessionId, rpe: 5.5 })],
  ['RPE between half steps', '/set-entries', buildSetEntry({ sessionId, rpe: 7.3 })],
  ['0 grams', '/meals', buildMeal({ grams: 0 })],
  ['more than 5000 grams', '/meals', buildMeal({ grams: 5001 })],
  ['a NUL character', '/meals', buildMeal({ name: 'a\u0000b' })],
  ['an unpaired surrogate', '/meals', buildMeal({ name: 'a\ud800' })],
  ['body fat below 2%', '/body-entries', buildBodyEntry({ bodyFatPct: 1.9 })],
  ['body fat above 70%', '/body-entries', buildBodyEntry({ bodyFatPct: 70.1 })],
  ['31 February', '/body-entries', buildBodyEntry({ date: '2027-02-31' })],
])('refuses %s', async (_description, path, record) => {
  const response = await api.put(`${path}/${randomUUID()}`).send(record);

  expect(response.body).toMatchObject({ status: 400, code: 'invalid_request' });
});

test('answers malformed JSON with a problem document', async () => {
  const response = await api.put(`/meals/${randomUUID()}`).type('json').send('{"name":');

  expect([response.status, response.type]).toEqual([400, 'application/problem+json']);
});

test('refuses a JSON body above 1 MiB', async () => {
  const response = await api
    .put(`/meals/${randomUUID()}`)
    .send(buildMeal({ name: 'a'.repeat(2 ** 20) }));

  expect(response.status).toBe(413);
});

test('stores SQL syntax in a name as text', async () => {
  const name = "'; drop table meals; -- :userId ? $1";

  const response = await api.put(`/meals/${randomUUID()}`).send(buildMeal({ name }));

  expect(response.body.name).toBe(name);
});

test('logs the route pattern without the id, body or token', async () => {
  const id = randomUUID();

  await api.put(`/meals/${id}`).send(buildMeal({ name: 'Private dish' }));

  await expect.poll(() => server.logLines.at(-1)).toContain('/meals/{id}');
  expect(server.logLines.join()).not.toMatch(new RegExp(`${id}|Private dish|Bearer`));
});
