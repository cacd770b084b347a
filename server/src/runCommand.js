import { ConfigurationError, loadDatabaseUrl } from './config.js';
import { connectDatabase } from './database/connectDatabase.js';

/** Runs an entry point. A ConfigurationError prints one line and exits with status 1. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof ConfigurationError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

/** Runs `command(database, databaseUrl)` against DATABASE_URL, then disconnects. */
export function runDatabaseCommand(command) {
  return runCommand(async () => {
    const databaseUrl = loadDatabaseUrl(process.env);
    const database = await connectDatabase(databaseUrl);
    try {
      await command(database, databaseUrl);
    } finally {
      await database.destroy();
    }
  });
}
