import { execFile } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { findFreePort } from '../../dev/findFreePort.js';

async function runProgram(program, programArguments, options) {
  return (await promisify(execFile)(program, programArguments, options)).stdout.trim();
}

/** PostgreSQL refuses to run as root, so root runs it as the `postgres` user. */
async function getProcessOwner() {
  if (process.getuid() !== 0) return {};
  return {
    uid: Number(await runProgram('id', ['-u', 'postgres'])),
    gid: Number(await runProgram('id', ['-g', 'postgres'])),
  };
}

/** Starts a temporary PostgreSQL instance that a test may crash. */
export async function createPrivateCluster() {
  const binaryDirectory = await runProgram('pg_config', ['--bindir']);
  const directory = await mkdtemp(join(tmpdir(), 'tercet-cluster-'));
  const owner = await getProcessOwner();
  if (owner.uid) await chown(directory, owner.uid, owner.gid);
  const port = await findFreePort();

  const runTool = (name, ...toolArguments) =>
    runProgram(join(binaryDirectory, name), ['-D', 'data', ...toolArguments], {
      ...owner,
      cwd: directory,
    });
  const startCluster = () =>
    runTool('pg_ctl', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k ${directory}`, 'start');
  const crashCluster = () => runTool('pg_ctl', '-m', 'immediate', 'stop');

  await runTool(
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  await startCluster();

  return {
    databaseUrl: `postgres://postgres@127.0.0.1:${port}/postgres`,
    startCluster,
    crashCluster,
    removeCluster: () => crashCluster().then(() => rm(directory, { recursive: true })),
  };
}
