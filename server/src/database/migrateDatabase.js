import { fileURLToPath } from 'node:url';
import { Logger, runMigrations } from 'graphile-worker';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending migrations of the application and of the job queue. */
export async function migrateDatabase(database, databaseUrl) {
  await database.migrate.latest({ directory: MIGRATIONS_DIRECTORY });
  await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => {}) });
}
