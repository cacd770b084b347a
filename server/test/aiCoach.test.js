import { randomUUID } from 'node:crypto';
import { map, range } from 'lodash-es';
import { describe, expect, test } from 'vitest';
import { hasHealthConcern } from '../src/modules/language-model/medicalSafety.js';
import { buildDesignedProgram } from './support/aiFactories.js';
import { createTestServer } from './support/createTestServer.js';
import { buildBodyEntry, buildProfile } from './support/factories.js';
import {
  createCompletionHandler,
  createErrorHandler,
  startModelStub,
} from './support/startModelStub.js';

const stub = await startModelStub();
const server = await createTestServer({ environment: stub.environment });
const serverWithoutModel = await createTestServer();

const sendAnswer = createCompletionHandler({ text: 'Well done.' });
const createProClient = async () => (await server.createUser({ tier: 'pro' })).api;
const askCoach = (api, fields) => api.post('/ai/chat').send({ text: 'How am I doing?', ...fields });
const listTexts = async (api) => map((await api.get('/ai/chat')).body.items, 'text');

describe('the thread', () => {
  test('refuses a Starter', async () => {
    const { api } = await server.createUser();

    const { body } = await askCoach(api);

    expect(body).toMatchObject({ status: 403, code: 'pro_required' });
  });

  test('answers 503 without a configured model', async () => {
    const { api } = await serverWithoutModel.createUser({ tier: 'pro' });

    const { body } = await askCoach(api);

    expect(body).toMatchObject({ status: 503, code: 'ai_unavailable' });
  });

  test('returns the answer with the medical disclaimer', async () => {
    stub.setHandlers(sendAnswer);

    const { body } = await askCoach(await createProClient());

    expect(body).toMatchObject({
      text: 'Well done.',
      disclaimer: expect.stringContaining('not medical advice'),
    });
  });

  test('stores nothing when the model fails', async () => {
    const api = await createProClient();
    stub.setHandlers(createErrorHandler(500));

    await askCoach(api).expect(502);

    expect(await listTexts(api)).toEqual([]);
  });

  test('stores a retried question once, also when the retry is concurrent', async () => {
    const api = await createProClient();
    const id = randomUUID();
    stub.setHandlers(sendAnswer, sendAnswer);

    await Promise.all([askCoach(api, { id }).expect(200), askCoach(api, { id }).expect(200)]);
    await askCoach(api, { id }).expect(200);

    expect(await listTexts(api)).toEqual(['Well done.', 'How am I doing?']);
  });

  test('sends earlier turns to the model in order', async () => {
    const api = await createProClient();
    const requests = stub.setHandlers(sendAnswer, sendAnswer);
    await askCoach(api);

    await askCoach(api, { text: 'Why?' });

    expect(map(requests[1].body.messages.slice(1, -1), 'content')).toEqual([
      'How am I doing?',
      'Well done.',
    ]);
  });

  test('pages to the oldest turns', async () => {
    const api = await createProClient();
    stub.setHandlers(...Array(16).fill(sendAnswer));
    for (const index of range(16)) await askCoach(api, { text: `Question ${index}` });
    const { body: firstPage } = await api.get('/ai/chat');

    const { body } = await api.get('/ai/chat').query({ cursor: firstPage.nextCursor });

    expect(body).toMatchObject({
      items: [{ text: 'Well done.' }, { text: 'Question 0' }],
      nextCursor: null,
    });
  });

  test("clearing removes only the caller's turns", async () => {
    const [api, otherApi] = [await createProClient(), await createProClient()];
    stub.setHandlers(sendAnswer, sendAnswer);
    await Promise.all([askCoach(api), askCoach(otherApi)]);

    await api.delete('/ai/chat').expect(204);

    expect(await listTexts(api)).toHaveLength(0);
    expect(await listTexts(otherApi)).toHaveLength(2);
  });
});

describe('health concerns', () => {
  test.each([
    'My knee HURTS when I squat',
    'sharp chest pain',
    'Can I lift with a fever?',
    'I can’t breathe after sets',
    'I pulled my hamstring',
    'my elbows are really sore',
    'I have a cold',
  ])('recognizes "%s"', (text) => {
    expect(hasHealthConcern(text)).toBe(true);
  });

  test.each([
    "I'm sick of squats",
    "I'll train each day",
    'My legs are sore',
    'I broke my record',
    'Is a cold shower useful?',
    'What number of sets?',
  ])('ignores "%s"', (text) => {
    expect(hasHealthConcern(text)).toBe(false);
  });

  test('refers pain to a professional without asking the model', async () => {
    const requests = stub.setHandlers(sendAnswer);

    const { body } = await askCoach(await createProClient(), { text: 'My back hurts' });

    expect(body.text).toContain('see a doctor or physiotherapist');
    expect(requests).toEqual([]);
  });

  test("replaces the model's advice when it flags a concern", async () => {
    stub.setHandlers(createCompletionHandler({ isHealthConcern: true, text: 'Push through.' }));

    const { body } = await askCoach(await createProClient(), { text: 'Mein Knie tut weh' });

    expect(body.text).toMatch(/^I can't assess pain/);
  });
});

describe('proposals', () => {
  const TARGET = { kcal: 2600, proteinG: 150, carbsG: 340, fatG: 70 };
  const TARGET_PROPOSAL = { type: 'nutrition_target', kcal: 2000, proteinG: 160, fatG: 60 };
  const SWAP_PROPOSAL = {
    type: 'exercise_swap',
    exerciseId: 'back-squat',
    replacementId: 'front-squat',
  };

  async function requestProposal(proposal, { weightKg = 80, ...profile } = {}) {
    const { api, id: userId } = await server.createUser({ tier: 'pro' });
    await api.put('/profile').send(buildProfile(profile));
    await api.put(`/body-entries/${randomUUID()}`).send(buildBodyEntry({ weightKg }));
    await api
      .put('/nutrition-targets/2020-01-01')
      .send({ ...TARGET, method: 'manual', updatedAt: '2020-01-01T00:00:00Z' });
    await api.post('/programs').send(buildDesignedProgram());
    const sendProposal = createCompletionHandler({ text: 'Try this.', proposal });
    stub.setHandlers(sendProposal, sendProposal);
    return { api, userId, turn: (await askCoach(api)).body };
  }

  test('a target proposal has the old and new values, and changes nothing', async () => {
    const { turn, userId } = await requestProposal(TARGET_PROPOSAL);

    expect(turn.proposal).toEqual({
      type: 'nutrition_target',
      status: 'pending',
      previousTarget: TARGET,
      target: { kcal: 2000, proteinG: 160, carbsG: 205, fatG: 60 },
    });
    expect(await server.database('nutritionTargets').where({ userId }).pluck('kcal')).toEqual([
      2600,
    ]);
  });

  test.each([
    ['a target below 1,200 kcal', { ...TARGET_PROPOSAL, kcal: 1199 }, {}],
    ['a deficit for a minor', TARGET_PROPOSAL, { birthYear: new Date().getFullYear() - 15 }],
    ['a deficit for an underweight athlete', TARGET_PROPOSAL, { weightKg: 55 }],
    ['a swap of an unplanned exercise', { ...SWAP_PROPOSAL, exerciseId: 'deadlift' }, {}],
    ['a swap to unavailable equipment', { ...SWAP_PROPOSAL, replacementId: 'leg-press' }, {}],
  ])('refuses %s', async (_description, proposal, athlete) => {
    const { turn } = await requestProposal(proposal, athlete);

    expect(turn.code).toBe('ai_failed');
  });

  test('stores the decision on a swap', async () => {
    const { api, turn } = await requestProposal(SWAP_PROPOSAL);

    await api.put(`/ai/chat/${turn.id}`).send({ status: 'applied' });

    const { body } = await api.get('/ai/chat');
    expect(body.items[0].proposal).toMatchObject({ ...SWAP_PROPOSAL, status: 'applied' });
  });

  test("answers 404 for another user's proposal", async () => {
    const { turn } = await requestProposal(SWAP_PROPOSAL);
    const otherApi = await createProClient();

    await otherApi.put(`/ai/chat/${turn.id}`).send({ status: 'applied' }).expect(404);
  });
});
