import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createTestServer } from './support/createTestServer.js';
import { buildProgram } from './support/factories.js';

const LATER = '2027-01-08T12:00:00.000Z';
const DAY = { week: 1, day: 2, items: [{ exerciseId: 'back-squat', sets: 3, repsTarget: '5' }] };

const server = await createTestServer();
const user = await server.createUser();

async function saveProgram(fields, id = randomUUID()) {
  return (await user.api.put(`/programs/${id}`).send(buildProgram(fields)).expect(200)).body;
}

test('fills the id and title of a day that has neither', async () => {
  const { days } = await saveProgram({ days: [DAY] });

  expect(days).toMatchObject([{ id: expect.any(String), title: 'Day 2' }]);
});

test('a day sent again without an id keeps the stored one', async () => {
  const program = await saveProgram({ days: [DAY] });

  const { days } = await saveProgram(
    { days: [{ ...DAY, title: 'Legs' }], updatedAt: LATER },
    program.id,
  );

  expect(days).toMatchObject([{ id: program.days[0].id, title: 'Legs' }]);
});

test('only the first of two days with one id keeps it', async () => {
  const id = randomUUID();

  const { days } = await saveProgram({
    days: [
      { ...DAY, id },
      { ...DAY, id, week: 2 },
    ],
  });

  expect(days.map((day) => day.id === id)).toEqual([true, false]);
});

test('a client cannot set assignedByName', async () => {
  const program = await saveProgram({ assignedByName: 'Jordan Reyes' });

  expect(program.assignedByName).toBeNull();
});

test("a client's edit keeps the name of the assigning coach", async () => {
  const origin = {
    userId: user.id,
    programId: randomUUID(),
    source: 'coach',
    assignedByName: 'Jordan Reyes',
  };
  await server.database('programOrigins').insert(origin);

  const program = await saveProgram({ assignedByName: null }, origin.programId);

  expect(program.assignedByName).toBe('Jordan Reyes');
});

describe('two versions of a program', () => {
  const LATEST = '2027-01-08T14:00:00.000Z';

  const saveChanges = (program, changes) => saveProgram({ ...program, ...changes }, program.id);
  const buildRename = (title, updatedAt) => ({ title, planUpdatedAt: updatedAt, updatedAt });
  const buildSkip = ({ days }, updatedAt) => ({
    skippedDayIds: [days[0].id],
    progressUpdatedAt: updatedAt,
    updatedAt,
  });

  test('a later edit of the plan keeps a skip that it has not seen', async () => {
    const program = await saveProgram({ days: [DAY] });
    await saveChanges(program, buildSkip(program, LATER));

    const storedProgram = await saveChanges(program, buildRename('Winter', LATEST));

    expect(storedProgram).toMatchObject({ title: 'Winter', skippedDayIds: [program.days[0].id] });
  });

  test('a skip is stored when it arrives after a later edit of the plan', async () => {
    const program = await saveProgram({ days: [DAY] });
    await saveChanges(program, buildRename('Winter', LATEST));

    const storedProgram = await saveChanges(program, buildSkip(program, LATER));

    expect(storedProgram).toMatchObject({ title: 'Winter', skippedDayIds: [program.days[0].id] });
  });

  test('the later of two edits of the plan wins', async () => {
    const program = await saveProgram();
    await saveChanges(program, buildRename('Winter', LATEST));

    const { title } = await saveChanges(program, buildRename('Autumn', LATER));

    expect(title).toBe('Winter');
  });

  test('repeating a merged write changes nothing', async () => {
    const program = await saveProgram({ days: [DAY] });
    await saveChanges(program, buildRename('Winter', LATEST));
    const mergedProgram = await saveChanges(program, buildSkip(program, LATER));

    const storedProgram = await saveChanges(program, buildSkip(program, LATER));

    expect(storedProgram).toEqual(mergedProgram);
  });

  test('simultaneous writes to different parts are both stored', async () => {
    const program = await saveProgram({ days: [DAY] });

    await Promise.all([
      saveChanges(program, buildRename('Winter', LATEST)),
      saveChanges(program, buildSkip(program, LATER)),
    ]);

    expect(await server.database('programs').where({ id: program.id })).toMatchObject([
      { title: 'Winter', skippedDayIds: [program.days[0].id] },
    ]);
  });
});
