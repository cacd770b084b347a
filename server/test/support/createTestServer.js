import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Logger, runOnce } from 'graphile-worker';
import supertest from 'supertest';
import { afterAll, inject } from 'vitest';
import {
  createDatabase,
  createTestDatabaseName,
  dropDatabase,
  getDatabaseUrl,
} from '../../dev/databases.js';
import { createApp } from '../../src/app.js';
import { loadConfig } from '../../src/config.js';
import { createDependencies } from '../../src/createDependencies.js';
import { createHttpServer } from '../../src/http/createHttpServer.js';
import { createTaskList } from '../../src/jobs/createTaskList.js';
import { createLogger } from '../../src/logging.js';
import { issueTokenPair } from '../../src/modules/auth/tokenPairs.js';
import { insertUser } from '../../src/modules/users/repository.js';

/**
 * Starts the app on its own database for the calling test file, and validates every response
 * against `openapi.yaml`. `environment` adds variables; any other option replaces a dependency.
 */
export async function createTestServer({ environment, ...overrides } = {}) {
  const databaseName = createTestDatabaseName();
  await createDatabase(databaseName, inject('templateName'));
  const config = loadConfig({
    DATABASE_URL: getDatabaseUrl(databaseName),
    JWT_SECRET: randomUUID(),
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'hello@tercet.test',
    PUBLIC_URL: 'https://api.tercet.test',
    MEDIA_DIRECTORY: await mkdtemp(join(tmpdir(), 'tercet-media-')),
    ...environment,
  });
  const sentMails = [];
  const logLines = [];
  const dependencies = {
    ...(await createDependencies({ ...config, shouldValidateResponses: true })),
    mailer: { sendMail: async (mail) => sentMails.push(mail) },
    logger: createLogger({ write: (line) => logLines.push(line) }),
    ...overrides,
  };
  const httpServer = createHttpServer(createApp(dependencies)).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  afterAll(async () => {
    await once(httpServer.close(), 'close');
    await dependencies.database.destroy();
    await dropDatabase(databaseName);
    await rm(config.mediaDirectory, { recursive: true });
  });

  function createClient(accessToken) {
    return supertest.agent(httpServer).auth(accessToken, { type: 'bearer' });
  }

  /** Returns a user with `fields`, its tokens, and `api`: a supertest agent signed in as it. */
  async function createUser(fields) {
    const user = await insertUser(dependencies.database, {
      email: `${randomUUID()}@example.com`,
      ...fields,
    });
    const tokenPair = await issueTokenPair(dependencies, user);
    return { ...user, ...tokenPair, api: createClient(tokenPair.accessToken) };
  }

  function runQueuedJobs() {
    const logger = new Logger(() => () => {});
    return runOnce({
      connectionString: config.databaseUrl,
      taskList: createTaskList(dependencies),
      logger,
      noHandleSignals: true,
    });
  }

  return {
    ...dependencies,
    api: supertest(httpServer),
    sentMails,
    logLines,
    createClient,
    createUser,
    runQueuedJobs,
  };
}
