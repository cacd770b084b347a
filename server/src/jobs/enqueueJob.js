/** Queues a background task. Inside a transaction, the job exists only if that commits. */
export async function enqueueJob(database, taskName, payload) {
  await database.raw('select graphile_worker.add_job(?, ?::json)', [
    taskName,
    JSON.stringify(payload),
  ]);
}
