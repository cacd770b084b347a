import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';
import { createTestDatabaseName, dropDatabase } from '../../server/dev/databases.js';
import { findFreePort } from '../../server/dev/findFreePort.js';
import { startDevServer } from '../../server/dev/startDevServer.js';
import { EXPO_ENVIRONMENT } from './expoEnvironment.mjs';

const ASSET_CACHE_SEC = 3600;

function exportWebBuild(outputDirectory) {
  const commandArguments = [
    'expo',
    'export',
    '--platform',
    'web',
    '--output-dir',
    outputDirectory,
    'dev',
  ];
  return promisify(execFile)('npx', commandArguments, {
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });
}

/** Serves a minified web export of the dev entry, and the dev server on a temporary database. */
export async function startPreview() {
  const databaseName = createTestDatabaseName();
  const dataDirectory = await mkdtemp(join(tmpdir(), 'tercet-preview-'));
  const webDirectory = join(dataDirectory, 'web');
  const [server] = await Promise.all([
    startDevServer({ databaseName, dataDirectory, port: await findFreePort() }),
    exportWebBuild(webDirectory),
  ]);
  const webServer = createServer(
    sirv(webDirectory, { single: true, maxAge: ASSET_CACHE_SEC }),
  ).listen(0, '127.0.0.1');
  await once(webServer, 'listening');

  async function stopPreview() {
    webServer.close();
    await server.stop();
    await dropDatabase(databaseName);
    await rm(dataDirectory, { recursive: true });
  }

  return { ...server, appUrl: `http://127.0.0.1:${webServer.address().port}`, stop: stopPreview };
}
