import { Logger, run } from 'graphile-worker';
import { createTaskList, CRONTAB } from './createTaskList.js';

export function startWorker(dependencies) {
  const { config, logger } = dependencies;

  // The queue's own messages quote the failure text, which can hold an e-mail address.
  function logQueueEvent(level, _message, { error, job } = {}) {
    if (level === 'error') logger.error({ error, task: job?.task_identifier }, 'job queue failure');
  }

  return run({
    connectionString: config.databaseUrl,
    concurrency: 2,
    maxPoolSize: 4,
    noHandleSignals: true,
    crontab: CRONTAB,
    taskList: createTaskList(dependencies),
    logger: new Logger(() => logQueueEvent),
  });
}
