import { expect, test } from 'vitest';
import { findFreePort } from '../dev/findFreePort.js';
import { loadConfig } from '../src/config.js';
import { connectDatabase } from '../src/database/connectDatabase.js';

test('names a missing variable', () => {
  expect(() => loadConfig({})).toThrow('JWT_SECRET is not set');
});

test('refuses a short JWT_SECRET', () => {
  expect(() => loadConfig({ JWT_SECRET: 'secret' })).toThrow('JWT_SECRET is invalid');
});

test('names DATABASE_URL when PostgreSQL is unreachable', async () => {
  const databaseUrl = `postgres://127.0.0.1:${await findFreePort()}`;

  await expect(connectDatabase(databaseUrl)).rejects.toThrow('DATABASE_URL');
});
