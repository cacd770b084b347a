import { join } from 'node:path';
import cors from 'cors';
import express from 'express';
import { createApp } from '../src/app.js';
import { loadConfig } from '../src/config.js';
import { createDependencies } from '../src/createDependencies.js';
import { startServer } from '../src/startServer.js';
import { createDevRoutes } from './createDevRoutes.js';
import { createFakeLanguageModel } from './createFakeLanguageModel.js';
import { getDatabaseUrl, prepareDatabase } from './databases.js';
import { seedSampleProducts } from './seedSampleProducts.js';
import { startMailInbox } from './startMailInbox.js';

const PREFLIGHT_CACHE_SEC = 3600;

/** Starts the API with a local mail inbox, the dev routes, and a fake model unless one is set. */
export async function startDevServer({ databaseName, dataDirectory, port }) {
  await prepareDatabase(databaseName);
  const mailInbox = await startMailInbox(join(dataDirectory, 'mail'));
  const config = loadConfig({
    JWT_SECRET: 'development-only-secret-development-only',
    MAIL_FROM: 'Tercet <hello@tercet.test>',
    ...process.env,
    DATABASE_URL: getDatabaseUrl(databaseName),
    PORT: String(port),
    PUBLIC_URL: `http://localhost:${port}`,
    SMTP_URL: mailInbox.smtpUrl,
    MEDIA_DIRECTORY: join(dataDirectory, 'media'),
  });
  const dependencies = await createDependencies(config);
  dependencies.logger.level = 'warn';
  dependencies.languageModel ??= createFakeLanguageModel();
  await seedSampleProducts(dependencies.database);

  const app = express()
    .use(cors({ exposedHeaders: '*', maxAge: PREFLIGHT_CACHE_SEC }))
    .use('/dev', createDevRoutes(dependencies))
    .use(createApp(dependencies));
  const server = await startServer(app, dependencies);

  return {
    dependencies,
    apiUrl: config.publicUrl,
    inboxUrl: mailInbox.inboxUrl,
    stop: () => Promise.all([server.stop(), mailInbox.stop()]),
  };
}
