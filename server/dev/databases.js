import { randomBytes } from 'node:crypto';
import { connectDatabase } from '../src/database/connectDatabase.js';
import { migrateDatabase } from '../src/database/migrateDatabase.js';
import { seedReferenceData } from '../src/database/seedReferenceData.js';

const CLUSTER_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432';

export function getDatabaseUrl(databaseName) {
  const url = new URL(CLUSTER_URL);
  url.pathname = databaseName;
  return url.href;
}

export function createTestDatabaseName() {
  return `tercet_test_${randomBytes(6).toString('hex')}`;
}

async function runWithConnection(databaseUrl, callback) {
  const database = await connectDatabase(databaseUrl);
  try {
    await callback(database);
  } finally {
    await database.destroy();
  }
}

/** Creates `databaseName` as a copy of `templateName`, unless it exists. */
export function createDatabase(databaseName, templateName = 'template0') {
  return runWithConnection(CLUSTER_URL, async (cluster) => {
    if (await cluster('pg_database').where({ datname: databaseName }).first()) return;
    await cluster.raw(`create database ?? template ?? encoding 'UTF8'`, [
      databaseName,
      templateName,
    ]);
  });
}

export function dropDatabase(databaseName) {
  return runWithConnection(CLUSTER_URL, (cluster) =>
    cluster.raw('drop database if exists ?? with (force)', [databaseName]),
  );
}

/** Creates `databaseName` if necessary, then migrates it and loads the reference data. */
export async function prepareDatabase(databaseName) {
  await createDatabase(databaseName);
  const databaseUrl = getDatabaseUrl(databaseName);
  await runWithConnection(databaseUrl, async (database) => {
    await migrateDatabase(database, databaseUrl);
    await seedReferenceData(database);
  });
}
