import { randomUUID } from 'node:crypto';
import { map } from 'lodash-es';
import { afterAll, expect, test, vi } from 'vitest';
import { seedDemoData } from '../dev/demo/demoAccounts.js';
import { readPromptInput } from './support/aiFactories.js';
import { createTestServer } from './support/createTestServer.js';
import {
  buildBodyEntry,
  buildCheckIn,
  buildMeal,
  buildProfile,
  buildSession,
  buildSetEntry,
} from './support/factories.js';
import { createCompletionHandler, startModelStub } from './support/startModelStub.js';

const stub = await startModelStub();
const server = await createTestServer({ environment: stub.environment });

// This is a Sunday in UTC and a Monday in Auckland.
vi.setSystemTime('2027-01-10T20:00:00Z');
afterAll(() => vi.useRealTimers());

async function createAthlete(profile) {
  const user = await server.createUser({ tier: 'pro' });
  await user.api.put('/profile').send(buildProfile(profile));
  return user;
}

async function saveSession({ api }, session, sets = []) {
  const sessionId = randomUUID();
  await api.put(`/sessions/${sessionId}`).send(buildSession(session));
  for (const set of sets) {
    await api.put(`/set-entries/${randomUUID()}`).send(buildSetEntry({ sessionId, ...set }));
  }
  return sessionId;
}

/** Asks `text` and returns the input that the model received. */
async function captureInput({ api }, text = 'how did I train this week?') {
  const requests = stub.setHandlers(createCompletionHandler({ text: 'Well.' }));
  await api.post('/ai/chat').send({ text }).expect(200);
  return readPromptInput(requests[0]);
}

test('the prompt holds the logged sessions with their top sets', async () => {
  const user = await createAthlete();
  const sets = [{ weightKg: 140, type: 'warm_up' }, { weightKg: 100 }, { weightKg: 110, rpe: 8 }];
  await saveSession(user, { title: 'Leg Day', volumeKg: 1050 }, sets);

  const { recentSessions } = await captureInput(user);

  expect(recentSessions).toEqual([
    { date: 'Fri 8 Jan', title: 'Leg Day', volume: 1050, topSets: ['Back Squat 110 kg x 5 @8'] },
  ]);
});

test("the prompt holds no other user's data", async () => {
  const user = await createAthlete();
  await saveSession(user, {}, [{ weightKg: 20 }]);
  const expectedInput = await captureInput(user);
  await seedDemoData(server, (await server.createUser()).id, {
    persona: 'pro',
    today: '2027-01-10',
  });

  const input = await captureInput(user);

  expect(input).toEqual(expectedInput);
});

test('the prompt holds no name or e-mail address', async () => {
  const user = await createAthlete({ name: 'Zoë Kim' });
  await saveSession(user, { title: "Zoë's legs" });

  const input = await captureInput(user, `I am Zoë Kim, ${user.email}`);

  expect(JSON.stringify(input)).not.toMatch(/Zoë|Kim|example\.com/);
});

test('a record comes from all history, without deleted and unfinished sessions', async () => {
  const user = await createAthlete();
  await saveSession(user, { date: '2020-03-02' }, [{ weightKg: 120 }]);
  await saveSession(user, {}, [{ weightKg: 100 }]);
  await saveSession(user, { status: 'in_progress' }, [{ weightKg: 150 }]);
  await user.api.delete(`/sessions/${await saveSession(user, {}, [{ weightKg: 200 }])}`);

  const { personalRecords } = await captureInput(user);

  expect(personalRecords).toEqual(['Back Squat 120 kg x 5 on Mon 2 Mar 2020']);
});

test('the top set of an assisted exercise has the least assistance', async () => {
  const user = await createAthlete();
  await saveSession(
    user,
    {},
    [30, 20].map((weightKg) => ({ exerciseId: 'assisted-pull-up', weightKg })),
  );

  const { recentSessions } = await captureInput(user);

  expect(recentSessions[0].topSets[0]).toContain('20 kg assistance');
});

test("weights and distances are in the user's units", async () => {
  const user = await createAthlete({ units: 'imperial' });
  await saveSession(user, {}, [
    { weightKg: 102.0583 },
    { exerciseId: 'running', exerciseIndex: 1, weightKg: 0, reps: 0, distanceM: 4828 },
  ]);

  const { recentSessions } = await captureInput(user);

  expect(recentSessions[0].topSets).toEqual(['Back Squat 225 lb x 5', 'Running 3 mi']);
});

test.each([
  ['UTC', 1],
  ['Pacific/Auckland', 0],
  ['Not/A_Zone', 1],
])("in the zone %s, this week has %i of Friday's sessions", async (timeZone, expectedCount) => {
  const user = await createAthlete({ timeZone });
  await saveSession(user, { date: '2027-01-08' });

  const { thisWeek } = await captureInput(user);

  expect(thisWeek.sessionCount).toBe(expectedCount);
});

test('average intake leaves out today and days without meals', async () => {
  const user = await createAthlete();
  for (const [day, kcal] of [
    ['06', 1000],
    ['06', 1000],
    ['08', 3000],
    ['10', 400],
  ]) {
    await user.api.put(`/meals/${randomUUID()}`).send(buildMeal({ date: `2027-01-${day}`, kcal }));
  }

  const { nutrition } = await captureInput(user);

  expect(nutrition).toMatchObject({
    recentDailyAverage: { kcal: 2500 },
    todaySoFar: { kcal: 400 },
  });
});

test("the prompt holds today's readiness", async () => {
  const user = await createAthlete();
  await user.api.put('/check-ins/2027-01-10').send(buildCheckIn({ readiness: 72 }));

  const { readiness } = await captureInput(user);

  expect(readiness.today).toBe(72);
});

test('the weight trend is the average of each week', async () => {
  const user = await createAthlete();
  for (const [date, weightKg] of [
    ['2027-01-01', 82],
    ['2027-01-05', 81],
    ['2027-01-09', 80],
  ]) {
    await user.api.put(`/body-entries/${randomUUID()}`).send(buildBodyEntry({ date, weightKg }));
  }

  const { bodyWeight } = await captureInput(user);

  expect(bodyWeight.averageByWeek).toEqual({ 'Mon 28 Dec 2026': 82, 'Mon 4 Jan': 80.5 });
});

test.each(['💪', '"', '\u0001'])(
  'a full history and 1,000 of %j fit the context',
  async (character) => {
    const user = await server.createUser();
    await seedDemoData(server, user.id, { persona: 'pro', today: '2027-01-10' });

    const { recentSessions } = await captureInput(user, `?${character.repeat(998)}?`);

    expect(map(recentSessions, 'title')).toContain('Upper Volume');
  },
);
