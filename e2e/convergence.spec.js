import * as fc from 'fast-check';
import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { createSimulatedPhone } from './support/createSimulatedPhone';
import { createAccount, expect, test } from './support/fixtures';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 10);
// Seeds share an account, so that a long run stays within the sign-in rate limit.
const SEEDS_PER_ACCOUNT = 10;
const STEP_COUNT = 50;
const COLLECTIONS = ['bodyEntries', 'checkIns'];
const HOUR_MS = 3_600_000;

const anyStep = fc.record({
  phoneIndex: fc.nat(1),
  action: fc.constantFrom('create', 'edit', 'edit', 'delete', 'undo', 'sync', 'sync', 'sync'),
  collection: fc.constantFrom(...COLLECTIONS),
  recordIndex: fc.nat(2),
  date: fc.constantFrom('2026-11-30', '2026-12-15', '2027-01-08'),
  value: fc.integer({ min: 1, max: 100 }),
  clockSkewMs: fc.constantFrom(0, 0, -HOUR_MS, 48 * HOUR_MS),
  writesBeforeCrash: fc.constantFrom(0, 1, 2, 3, 4, ...Array(8).fill(Infinity)),
  requestFaults: fc.array(
    fc.constantFrom(null, null, 'lostRequest', 'lostResponse', 'expiredToken', 'concurrentWrite'),
    { maxLength: 4 },
  ),
});

/** A body entry can move between months. A check-in has a natural key that both phones write. */
function buildRecord({ collection, date, value }, existingId) {
  if (collection === 'bodyEntries')
    return { id: existingId ?? crypto.randomUUID(), date, weightKg: value };
  const day = existingId ?? date;
  return {
    id: day,
    date: day,
    sleepQuality: 3,
    energy: 3,
    soreness: 3,
    stress: 3,
    mood: 3,
    readiness: value,
  };
}

async function listRecords({ recordStore }, collection) {
  return sortBy(await recordStore.getRecords(collection), 'id');
}

async function applyStep(app, step, undoStack) {
  const { action, collection } = step;
  const { writeRecords } = app.recordStore;
  if (action === 'sync') return app.syncRecords();
  if (action === 'create') return writeRecords([{ collection, record: buildRecord(step) }]);
  if (action === 'undo') {
    // An Undo toast does not survive a relaunch.
    const deletion = undoStack.pop();
    return deletion?.app === app && writeRecords([deletion.write]);
  }

  const record = (await listRecords(app, collection))[step.recordIndex];
  if (!record) return null;
  if (action === 'delete') {
    undoStack.push({ app, write: { collection, record } });
    return writeRecords([{ collection, record, isDeletion: true }]);
  }
  const [editedRecord] = await writeRecords([{ collection, record: buildRecord(step, record.id) }]);
  return expect(editedRecord.updatedAt > record.updatedAt).toBe(true);
}

async function runSteps(phones, seed) {
  const undoStacks = phones.map(() => []);
  for (const step of fc.sample(anyStep, { seed, numRuns: STEP_COUNT, unbiased: true })) {
    const writeConcurrently = (app) => applyStep(app, { ...step, action: 'edit' });
    await phones[step.phoneIndex].runAction(
      (app) => applyStep(app, step, undoStacks[step.phoneIndex]),
      { ...step, writeConcurrently },
    );
  }
  for (const phone of [...phones, phones[0]]) await phone.runAction((app) => app.syncRecords());
}

function expectLatestWrites(serverRecords, writes) {
  const getValue = (record) => record?.weightKg ?? record?.readiness ?? 'deleted';
  for (const [id, recordWrites] of Object.entries(groupBy(writes, 'id'))) {
    const { updatedAt } = maxBy(recordWrites, 'updatedAt');
    const latestValues = recordWrites
      .filter((write) => write.updatedAt === updatedAt)
      .map(({ record }) => getValue(record));
    expect(latestValues).toContain(getValue(serverRecords.find((record) => record.id === id)));
  }
}

for (const seeds of chunk(range(1, SEED_COUNT + 1), SEEDS_PER_ACCOUNT)) {
  test(`two faulty phones converge on each record's latest write, seeds ${seeds[0]} to ${seeds.at(-1)}`, async () => {
    const { email, password, tokens, api, listServerRecords } = await createAccount({
      persona: null,
    });
    const writes = [];
    const phones = [tokens, await api.post('/auth/login', { email, password })].map(
      (initialTokens) =>
        createSimulatedPhone({ initialTokens, onOutboxWrite: (entry) => writes.push(entry) }),
    );

    for (const seed of seeds) {
      await runSteps(phones, seed);

      for (const collection of COLLECTIONS) {
        const serverRecords = sortBy(await listServerRecords(collection), 'id');
        for (const phone of phones) {
          expect(
            await phone.runAction((app) => listRecords(app, collection)),
            `seed ${seed}`,
          ).toEqual(serverRecords);
        }
        expectLatestWrites(
          serverRecords,
          writes.filter((write) => write.collection === collection),
        );
      }
    }
  });
}
