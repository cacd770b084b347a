import { expect, test } from 'vitest';
import * as programPartsMigration from '../migrations/013_program_parts.js';
import { buildProgramDay, putRecord } from './support/coaching.js';
import { createTestServer } from './support/createTestServer.js';
import { buildProgram } from './support/factories.js';

const server = await createTestServer();

test('a program stored without part timestamps takes them from updatedAt', async () => {
  const user = await server.createUser();
  const program = await putRecord(user, '/programs', buildProgram({ days: [buildProgramDay()] }));
  await programPartsMigration.down(server.database);

  await programPartsMigration.up(server.database);

  const { changes } = (await user.api.get('/sync/changes')).body;
  expect(changes[0].record).toEqual({
    ...program,
    planUpdatedAt: '2027-01-08T10:00:00.000Z',
    statusUpdatedAt: '2027-01-08T10:00:00.000Z',
    progressUpdatedAt: '2027-01-08T10:00:00.000Z',
  });
});
