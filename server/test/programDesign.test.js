import { randomUUID } from 'node:crypto';
import { map } from 'lodash-es';
import { describe, expect, test } from 'vitest';
import { updateUser } from '../src/modules/users/repository.js';
import {
  buildDesignedProgram,
  buildDesignRequest,
  readPromptInput,
} from './support/aiFactories.js';
import { createTestServer } from './support/createTestServer.js';
import { buildProfile, buildProgram } from './support/factories.js';
import { createCompletionHandler, startModelStub } from './support/startModelStub.js';

const CHANGE = {
  day: 1,
  exerciseId: 'bench-press',
  replacementId: 'dumbbell-bench-press',
  sets: 4,
};

const stub = await startModelStub();
const server = await createTestServer({ environment: stub.environment });
const serverWithoutModel = await createTestServer();

const createRevisionHandler = (...changes) =>
  createCompletionHandler({ changes, reasoning: 'Revised.' });

describe('POST /ai/program', async () => {
  const { api } = await server.createUser();
  await api.put('/profile').send(buildProfile({ name: 'Alex Kim' }));
  const requestDesign = (fields) => api.post('/ai/program').send(buildDesignRequest(fields));

  test('returns the rule-built program and says so when no model is configured', async () => {
    const user = await serverWithoutModel.createUser();

    const { body } = await user.api
      .post('/ai/program')
      .send(buildDesignRequest({ weeks: 16, daysPerWeek: 6 }));

    expect(body).toMatchObject({
      method: 'rules',
      disclaimer: expect.stringContaining('not medical advice'),
    });
    expect(body.days).toHaveLength(96);
  });

  test("applies the model's change to every week", async () => {
    stub.setHandlers(createRevisionHandler(CHANGE));

    const { body } = await requestDesign({ weeks: 4 });

    const firstDays = body.days.filter(({ day }) => day === 1);
    expect(map(firstDays, 'items[0].exerciseId')).toEqual(Array(4).fill('dumbbell-bench-press'));
    expect(body.reasoning[0]).toEqual({ topic: 'revision', text: 'Revised.' });
  });

  test.each([
    [{ replacementId: 'unknown-lift' }, 'unknown-lift is not in shortlist'],
    [{ replacementId: 'kettlebell-press' }, 'kettlebell-press is not in shortlist'],
    [{ replacementId: 'barbell-row' }, 'day 1 has barbell-row twice'],
    [{ day: 6 }, 'bench-press is not on day 6'],
  ])('asks the model to repair a change with %j', async (fields, expectedFailure) => {
    const requests = stub.setHandlers(
      createRevisionHandler({ ...CHANGE, ...fields }),
      createRevisionHandler(),
    );

    await requestDesign().expect(200);

    expect(requests[1].body.messages[0].content).toContain(expectedFailure);
  });

  test('skips the model on request', async () => {
    const requests = stub.setHandlers();

    const { body } = await requestDesign({ shouldUseModel: false });

    expect([body.method, requests.length]).toEqual(['rules', 0]);
  });

  test('sends preferences as data, without a name or e-mail address', async () => {
    const requests = stub.setHandlers(createRevisionHandler());

    await requestDesign({ preferenceText: 'Alex (alex@example.com) says "no dips"' });

    expect(readPromptInput(requests[0]).preferenceText).toBe('[name] ([email]) says "no dips"');
  });

  test('fits the context with the largest week and the longest preferences', async () => {
    stub.setHandlers(createRevisionHandler());

    const response = await requestDesign({
      experience: 'advanced',
      daysPerWeek: 6,
      sessionMinutes: 120,
      preferenceText: '💪'.repeat(500),
    });

    expect(response.status).toBe(200);
  });

  test('refers preferences that mention pain to a professional', async () => {
    stub.setHandlers(createRevisionHandler());

    const { body } = await requestDesign({ preferenceText: 'My knee hurts' });

    expect(body.reasoning[0].text).toContain('doctor or physiotherapist');
  });
});

describe('POST /programs', () => {
  const saveProgram = ({ api }, fields) => api.post('/programs').send(buildDesignedProgram(fields));
  const listStatuses = ({ id }) =>
    server.database('programs').where({ userId: id }).orderBy('source').pluck('status');
  const getInstant = (year) => `${year}-01-01T00:00:00.000Z`;
  const deleteProgram = ({ api }, { id }, year) =>
    api.delete(`/programs/${id}`).query({ updatedAt: getInstant(year) });
  const putProgram = ({ api }, program, year) =>
    api.put(`/programs/${program.id}`).send({ ...program, updatedAt: getInstant(year) });

  /** Returns a Starter who saved a program, deleted it and saved another. */
  async function createStarterWithReplacedProgram() {
    const user = await server.createUser();
    const { body: firstProgram } = await saveProgram(user);
    await deleteProgram(user, firstProgram, 2100);
    const { body: secondProgram } = await saveProgram(user).expect(201);
    return { user, firstProgram, secondProgram };
  }

  test('stores a design as the active AI program and archives the previous one', async () => {
    const user = await server.createUser();
    await user.api.put(`/programs/${randomUUID()}`).send(buildProgram());
    const { body: design } = await user.api
      .post('/ai/program')
      .send(buildDesignRequest({ shouldUseModel: false }));

    const { body } = await saveProgram(user, {
      title: design.title,
      days: design.days,
      weeks: 8,
      daysPerWeek: 4,
    });

    expect(body).toMatchObject({ title: 'Upper / Lower Strength', source: 'ai' });
    expect(await listStatuses(user)).toEqual(['active', 'archived']);
  });

  test('keeps the active program when the design is saved as archived', async () => {
    const user = await server.createUser();
    await user.api.put(`/programs/${randomUUID()}`).send(buildProgram());

    await saveProgram(user, { status: 'archived' });

    expect(await listStatuses(user)).toEqual(['archived', 'active']);
  });

  test("refuses a Starter's second program, also when the first is archived", async () => {
    const user = await server.createUser();
    await saveProgram(user, { status: 'archived' });

    const { body } = await saveProgram(user);

    expect(body).toMatchObject({ status: 403, code: 'pro_required' });
    expect(await listStatuses(user)).toEqual(['archived']);
  });

  test("stores one of a Starter's concurrent saves", async () => {
    const user = await server.createUser();

    const responses = await Promise.all([saveProgram(user), saveProgram(user), saveProgram(user)]);

    expect(map(responses, 'status').sort()).toEqual([201, 403, 403]);
  });

  test('returns the same program for a repeated id', async () => {
    const user = await server.createUser();
    const id = randomUUID();
    const firstResponse = await saveProgram(user, { id });

    const secondResponse = await saveProgram(user, { id });

    expect(secondResponse.body).toEqual(firstResponse.body);
  });

  test("answers 404 for the id of another user's program", async () => {
    const { body: program } = await saveProgram(await server.createUser());

    await saveProgram(await server.createUser(), { id: program.id }).expect(404);
  });

  test('a Starter cannot restore a deleted program beside its replacement', async () => {
    const { user, firstProgram } = await createStarterWithReplacedProgram();

    await putProgram(user, firstProgram, 2101).expect(403);

    expect(await listStatuses(user)).toEqual(['active']);
  });

  test('a Starter who deleted both programs can restore only one', async () => {
    const { user, firstProgram, secondProgram } = await createStarterWithReplacedProgram();
    await deleteProgram(user, secondProgram, 2100);

    await putProgram(user, firstProgram, 2101).expect(200);
    await putProgram(user, secondProgram, 2101).expect(403);
  });

  test('a former Pro edits, deletes and restores any of their programs', async () => {
    const user = await server.createUser({ tier: 'pro' });
    const { body: program } = await saveProgram(user);
    await saveProgram(user).expect(201);
    await updateUser(server.database, user.id, { tier: 'starter' });

    await putProgram(user, program, 2100).expect(200);
    await deleteProgram(user, program, 2101).expect(204);
    await putProgram(user, program, 2102).expect(200);
  });
});
