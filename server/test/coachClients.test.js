import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { seedDemoData } from '../dev/demo/demoAccounts.js';
import {
  buildCustomExercise,
  buildProgramDay,
  createActiveLink,
  createCoach,
  listItems,
  putRecord,
} from './support/coaching.js';
import { createTestServer } from './support/createTestServer.js';
import { buildCheckIn, buildProgram, buildSession, buildSetEntry } from './support/factories.js';

const server = await createTestServer();

describe('the client list', () => {
  async function countListQueries(coach) {
    const onQuery = vi.fn();
    server.database.on('query', onQuery);
    await listItems(coach, '/coach-links');
    server.database.off('query', onQuery);
    return onQuery.mock.calls.length;
  }

  test('has the scores and completed sessions of the last 14 days', async () => {
    const { coach, client } = await createActiveLink(server);
    for (const date of ['2026-12-25', '2026-12-26']) {
      await client.api.put(`/check-ins/${date}`).send(buildCheckIn());
      await putRecord(client, '/sessions', buildSession({ date }));
    }
    await putRecord(client, '/sessions', buildSession({ status: 'in_progress' }));

    expect(await listItems(coach, '/coach-links?today=2027-01-08')).toMatchObject([
      { recentScores: [{ date: '2026-12-26', readiness: 50 }], recentSessionDates: ['2026-12-26'] },
    ]);
  });

  test('counts the program days that are neither done nor skipped', async () => {
    const { coach, client } = await createActiveLink(server);
    const days = [1, 2, 3].map((day) => buildProgramDay({ id: randomUUID(), day }));
    await putRecord(client, '/programs', buildProgram({ days, skippedDayIds: [days[0].id] }));
    await putRecord(client, '/sessions', buildSession({ programDayId: days[1].id }));

    expect(await listItems(coach, '/coach-links')).toMatchObject([
      { program: { remainingDayCount: 1 } },
    ]);
  });

  test('takes two queries for one client and for the demo clients', async () => {
    const { coach } = await createActiveLink(server);
    const demoCoach = await createCoach(server);
    await seedDemoData(server, demoCoach.id, { persona: 'coach' });

    expect([await countListQueries(coach), await countListQueries(demoCoach)]).toEqual([2, 2]);
  });
});

describe("a client's records", () => {
  test('a session has its sets, form-check results and only the exercises it uses', async () => {
    const { coach, client, linkPath } = await createActiveLink(server);
    await putRecord(client, '/custom-exercises', buildCustomExercise({ name: 'Unused' }));
    const { id: exerciseId } = await putRecord(client, '/custom-exercises', buildCustomExercise());
    const { id: sessionId } = await putRecord(client, '/sessions', buildSession());
    await putRecord(
      client,
      '/set-entries',
      buildSetEntry({ sessionId, exerciseId, formReps: 5, romPct: 92 }),
    );

    const response = await coach.api.get(`${linkPath}/sessions/${sessionId}`);

    expect(response.body).toMatchObject({
      sets: [{ weightKg: 100, formReps: 5, romPct: 92 }],
      customExercises: [{ name: 'Keg Toss' }],
    });
  });

  test('the sets of a deleted session are a 404', async () => {
    const { coach, client, linkPath } = await createActiveLink(server);
    const { id: sessionId } = await putRecord(client, '/sessions', buildSession());
    await putRecord(client, '/set-entries', buildSetEntry({ sessionId }));

    await client.api.delete(`/sessions/${sessionId}`).query({ updatedAt: '2027-01-09T00:00:00Z' });

    expect((await coach.api.get(`${linkPath}/sessions/${sessionId}`)).status).toBe(404);
  });

  test('readiness omits sleep hours and HRV', async () => {
    const { coach, client, linkPath } = await createActiveLink(server);
    await client.api.put('/check-ins/2027-01-08').send(buildCheckIn({ sleepHours: 7, hrvMs: 60 }));

    expect(await listItems(coach, `${linkPath}/readiness`)).toEqual([
      {
        date: '2027-01-08',
        readiness: 50,
        sleepQuality: 3,
        energy: 3,
        soreness: 3,
        stress: 3,
        mood: 3,
      },
    ]);
  });

  test('they are a 404 for a coach who gave up the role', async () => {
    const { coach, linkPath } = await createActiveLink(server);

    await coach.api.put('/profile/role').send({ role: 'athlete' });

    expect((await coach.api.get(`${linkPath}/sessions`)).status).toBe(404);
  });

  test('they are a 404 as soon as the client deletes the account', async () => {
    const { coach, client, linkPath } = await createActiveLink(server);

    await client.api.delete('/account');

    expect((await coach.api.get(`${linkPath}/sessions`)).status).toBe(404);
  });
});
