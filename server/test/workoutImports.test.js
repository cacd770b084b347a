import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createTestServer } from './support/createTestServer.js';
import { buildSession, buildSetEntry } from './support/factories.js';
import { buildStrongExport, readExport } from './support/workoutExports.js';

const LATER_WORKOUT = { Date: '2026-03-09 18:05:00' };
const UNKNOWN_EXERCISE = { 'Exercise Name': 'Garage Squat' };
const FUTURE_INSTANT = '2999-01-01T00:00:00.000Z';

const server = await createTestServer();

function postFile({ api }, content, fields) {
  return api
    .post('/imports/workouts')
    .field({ timeZone: 'UTC', weightUnit: 'kg', ...fields })
    .attach('file', Buffer.from(content), 'workouts.csv');
}

/** Returns a new `user` who has imported `content`, and the import's `report`. */
async function importAsNewUser(content, fields) {
  const user = await server.createUser();
  return { user, report: (await postFile(user, content, fields).expect(200)).body };
}

const selectRows = (table, user) => server.database(table).where({ userId: user.id });
const listSessions = (user) => selectRows('sessions', user).orderBy('startedAt');
const listSets = (user) =>
  selectRows('setEntries', user).orderBy(['date', 'exerciseIndex', 'index']);
const undoImport = ({ api }, { id }) => api.delete(`/imports/workouts/${id}`);
const buildMappingField = (name, exerciseId) => ({
  exerciseMappings: JSON.stringify([{ name, exerciseId }]),
});

async function editFirstSession(user) {
  const [{ id, date, startedAt }] = await listSessions(user);
  await user.api
    .put(`/sessions/${id}`)
    .send(buildSession({ date, startedAt, notes: 'Edited', updatedAt: FUTURE_INSTANT }))
    .expect(200);
}

test.each([
  ['strong-comma', 'lb', [43.0913, 92.9864, 0, 70.3068]],
  ['strong-german', 'kg', [92.5, 92.5, 0, 0]],
  ['strong-semicolon', 'lb', [92.5, 92.5, 0, 0]],
  ['hevy-pounds', 'kg', [43.0913, 92.9864, 12.4738, 20.4117]],
  ['hevy-spanish', 'lb', [40, 92.5, 70, 70]],
])(
  '%s with weightUnit %s gives 2 sessions and the weights %j',
  async (name, weightUnit, weightsKg) => {
    const { user, report } = await importAsNewUser(readExport(name), { weightUnit });

    expect(report).toMatchObject({ sessionCount: 2, setCount: 4, unreadableRows: [] });
    expect((await listSets(user)).map(({ weightKg }) => weightKg)).toEqual(weightsKg);
  },
);

test('keeps set types, RPE, supersets and notes', async () => {
  const { user } = await importAsNewUser(readExport('hevy-pounds'));

  expect(await listSets(user)).toMatchObject([
    { type: 'warm_up', rpe: null, supersetGroup: null },
    { type: 'working', rpe: 8, supersetGroup: null },
    { type: 'working', rpe: 9, supersetGroup: 0 },
    { type: 'drop', rpe: null, supersetGroup: 0 },
  ]);
  expect((await listSessions(user))[1].notes).toBe('Short on time\nPaired the arm work');
});

test('keeps durations and distances', async () => {
  const { user } = await importAsNewUser(readExport('strong-semicolon'));

  expect((await listSets(user))[3]).toMatchObject({
    exerciseId: 'rowing-machine',
    distanceM: 2000,
    durationSec: 480,
  });
});

test("reads times in the request's zone", async () => {
  const { user } = await importAsNewUser(buildStrongExport({ Duration: '1h 5m' }), {
    timeZone: 'America/Los_Angeles',
  });

  expect(await listSessions(user)).toMatchObject([
    {
      date: '2026-03-02',
      startedAt: '2026-03-03T02:05:00.000Z',
      endedAt: '2026-03-03T03:10:00.000Z',
    },
  ]);
});

test("splits a set above 100 reps, and counts it as one of the file's sets", async () => {
  const { user, report } = await importAsNewUser(buildStrongExport({ Reps: 250 }));

  expect(report).toMatchObject({ setCount: 1, adjustmentCounts: { splitSet: 1 } });
  expect(await listSets(user)).toMatchObject([{ reps: 100 }, { reps: 100 }, { reps: 50 }]);
});

test('a phone can write back every imported record', async () => {
  const { user } = await importAsNewUser(
    buildStrongExport({
      'Exercise Name': '💪'.repeat(99),
      Notes: `a\0${'💪'.repeat(1500)}`,
      RPE: 8.3,
    }),
  );
  const paths = {
    sessions: '/sessions',
    setEntries: '/set-entries',
    customExercises: '/custom-exercises',
  };
  const { changes } = (await user.api.get('/sync/changes')).body;

  const responses = await Promise.all(
    changes.map(({ collection, id, record }) =>
      user.api.put(`${paths[collection]}/${id}`).send(record),
    ),
  );

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
});

test('a dry run stores nothing', async () => {
  const { user, report } = await importAsNewUser(buildStrongExport(UNKNOWN_EXERCISE), {
    isDryRun: true,
  });

  expect(report).toMatchObject({ id: null, sessionCount: 1 });
  expect(await selectRows('recordVersions', user)).toEqual([]);
});

test('a failure after the sets are written stores nothing', async () => {
  const user = await server.createUser();
  await server.database.raw("alter table sessions add check (title <> 'Refused')");

  await postFile(user, buildStrongExport({ 'Workout Name': 'Refused' })).expect(500);

  expect(await selectRows('recordVersions', user)).toEqual([]);
});

test('a file above 20 MB is a 413', async () => {
  await postFile(await server.createUser(), Buffer.alloc(20 * 1024 * 1024 + 1)).expect(413);
});

test.each([{ timeZone: 'Mars/Olympus' }, { exerciseMappings: '{' }])(
  'the field %j is a 400',
  async (fields) => {
    await postFile(await server.createUser(), buildStrongExport({}), fields).expect(400);
  },
);

describe('exercises', () => {
  test.each([
    ['Squat (Barbell)', 'back-squat'],
    ['back squats (barbell)', 'back-squat'],
    ['Squat (Dumbbell)', 'dumbbell-squat'],
    ['Row (Dumbbell)', 'dumbbell-row'],
    ['Sentadilla (Barra)', 'back-squat'],
    ['Front Squat (Machine)', null],
    ['Squat (Barbell) with chains', null],
    ['Air Squat', null],
  ])('"%s" with a weight matches %s', async (name, exerciseId) => {
    const { report } = await importAsNewUser(buildStrongExport({ 'Exercise Name': name }));

    expect(report.exercises).toMatchObject([{ name, exerciseId }]);
  });

  test("an unmatched exercise becomes the user's own under its name", async () => {
    const { user } = await importAsNewUser(
      buildStrongExport({ 'Exercise Name': 'Garage Curl (Dumbbell)' }),
    );

    expect(await selectRows('customExercises', user)).toMatchObject([
      { name: 'Garage Curl (Dumbbell)', category: 'arms', loadType: 'per_dumbbell' },
    ]);
  });

  test('a mapping also applies to later imports', async () => {
    const { user } = await importAsNewUser(
      buildStrongExport(UNKNOWN_EXERCISE),
      buildMappingField('Garage Squat', 'front-squat'),
    );

    await postFile(user, buildStrongExport({ ...UNKNOWN_EXERCISE, ...LATER_WORKOUT }));

    expect(await listSets(user)).toMatchObject([
      { exerciseId: 'front-squat' },
      { exerciseId: 'front-squat' },
    ]);
  });

  test('a null mapping overrides a match', async () => {
    const { user } = await importAsNewUser(
      buildStrongExport({}),
      buildMappingField('Squat (Barbell)', null),
    );

    expect(await selectRows('customExercises', user)).toMatchObject([{ name: 'Squat (Barbell)' }]);
  });

  test("a mapping to another user's exercise is a 404", async () => {
    const { user: otherUser } = await importAsNewUser(buildStrongExport(UNKNOWN_EXERCISE));
    const [{ id }] = await selectRows('customExercises', otherUser);

    await postFile(
      await server.createUser(),
      buildStrongExport({}),
      buildMappingField('Squat (Barbell)', id),
    ).expect(404);
  });
});

describe('importing again', () => {
  test('a longer export adds what is new and leaves an edited session alone', async () => {
    const { user } = await importAsNewUser(buildStrongExport({}));
    await editFirstSession(user);

    const { body } = await postFile(user, buildStrongExport({}, LATER_WORKOUT));

    expect(body).toMatchObject({ sessionCount: 1, existingSessionCount: 1 });
    expect(await listSessions(user)).toMatchObject([{ notes: 'Edited' }, { notes: '' }]);
  });

  test('a renamed workout without its seconds, in another zone, is not new', async () => {
    const { user } = await importAsNewUser(buildStrongExport({ Date: '2026-03-02 18:05:41' }));

    const { body } = await postFile(
      user,
      buildStrongExport({ Date: '02.03.2026 18:05', 'Workout Name': 'Legs' }),
      { timeZone: 'Asia/Tokyo' },
    );

    expect(body).toMatchObject({ id: null, sessionCount: 0, existingSessionCount: 1 });
  });

  test('a deleted session stays deleted', async () => {
    const { user } = await importAsNewUser(buildStrongExport({}));
    await user.api.delete(`/sessions/${(await listSessions(user))[0].id}`);

    await postFile(user, buildStrongExport({}));

    expect(await listSessions(user)).toEqual([]);
  });

  test('two simultaneous uploads import once', async () => {
    const user = await server.createUser();

    await Promise.all([1, 2].map(() => postFile(user, buildStrongExport({})).expect(200)));

    expect(await listSessions(user)).toHaveLength(1);
  });
});

describe('undo', () => {
  async function logWorkout({ api }, exerciseId) {
    const sessionId = randomUUID();
    await api.put(`/sessions/${sessionId}`).send(buildSession());
    await api.put(`/set-entries/${randomUUID()}`).send(buildSetEntry({ sessionId, exerciseId }));
  }

  test('removes the sessions and sets from the change feed', async () => {
    const { user, report } = await importAsNewUser(buildStrongExport({}));

    await undoImport(user, report).expect(200);

    const { changes } = (await user.api.get('/sync/changes')).body;
    expect(changes.map(({ record }) => record)).toEqual([null, null]);
  });

  test('archives a new exercise, so a workout from an offline phone keeps its name', async () => {
    const { user, report } = await importAsNewUser(buildStrongExport(UNKNOWN_EXERCISE));
    const [{ exerciseId }] = await listSets(user);

    await undoImport(user, report);
    await logWorkout(user, exerciseId);

    expect(await selectRows('customExercises', user)).toMatchObject([
      { id: exerciseId, name: 'Garage Squat', isArchived: true },
    ]);
  });

  test('importing again puts the new exercise back in the library', async () => {
    const text = buildStrongExport(UNKNOWN_EXERCISE);
    const { user, report } = await importAsNewUser(text);
    await undoImport(user, report);

    await postFile(user, text);

    const [{ exerciseId }] = await listSets(user);
    expect(await selectRows('customExercises', user).where({ isArchived: false })).toMatchObject([
      { id: exerciseId },
    ]);
  });

  test('keeps an edited session with its sets', async () => {
    const { user, report } = await importAsNewUser(buildStrongExport({}, LATER_WORKOUT));
    await editFirstSession(user);

    const { body } = await undoImport(user, report);

    expect(body).toEqual({ removedSessionCount: 1, keptSessionCount: 1 });
    expect(await listSets(user)).toMatchObject([{ date: '2026-03-02' }]);
  });

  test('an edit that waited on an offline phone restores no part of its session', async () => {
    const { user, report } = await importAsNewUser(buildStrongExport({}, { 'Set Order': 2 }));
    const [{ id, sessionId }] = await listSets(user);
    await undoImport(user, report);

    await user.api.put(`/sessions/${sessionId}`).send(buildSession({ updatedAt: FUTURE_INSTANT }));
    await user.api
      .put(`/set-entries/${id}`)
      .send(buildSetEntry({ sessionId, updatedAt: FUTURE_INSTANT }));

    expect([...(await listSessions(user)), ...(await listSets(user))]).toEqual([]);
  });

  test('keeps a new exercise that a later workout uses', async () => {
    const { user, report } = await importAsNewUser(buildStrongExport(UNKNOWN_EXERCISE));
    const [{ exerciseId }] = await listSets(user);
    await logWorkout(user, exerciseId);

    await undoImport(user, report);

    expect(await selectRows('customExercises', user)).toMatchObject([{ isArchived: false }]);
  });

  test('lets the removed sessions be imported again, without duplicating a kept one', async () => {
    const text = buildStrongExport({}, LATER_WORKOUT);
    const { user, report } = await importAsNewUser(text);
    await editFirstSession(user);
    await undoImport(user, report);

    const { body } = await postFile(user, text);

    expect(body).toMatchObject({ sessionCount: 1, existingSessionCount: 1 });
  });

  test("another user's import is not listed, and is a 404", async () => {
    const { report } = await importAsNewUser(buildStrongExport({}));
    const otherUser = await server.createUser();

    await otherUser.api.get('/imports/workouts').expect(200, { items: [] });
    await undoImport(otherUser, report).expect(404);
  });
});
