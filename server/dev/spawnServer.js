import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { findFreePort } from './findFreePort.js';

const ENTRY_PATH = fileURLToPath(new URL('../src/main.js', import.meta.url));

export const SPAWNED_JWT_SECRET = 'spawned-server-secret-spawned-server';

/** Runs the production entry in a child process, and resolves once it listens. */
export async function spawnServer({ databaseUrl, port }) {
  const listenPort = port ?? (await findFreePort());
  const childProcess = spawn(process.execPath, [ENTRY_PATH], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      NODE_ENV: 'production',
      DATABASE_URL: databaseUrl,
      PORT: listenPort,
      JWT_SECRET: SPAWNED_JWT_SECRET,
      SMTP_URL: `smtp://127.0.0.1:${await findFreePort()}`,
      MAIL_FROM: 'hello@tercet.test',
      MEDIA_DIRECTORY: join(tmpdir(), `tercet-media-${listenPort}`),
    },
  });
  const exitEvent = once(childProcess, 'exit');
  await Promise.race([once(childProcess.stdout, 'data'), exitEvent]);
  if (childProcess.exitCode !== null)
    throw new Error(`The server exited with status ${childProcess.exitCode}`);
  childProcess.stdout.resume();

  /** Sends `signal` and resolves to the exit status. */
  async function stopProcess(signal = 'SIGTERM') {
    childProcess.kill(signal);
    const [exitCode] = await exitEvent;
    return exitCode;
  }

  return { port: listenPort, apiUrl: `http://127.0.0.1:${listenPort}`, stop: stopProcess };
}
