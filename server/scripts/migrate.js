import { migrateDatabase } from '../src/database/migrateDatabase.js';
import { runDatabaseCommand } from '../src/runCommand.js';

await runDatabaseCommand(migrateDatabase);
console.log('The database schema is current.');
