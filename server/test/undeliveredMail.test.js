import { expect, test } from 'vitest';
import { purgeExpiredCredentials } from '../src/modules/auth/purgeExpiredCredentials.js';
import { createCoach, inviteClient } from './support/coaching.js';
import { createTestServer } from './support/createTestServer.js';

const MAX_ATTEMPT_COUNT = 25;

const server = await createTestServer();
const selectJobs = () => server.database('graphileWorker.jobs');

/** Queues an invite's mail as if it had failed `attemptCount` times, and returns the job's id. */
async function queueFailedMail(attemptCount) {
  await inviteClient(await createCoach(server));
  const { id } = await selectJobs().orderBy('id', 'desc').first();
  await server.database.raw('select graphile_worker.reschedule_jobs(?, attempts => ?)', [
    [id],
    attemptCount,
  ]);
  return id;
}

test('a mail is purged after its last attempt', async () => {
  const id = await queueFailedMail(MAX_ATTEMPT_COUNT);

  await purgeExpiredCredentials(server);

  expect(await selectJobs().where({ id })).toEqual([]);
});

test('a mail with an attempt left stays queued', async () => {
  const id = await queueFailedMail(MAX_ATTEMPT_COUNT - 1);

  await purgeExpiredCredentials(server);

  expect(await selectJobs().where({ id })).toHaveLength(1);
});
