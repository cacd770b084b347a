// The queue keeps a job for good after its last attempt, and a mail holds addresses and a code.
const DELETE_UNDELIVERED_MAIL_SQL = `
  select graphile_worker.complete_jobs(array(
    select id from graphile_worker.jobs
    where task_identifier = 'sendMail' and attempts >= max_attempts
  ))`;

export async function purgeExpiredCredentials({ database }) {
  const now = new Date();
  await database('refreshTokens').where('expiresAt', '<', now).delete();
  await database('signInCodes').where('expiresAt', '<', now).delete();
  await database('rateLimits').where('expire', '<', now.getTime()).delete();
  await database.raw(DELETE_UNDELIVERED_MAIL_SQL);
}
