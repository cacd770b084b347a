import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  buildCustomExercise,
  buildProgramDay,
  createActiveLink,
  putRecord,
} from './support/coaching.js';
import { createTestServer } from './support/createTestServer.js';
import { buildProgram, buildSession } from './support/factories.js';

const TWO_DAYS = [buildProgramDay({ title: 'Legs' }), buildProgramDay({ day: 2, title: 'Push' })];

const server = await createTestServer();

async function assignProgram({ coach, linkPath }, days = TWO_DAYS) {
  const original = await putRecord(coach, '/programs', buildProgram({ status: 'archived', days }));
  return (await coach.api.post(`${linkPath}/programs`).send({ programId: original.id }).expect(201))
    .body;
}

function editProgram({ coach, linkPath }, { id, title, createdAt }, days) {
  return coach.api.put(`${linkPath}/programs/${id}`).send({ title, days, createdAt });
}

async function listSyncedRecords({ api }, collection) {
  const { changes } = (await api.get('/sync/changes')).body;
  return changes.filter((change) => change.collection === collection).map(({ record }) => record);
}

describe('assigning', () => {
  test("activates a copy with the coach's name and archives the previous program", async () => {
    const link = await createActiveLink(server);
    await putRecord(link.client, '/programs', buildProgram({ title: 'Own' }));

    await assignProgram(link);

    expect(await listSyncedRecords(link.client, 'programs')).toMatchObject([
      { title: 'Strength', status: 'active', source: 'coach', assignedByName: 'Jordan' },
      { title: 'Own', status: 'archived' },
    ]);
  });

  test("leaves the coach's original as it is", async () => {
    const link = await createActiveLink(server);

    await assignProgram(link);

    expect(await listSyncedRecords(link.coach, 'programs')).toMatchObject([
      { status: 'archived', source: 'manual' },
    ]);
  });

  test('copies a custom exercise once for several programs', async () => {
    const link = await createActiveLink(server);
    const original = await putRecord(link.coach, '/custom-exercises', buildCustomExercise());
    const days = [buildProgramDay({ exerciseId: original.id })];

    await assignProgram(link, days);
    const program = await assignProgram(link, days);

    const { exerciseId } = program.days[0].items[0];
    expect(exerciseId).not.toBe(original.id);
    expect(await listSyncedRecords(link.client, 'customExercises')).toMatchObject([
      { id: exerciseId, name: 'Keg Toss' },
    ]);
  });

  test("another user's program is a 404", async () => {
    const { coach, linkPath } = await createActiveLink(server);
    const program = await putRecord(await server.createUser(), '/programs', buildProgram());

    const response = await coach.api.post(`${linkPath}/programs`).send({ programId: program.id });

    expect(response.status).toBe(404);
  });

  test("the copy stays after the coach's account is purged", async () => {
    const link = await createActiveLink(server);
    await assignProgram(link);

    await link.coach.api.delete('/account');
    await server.runQueuedJobs();

    expect(await listSyncedRecords(link.client, 'programs')).toMatchObject([
      { status: 'active', assignedByName: 'Jordan' },
    ]);
  });
});

describe('editing', () => {
  async function createStartedProgram() {
    const link = await createActiveLink(server);
    const program = await assignProgram(link);
    await putRecord(link.client, '/sessions', buildSession({ programDayId: program.days[0].id }));
    return { link, program };
  }

  test('changes the remaining days and keeps the progress', async () => {
    const { link, program } = await createStartedProgram();

    await editProgram(
      link,
      program,
      program.days.map((day) => ({ ...day, title: 'Changed' })),
    );

    expect((await link.coach.api.get(`${link.linkPath}/active-program`)).body).toMatchObject({
      program: { createdAt: program.createdAt, days: [{ title: 'Legs' }, { title: 'Changed' }] },
      sessions: [{ programDayId: program.days[0].id }],
    });
  });

  test('restores a completed day that the edit removed', async () => {
    const { link, program } = await createStartedProgram();

    const response = await editProgram(link, program, [{ ...program.days[1], day: 1 }]);

    expect(response.body.days).toEqual(program.days);
  });

  test('copies a custom exercise that the edit adds', async () => {
    const { link, program } = await createStartedProgram();
    const { id: exerciseId } = await putRecord(
      link.coach,
      '/custom-exercises',
      buildCustomExercise(),
    );

    const response = await editProgram(link, program, [
      ...program.days,
      buildProgramDay({ week: 2, exerciseId }),
    ]);

    expect(await listSyncedRecords(link.client, 'customExercises')).toMatchObject([
      { id: response.body.days[2].items[0].exerciseId },
    ]);
  });

  test("keeps a skipped day, even when the client's clock is ahead", async () => {
    const { link, program } = await createStartedProgram();
    const skippedDayIds = [program.days[1].id];
    await link.client.api
      .put(`/programs/${program.id}`)
      .send({ ...program, skippedDayIds, updatedAt: '2090-01-01T00:00:00.000Z' });

    const response = await editProgram(link, { ...program, title: 'Renamed' }, program.days);

    expect(response.body).toMatchObject({ title: 'Renamed', skippedDayIds });
  });

  test("the client's own program is a 404", async () => {
    const link = await createActiveLink(server);
    const program = await putRecord(link.client, '/programs', buildProgram());

    expect((await editProgram(link, program, TWO_DAYS)).status).toBe(404);
  });
});

describe("a later write from a client's offline phone", () => {
  const LATER = '2090-01-01T00:00:00.000Z';

  const buildSkip = ({ days }) => ({ skippedDayIds: [days[0].id], progressUpdatedAt: LATER });
  const buildRestart = ({ days }) => ({
    days: days.map((day) => ({ ...day, id: randomUUID() })),
    createdAt: LATER,
    progressUpdatedAt: LATER,
  });

  async function uploadChanges({ client }, program, changes) {
    const record = { ...program, updatedAt: LATER, ...changes };
    return (await client.api.put(`/programs/${program.id}`).send(record).expect(200)).body;
  }

  /** Returns the `program` as it was before its coach gave every day the title "Changed". */
  async function createEditedProgram() {
    const link = await createActiveLink(server);
    const program = await assignProgram(link);
    const days = program.days.map((day) => ({ ...day, title: 'Changed' }));
    await editProgram(link, program, days).expect(200);
    return { link, program };
  }

  test("skips a day and keeps the coach's edit", async () => {
    const { link, program } = await createEditedProgram();

    const storedProgram = await uploadChanges(link, program, buildSkip(program));

    expect(storedProgram).toMatchObject({
      days: [{ title: 'Changed' }, { title: 'Changed' }],
      skippedDayIds: [program.days[0].id],
    });
  });

  test("archives the program and keeps the coach's edit", async () => {
    const { link, program } = await createEditedProgram();

    const storedProgram = await uploadChanges(link, program, {
      status: 'archived',
      statusUpdatedAt: LATER,
    });

    expect(storedProgram).toMatchObject({
      days: [{ title: 'Changed' }, { title: 'Changed' }],
      status: 'archived',
    });
  });

  test("restarts the program and keeps the coach's edit", async () => {
    const { link, program } = await createEditedProgram();
    const restart = buildRestart(program);

    const { days } = await uploadChanges(link, program, restart);

    expect(days).toMatchObject([
      { id: restart.days[0].id, title: 'Changed' },
      { id: restart.days[1].id, title: 'Changed' },
    ]);
  });

  test('skips a day of the previous program and leaves the assigned one active', async () => {
    const link = await createActiveLink(server);
    const previousProgram = await assignProgram(link);
    const program = await assignProgram(link);

    await uploadChanges(link, previousProgram, buildSkip(previousProgram));

    const { body } = await link.coach.api.get(`${link.linkPath}/active-program`);
    expect(body.program.id).toBe(program.id);
  });

  test("restarts the program, and the coach's open editor then keeps the restart", async () => {
    const link = await createActiveLink(server);
    const program = await assignProgram(link);
    const restart = buildRestart(program);
    await uploadChanges(link, program, restart);

    const response = await editProgram(link, program, program.days);

    expect(response.body.days).toEqual(restart.days);
  });
});
