import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { strFromU8, unzipSync } from 'fflate';
import { difference } from 'lodash-es';
import Papa from 'papaparse';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { seedDemoData } from '../dev/demo/demoAccounts.js';
import { toSnakeCase } from '../src/database/identifierCase.js';
import { EXPORTED_TABLES } from '../src/modules/account/export/exportedTables.js';
import { createTestServer } from './support/createTestServer.js';
import { buildCredentials, buildMeal, buildSession, buildSetEntry } from './support/factories.js';

/** Tables that hold no account's data, with the reason. */
const UNOWNED_TABLES = {
  exercises: 'Reference data',
  foods: 'Reference data',
  food_terms: 'Reference data',
  knex_migrations: 'Schema state',
  knex_migrations_lock: 'Schema state',
  rate_limits: 'Counters that an hourly job removes once they expire',
  sign_in_codes: 'Credentials that an hourly job removes once they expire',
};

/** Tables of user data that are not in tercet.json, with the reason. */
const UNEXPORTED_TABLES = {
  users: 'Exported as `account`, without credentials',
  photos: 'Exported as files',
  refresh_tokens: 'Credentials',
  record_versions: 'Sync state; each record has its updatedAt',
  imported_sessions: 'Keys that keep a second import from repeating a session',
  program_origins: 'Each program has the same fields',
};

const server = await createTestServer();

async function listUserDataTables() {
  const tables = await server
    .database('pg_tables')
    .where({ schemaname: 'public' })
    .pluck('tablename');
  return difference(tables, Object.keys(UNOWNED_TABLES));
}

async function uploadPhoto({ api }) {
  const image = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .jpeg()
    .toBuffer();
  return (await api.post('/media').attach('file', image, 'photo.jpg')).body.photoKey;
}

describe('export', () => {
  async function downloadFiles({ api }) {
    return unzipSync((await api.get('/account/export').responseType('blob').expect(200)).body);
  }

  const parseCsv = (bytes) =>
    Papa.parse(strFromU8(bytes), { header: true, skipEmptyLines: true }).data;

  test('covers every table of user data that has no stated reason', async () => {
    const exportedTables = Object.keys(EXPORTED_TABLES).map((name) => toSnakeCase(name));

    expect(
      difference(await listUserDataTables(), exportedTables, Object.keys(UNEXPORTED_TABLES)),
    ).toEqual([]);
  });

  test("has all of the user's records and no one else's", async () => {
    const [user, otherUser] = [await server.createUser(), await server.createUser()];
    for (const { id } of [user, otherUser]) await seedDemoData(server, id, { persona: 'pro' });
    const ownMealIds = await server.database('meals').where({ userId: user.id }).pluck('id');

    const document = JSON.parse(strFromU8((await downloadFiles(user))['tercet.json']));

    expect(document.formatVersion).toBe(1);
    expect(document.meals.map(({ id }) => id).sort()).toEqual(ownMealIds.sort());
  });

  test('names the exercise of each set', async () => {
    const user = await server.createUser();
    const sessionId = randomUUID();
    await user.api.put(`/sessions/${sessionId}`).send(buildSession());
    await user.api.put(`/set-entries/${randomUUID()}`).send(buildSetEntry({ sessionId }));

    const files = await downloadFiles(user);

    expect(parseCsv(files['sets.csv'])).toMatchObject([
      { exercise: 'Back Squat', setNumber: '1', weightKg: '100' },
    ]);
  });

  test.each(['=1+1', '@SUM(A1)', '=1+1\nsecond line'])(
    'keeps the name %j as text in a spreadsheet',
    async (name) => {
      const user = await server.createUser();
      await user.api.put(`/meals/${randomUUID()}`).send(buildMeal({ name }));

      const files = await downloadFiles(user);

      expect(parseCsv(files['meals.csv'])[0].name).toBe(`'${name}`);
    },
  );

  test('includes the photos', async () => {
    const user = await server.createUser();
    const photoKey = await uploadPhoto(user);

    expect(Object.keys(await downloadFiles(user))).toContain(`photos/${photoKey}.jpg`);
  });
});

describe('deletion', () => {
  test('cascades from users to every table of user data', async () => {
    const { rows } = await server.database.raw(`
      with recursive reached as (
        select 'users'::regclass::oid as table_id
        union
        select conrelid from pg_constraint join reached on confrelid = table_id where confdeltype = 'c'
      )
      select table_id::regclass::text as name from reached`);

    expect(
      difference(
        await listUserDataTables(),
        rows.map(({ name }) => name),
      ),
    ).toEqual([]);
  });

  test('ends every token before the purge runs', async () => {
    const { api, refreshToken } = await server.createUser();

    await api.delete('/account');

    expect((await api.get('/account')).status).toBe(401);
    expect((await server.api.post('/auth/refresh').send({ refreshToken })).status).toBe(401);
  });

  test('releases the address at once', async () => {
    const { api, email } = await server.createUser();

    await api.delete('/account');

    expect((await server.api.post('/auth/signup').send(buildCredentials({ email }))).status).toBe(
      201,
    );
  });

  test('queues a job that removes the rows and photos', async () => {
    const user = await server.createUser();
    await user.api
      .put(`/meals/${randomUUID()}`)
      .send(buildMeal({ photoKey: await uploadPhoto(user) }))
      .expect(200);
    await user.api.delete('/account');

    await server.runQueuedJobs();

    expect(await server.database('meals').where({ userId: user.id })).toEqual([]);
    expect(await readdir(server.config.mediaDirectory)).not.toContain(user.id);
  });
});
